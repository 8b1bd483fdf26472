import { BatchRun } from '@plc/link';
import { t } from '#/i18n';
import { changesMadeText, haltMessage } from '#/i18n/run-text';
import { clock } from '#/services/clock';
import { keepAwake } from '#/services/keep-awake';
import { logCommand } from './command-log';
import { link } from './link';
import { notify } from './notify';
import { runSlice, type RunPlan } from './slices/run';
import { store } from './store';

let current: BatchRun | null = null;

/** One run at a time: while one is under way, this does nothing. */
export async function startBatch(plan: RunPlan): Promise<void> {
	if (current) return;
	const { name, target, steps } = plan;
	const letSleep = keepAwake();
	const startedAt = clock.now();
	current = new BatchRun(link, target, steps, (progress) =>
		store.dispatch(runSlice.actions.progressed({ ...plan, progress })),
	);
	const progress = await current.finished;
	current = null;
	letSleep();

	const title = t('run.ended', {
		name,
		state: t(`run.states.${progress.state}`),
	});
	const made = changesMadeText(steps, progress);
	const halt = haltMessage(progress);
	if (halt) {
		const noticeId = notify({
			tone: 'danger',
			title,
			text: `${halt.title}. ${made}`,
		});
		store.dispatch(
			runSlice.actions.progressed({ ...plan, progress, noticeId }),
		);
	} else notify({ tone: 'ok', title });
	await logCommand(target, {
		kind: 'batch',
		summary: `${title}. ${made}`,
		ok: !halt,
		error: halt?.title ?? null,
		durationMs: clock.now() - startedAt,
	});
}

export const stopBatch = () => current?.stop();
