import { join, resolve } from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('..', import.meta.url));
export const APP_DIR = join(ROOT, 'apps/mobile');

/** Where the web build goes. PLC_WEB_DIR lets builds run side by side. */
export const WEB_DIR = resolve(
	process.env.PLC_WEB_DIR || join(APP_DIR, 'dist/web'),
);

/** What the checks remember between runs. A new install empties it. */
export const CACHE_DIR = join(ROOT, 'node_modules/.cache');
