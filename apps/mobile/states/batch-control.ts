import { BatchRun, type Clock, type Link } from '@plc/link';
import { t } from '#/i18n';
import { changesMadeText, haltMessage } from '#/i18n/run-text';
import { keepAwake } from '#/services/keep-awake';
import type { CommandLog } from './command-log';
import type { Notifier } from './notify';
import { runSlice, type RunPlan } from './slices/run';
import type { ConsoleStore } from './store';

type Needs = { store: ConsoleStore; link: Link; clock: Clock };

/** Starts and stops the one batch run, and reports how it ended. */
export function createBatchControl(
	{ store, link, clock }: Needs,
	{ logCommand }: CommandLog,
	{ notify }: Notifier,
) {
	let current: BatchRun | null = null;

	/** Does nothing while another run is under way. */
	async function startBatch(plan: RunPlan): Promise<void> {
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
		const where = t('run.ranOn', { name: target.name });
		const made = changesMadeText(steps, progress);
		const halt = haltMessage(progress);
		if (halt) {
			const text = `${where} ${halt.title}. ${made}`;
			const noticeId = notify({ tone: 'danger', title, text });
			store.dispatch(
				runSlice.actions.progressed({ ...plan, progress, noticeId }),
			);
		} else notify({ tone: 'ok', title, text: where });
		await logCommand(target, {
			kind: 'batch',
			summary: `${title}. ${made}`,
			ok: !halt,
			error: halt?.title ?? null,
			durationMs: clock.now() - startedAt,
		});
	}

	return { startBatch, stopBatch: () => current?.stop() };
}
