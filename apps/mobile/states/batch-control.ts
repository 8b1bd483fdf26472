import { BatchRun, type Clock, type Link } from '@plc/link';
import { t } from '#/i18n';
import { sentences } from '#/i18n/change-text';
import { changesMadeText, haltMessage } from '#/i18n/run-text';
import { keepAwake } from '#/services/keep-awake';
import type { CommandLog } from './command-log';
import type { Notifier } from './notify';
import type { RecordAccess } from './record-store';
import { createRunLog } from './run-log';
import { runSlice, type RunPlan } from './slices/run';
import type { ConsoleStore } from './store';

type Needs = {
	store: ConsoleStore;
	link: Link;
	clock: Clock;
	records: RecordAccess;
};

/** Starts and stops the one batch run, and reports how it ended. */
export function createBatchControl(
	{ store, link, clock, records }: Needs,
	log: CommandLog,
	{ notify }: Notifier,
) {
	let current: BatchRun | null = null;

	/** Does nothing while another run is under way. */
	async function startBatch(plan: RunPlan): Promise<void> {
		if (current) return;
		const { name, target, steps } = plan;
		const letSleep = keepAwake();
		const logProgress = createRunLog(plan, clock, log);
		current = new BatchRun(link, target, steps, (progress) => {
			logProgress(progress);
			store.dispatch(runSlice.actions.progressed({ ...plan, progress }));
		});
		const progress = await current.finished;
		current = null;
		letSleep();

		const title = t('run.ended', {
			name,
			state: t(`run.states.${progress.state}`),
		});
		const where = t('run.ranOn', { name: target.name });
		const halt = haltMessage(progress);
		if (!halt) return void notify({ tone: 'ok', title, text: where });
		const text = sentences(
			where,
			`${halt.title}.`,
			changesMadeText(steps, progress),
		);
		const noticeId = notify({ tone: 'danger', title, text });
		store.dispatch(
			runSlice.actions.progressed({ ...plan, progress, noticeId }),
		);
	}

	/** For the launch after the app was killed during a run. */
	async function reportInterruptedRun(): Promise<void> {
		const recordStore = records.getRecordStore();
		const entry = await recordStore.findInterruptedRun();
		if (!entry || current) return;
		const error = t('run.interrupted');
		notify({
			tone: 'danger',
			title: error,
			text: sentences(
				entry.summary,
				t('run.ranOn', { name: entry.profileName }),
				t('run.notUndone'),
			),
		});
		await recordStore.log({ ...entry, error });
	}

	return { startBatch, stopBatch: () => current?.stop(), reportInterruptedRun };
}
