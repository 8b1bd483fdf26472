import { isUnderWay, type Clock, type RunProgress } from '@plc/link';
import { t } from '#/i18n';
import { sentences } from '#/i18n/change-text';
import { changesMadeText, haltMessage, readStepText } from '#/i18n/run-text';
import { newId } from '#/services/ids';
import type { CommandLog } from './command-log';
import type { RunPlan } from './slices/run';

/** Keeps one run's History entry true at every moment, since the app may be killed. Each Read step gets its own. */
export function createRunLog(
	{ name, target, steps }: RunPlan,
	clock: Clock,
	{ logCommand }: CommandLog,
) {
	const entry = { id: newId(), at: clock.wallTime(), kind: 'batch' } as const;
	const startedAt = clock.now();
	let loggedSummary = '';
	let loggedReadIndex = -1;

	return function logProgress(progress: RunProgress): void {
		const isOver = !isUnderWay(progress);
		const halt = haltMessage(progress);
		const { stepIndex } = progress;
		const step = steps[stepIndex];
		const { raw, durationMs } = progress.reports[stepIndex] ?? {};
		// A failed read gets its cause only as the run ends.
		if (
			step?.kind === 'read' &&
			durationMs !== undefined &&
			stepIndex > loggedReadIndex &&
			(raw !== undefined || isOver)
		) {
			loggedReadIndex = stepIndex;
			const ok = raw !== undefined;
			void logCommand(target, {
				kind: 'read',
				summary: readStepText(step.ref, raw),
				ref: step.ref,
				ok,
				error: ok ? null : (halt?.title ?? null),
				durationMs,
			});
		}

		const state = t(isOver ? `run.states.${progress.state}` : 'run.unfinished');
		const summary = sentences(
			`${t('run.ended', { name, state })}.`,
			changesMadeText(steps, progress),
		);
		if (summary === loggedSummary) return;
		loggedSummary = summary;
		void logCommand(
			target,
			{
				...entry,
				summary,
				ok: isOver && !halt,
				error: halt?.title ?? null,
				durationMs: clock.now() - startedAt,
			},
			{ isRunning: !isOver },
		);
	};
}
