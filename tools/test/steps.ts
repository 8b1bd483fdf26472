import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { APP_DIR } from '../paths';
import { runExpo, runTool, type ToolRun } from '../run-tool';
import { ensureChromium } from './chromium';

export type Counts = { passed: number; failed: number };
type StepResult = ToolRun & { counts?: Counts };
/** `scratch` is an empty folder of the step's own. */
export type Step = (scratch: string) => Promise<StepResult>;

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

async function checkTypes(): Promise<ToolRun> {
	const runs: ToolRun[] = [];
	for (const project of TYPE_PROJECTS)
		runs.push(await runTool('typescript', ['--project', project]));
	return {
		ok: runs.every(({ ok }) => ok),
		output: runs.map(({ output }) => output).join(''),
	};
}

async function browserTests(scratch: string): Promise<StepResult> {
	const browser = await ensureChromium();
	if (!browser.ok) return browser;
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

/** The steps of a stage overlap. After the quick checks the longest go first, so that no core idles at the end. */
export const STAGES: Record<string, Step>[] = [
	{
		format: () => runTool('prettier', ['--check', '.']),
		lint: () => runTool('eslint', ['--max-warnings=0', '.']),
		unused: () => runTool('knip', ['--no-progress']),
		jest: unitTests('jest', ['--ci', '--json'], APP_DIR),
		// This finds imports that only the web accepts. Bytecode would nearly double its time.
		bundles: (scratch) =>
			runExpo([
				'export',
				'--platform=android',
				'--platform=ios',
				'--no-bytecode',
				'--no-minify',
				`--output-dir=${scratch}`,
			]),
		web: () => runTool('tsx', ['tools/build/main.ts']),
		vitest: unitTests('vitest', [
			'run',
			'--coverage',
			'--reporter=default',
			'--reporter=json',
		]),
		types: checkTypes,
	},
	// Alone, because these tests hold buttons and wait out timeouts in real time.
	{ browser: browserTests },
];
