import { fail, succeed, type Result } from '@plc/fatek';
import { z } from 'zod';
import { COLLECTIONS, type Collection } from '../model/records';
import { preferencesSchema, type Preferences } from '../model/preferences';
import type { RecordProblem } from '../problem';
import { parseJson } from '../text';
import { checksumOf, type Page } from './page';

const STORAGE_VERSION = 1;

// iOS keeps values of up to 1,024 characters together in one dictionary, where
// a failed write lingers and reaches the disk with the next one. A value that
// shrinks into it loses its file first. A longer one is replaced atomically.
const MIN_LENGTH = 1025;

export const PAGED_SECTIONS = [...COLLECTIONS, 'history'] as const;

/** The one value that says which pages make up the data. */
export type Manifest = {
	preferences: Preferences;
	pages: Record<Collection | 'history', readonly Page[]>;
};

const pageSchema = z.tuple([z.int(), z.int(), z.int()]);
const versionSchema = z.object({ version: z.int() });
const envelopeSchema = z.object({
	version: z.literal(STORAGE_VERSION),
	checksum: z.int(),
	body: z.unknown(),
});
const bodySchema = z.object({
	preferences: preferencesSchema,
	pages: z.record(z.enum(PAGED_SECTIONS), pageSchema.array()),
});

export function encodeManifest(manifest: Manifest): string {
	const body = JSON.stringify(manifest);
	const head = `"version":${STORAGE_VERSION},"checksum":${checksumOf(body)}`;
	return `{${head},"body":${body}}`.padEnd(MIN_LENGTH);
}

export function decodeManifest(text: string): Result<Manifest, RecordProblem> {
	const json = parseJson(text);
	const version = versionSchema.safeParse(json).data?.version ?? 0;
	if (version > STORAGE_VERSION) return fail({ code: 'storageNewer' });
	const envelope = envelopeSchema.safeParse(json).data;
	const manifest = bodySchema.safeParse(envelope?.body).data;
	return manifest &&
		checksumOf(JSON.stringify(envelope?.body)) === envelope?.checksum
		? succeed(manifest)
		: fail({ code: 'storageDamaged' });
}
