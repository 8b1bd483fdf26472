import { UserError } from '../command-line';
import { ROOT, WEB_DIR } from '../paths';
import { runExpo } from '../run-tool';
import { APP_INPUTS, hashInputs } from './inputs';
import { refreshFolder } from './output-folder';

/** Exports the app for the browser, if anything that goes into it has changed. */
export const buildWeb = () =>
	refreshFolder(WEB_DIR, hashInputs(ROOT, APP_INPUTS), async (draft) => {
		console.error('Building the browser preview…');
		const { ok, output } = await runExpo([
			'export',
			'--platform=web',
			`--output-dir=${draft}`,
		]);
		if (!ok) throw new UserError(`${output}\nThe web build failed.`);
	});
