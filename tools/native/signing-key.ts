import { randomBytes } from 'node:crypto';
import {
	existsSync,
	mkdirSync,
	readFileSync,
	rmSync,
	writeFileSync,
} from 'node:fs';
import { join, resolve } from 'node:path';
import { UserError } from '../command-line';
import { jdkTool } from './jdk';
import type { Workstation } from './workstation';

const ALIAS = 'plc-console';

export const WHY_KEEP_THE_KEY =
	'An update signed with another key needs an uninstall, which erases the app’s data.';

async function makeKey(
	{ run, env }: Workstation,
	keystore: string,
	passwordFile: string,
) {
	writeFileSync(passwordFile, randomBytes(24).toString('hex'), { mode: 0o600 });
	const made = await run(jdkTool('keytool', env), [
		...['-genkeypair', '-keyalg', 'RSA', '-keysize', '2048'],
		...['-validity', '10000', '-dname', 'CN=PLC Console', '-alias', ALIAS],
		...['-storetype', 'PKCS12', '-keystore', keystore],
		...['-storepass:file', passwordFile],
	]);
	if (made.ok) return;
	for (const file of [keystore, passwordFile]) rmSync(file, { force: true });
	throw new UserError(
		`The signing key could not be made: ${made.output.trim()}`,
	);
}

/** The user's own Android key, made on first use. It lives outside the clone, so that it outlasts it. */
export async function ensureSigningKey(workstation: Workstation) {
	const { env, homeDir, print } = workstation;
	const folder = resolve(env.PLC_SIGNING_DIR || join(homeDir, '.plc-console'));
	const keystore = join(folder, 'android.keystore');
	const passwordFile = `${keystore}.password`;

	const missing = [keystore, passwordFile].filter((file) => !existsSync(file));
	if (missing.length === 1)
		throw new UserError(
			`${missing[0]} is missing: restore it from your backup. ${WHY_KEEP_THE_KEY}`,
		);
	if (missing.length === 2) {
		mkdirSync(folder, { recursive: true, mode: 0o700 });
		await makeKey(workstation, keystore, passwordFile);
		print(`Made your signing key in ${folder}.`);
	}
	const password = readFileSync(passwordFile, 'utf8').trim();
	return { folder, keystore, alias: ALIAS, password };
}
