import { UserError } from '../command-line';
import { ROOT, WEB_DIR } from '../paths';
import { runExpo } from '../run-tool';
import { hashInputs } from './inputs';
import { refreshFolder } from './output-folder';

/** Exports the app for the browser, if anything that goes into it has changed. */
export const buildWeb = () =>
	refreshFolder(WEB_DIR, hashInputs(ROOT), async (draft) => {
		console.error('Building the browser preview…');
		const { ok, output } = await runExpo([
			'export',
			'--platform=web',
			`--output-dir=${draft}`,
		]);
		if (!ok) throw new UserError(`${output}\nThe web build failed.`);
	});
