import {
	existsSync,
	mkdirSync,
	mkdtempSync,
	readdirSync,
	readFileSync,
	renameSync,
	rmSync,
	writeFileSync,
} from 'node:fs';
import { dirname, join } from 'node:path';
import { UserError } from '../command-line';

const STAMP = 'inputs.sha256';

function stampOf(folder: string): string | null {
	const file = join(folder, STAMP);
	return existsSync(file) ? readFileSync(file, 'utf8') : null;
}

function renameUnlessRaced(from: string, to: string) {
	try {
		renameSync(from, to);
	} catch (error) {
		// Another build has just taken the old folder away, or put its own in place.
		const { code } = error as NodeJS.ErrnoException;
		if (code !== 'ENOENT' && code !== 'ENOTEMPTY') throw error;
	}
}

/**
 * Fills `folder` by `build`, unless it already holds a build of these inputs.
 * The build is made beside it and renamed in, so nobody sees half of one.
 */
export async function refreshFolder(
	folder: string,
	inputsHash: string,
	build: (draft: string) => Promise<void>,
): Promise<void> {
	const stamp = stampOf(folder);
	if (stamp === inputsHash) return;
	if (stamp === null && existsSync(folder) && readdirSync(folder).length > 0)
		throw new UserError(
			`${folder} holds other files, and a build would replace them. Empty it, or set PLC_WEB_DIR to another folder.`,
		);

	mkdirSync(dirname(folder), { recursive: true });
	const scratch = mkdtempSync(`${folder}-draft-`);
	try {
		const draft = join(scratch, 'new');
		await build(draft);
		writeFileSync(join(draft, STAMP), inputsHash);
		if (stampOf(folder) === inputsHash) return;
		renameUnlessRaced(folder, join(scratch, 'old'));
		renameUnlessRaced(draft, folder);
	} finally {
		rmSync(scratch, { recursive: true, force: true });
	}
}
