import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { APP_INPUTS, hashInputs } from '../build/inputs';
import { compileAndroidBundle } from '../native/hermes';
import { testSocketLibrary } from '../native/java-tests';
import { APP_DIR, CACHE_DIR, ROOT } from '../paths';
import { runExpo, runTool, type ToolRun } from '../run-tool';
import { ensureChromium } from './chromium';
import {
	skipIfUnchanged,
	type Counts,
	type Step,
	type StepResult,
} from './step';

/** A runner that could not start leaves no report. */
function withCounts<Report>(
	run: ToolRun,
	reportFile: string,
	count: (report: Report) => Counts,
): StepResult {
	if (!existsSync(reportFile)) return { ...run, ok: false };
	const counts = count(JSON.parse(readFileSync(reportFile, 'utf8')));
	return { ...run, counts };
}

/** Vitest writes its report in Jest's format. */
const unitTests =
	(tool: string, args: string[], cwd?: string): Step =>
	async (scratch) => {
		const file = join(scratch, 'report.json');
		return withCounts(
			await runTool(tool, [...args, `--outputFile=${file}`], { cwd }),
			file,
			(report: { numPassedTests: number; numFailedTests: number }) => ({
				passed: report.numPassedTests,
				failed: report.numFailedTests,
			}),
		);
	};

const TYPE_PROJECTS = [
	'packages',
	'tools',
	'apps/mobile',
	'apps/mobile/testing',
];

/** Not `tsc --build`, which would miss a change in a package that a project only imports. */
async function checkTypes(): Promise<ToolRun> {
	const runs: ToolRun[] = [];
	for (const project of TYPE_PROJECTS)
		runs.push(await runTool('@typescript/native', ['--project', project]));
	return {
		ok: runs.every(({ ok }) => ok),
		output: runs.map(({ output }) => output).join(''),
	};
}

/** Measuring coverage makes tests three times slower, so only the packages with a threshold get it. */
const COVERED = ['packages/fatek', 'packages/link'];
const VITEST = ['run', '--reporter=default', '--reporter=json'];

let webBuild: Promise<ToolRun> | undefined;
const buildWebOnce = () =>
	(webBuild ??= runTool('tsx', ['tools/build/main.ts']));

async function browserTests(scratch: string): Promise<StepResult> {
	const browser = await ensureChromium();
	if (!browser.ok) return browser;
	const build = await buildWebOnce();
	if (!build.ok) return build;
	const file = join(scratch, 'report.json');
	return withCounts(
		await runTool('@playwright/test', ['test', '--reporter=list,json'], {
			env: { PLAYWRIGHT_JSON_OUTPUT_FILE: file },
		}),
		file,
		({ stats }: { stats: { expected: number; unexpected: number } }) => ({
			passed: stats.expected,
			failed: stats.unexpected,
		}),
	);
}

/** This finds imports that only the web accepts, and syntax that Hermes refuses. */
async function checkPhoneBundles(scratch: string): Promise<ToolRun> {
	const exported = await runExpo([
		'export',
		'--platform=android',
		'--platform=ios',
		'--no-bytecode',
		'--no-minify',
		// Each further worker would spend seconds warming up Babel, on cores that are already busy.
		'--max-workers=1',
		`--output-dir=${scratch}`,
	]);
	return exported.ok ? compileAndroidBundle(scratch) : exported;
}

const cached = (name: string, inputs: string[], step: Step) =>
	skipIfUnchanged(
		join(CACHE_DIR, `${name}.json`),
		() => hashInputs(ROOT, [...inputs, 'tools/native', 'tools/test']),
		step,
	);

const CACHE_BY_CONTENT = ['--cache', '--cache-strategy=content'];

/** In the order in which they start. The longest go first, so that no core idles at the end. */
export const STEPS: Record<string, Step> = {
	browser: browserTests,
	jest: unitTests('jest', ['--ci', '--json'], APP_DIR),
	bundles: cached('bundles', APP_INPUTS, checkPhoneBundles),
	vitest: unitTests('vitest', [
		...VITEST,
		...COVERED.map((folder) => `--exclude=${folder}/**`),
	]),
	coverage: unitTests('vitest', [...VITEST, '--coverage', ...COVERED]),
	types: checkTypes,
	java: cached('java', ['package-lock.json', 'patches'], testSocketLibrary),
	format: () => runTool('prettier', ['--check', ...CACHE_BY_CONTENT, '.']),
	lint: () =>
		runTool('eslint', [
			'--max-warnings=0',
			...CACHE_BY_CONTENT,
			`--cache-location=${join(CACHE_DIR, 'eslint')}`,
			'.',
		]),
	unused: () => runTool('knip', ['--no-progress']),
	web: buildWebOnce,
};
