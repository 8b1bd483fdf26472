import type { ChangeRecord, Clock, Failure, Target } from '@plc/link';
import type { LogEntry } from '@plc/records';
import { t } from '#/i18n';
import { changeLogText, outcomeMessage } from '#/i18n/change-text';
import { failureTitle } from '#/i18n/failure-text';
import { newId } from '#/services/ids';
import type { Notifier } from './notify';
import { reasonFor, type RecordAccess } from './record-store';

type LoggedCommand = Omit<
	LogEntry,
	'id' | 'at' | 'profileName' | 'host' | 'port' | 'station'
> & { id?: string; at?: number };

/** Writes users' commands to History. */
export type CommandLog = ReturnType<typeof createCommandLog>;

export function createCommandLog(
	clock: Clock,
	{ getRecordStore }: RecordAccess,
	{ notify }: Notifier,
) {
	/** A failure to store is shown, and blocks nothing. */
	async function logCommand(
		{ name, host, port, station }: Target,
		{ id = newId(), at = clock.wallTime(), ...command }: LoggedCommand,
	): Promise<void> {
		const entry = {
			...command,
			id,
			at: new Date(at).toISOString(),
			profileName: name,
			host,
			port,
			station,
		};
		const reason = reasonFor(await getRecordStore().log(entry));
		if (reason)
			notify({ tone: 'danger', title: t('history.notLogged'), text: reason });
	}

	/** For a command that only reads. */
	function logRequest(
		target: Target,
		kind: 'status' | 'read' | 'test',
		summary: string,
		failure: Failure | null,
		durationMs: number,
	): void {
		void logCommand(target, {
			kind,
			summary,
			ok: !failure,
			error: failure && failureTitle(failure),
			durationMs,
		});
	}

	function logChange(record: ChangeRecord): Promise<void> {
		const { id, at, change, outcome, ok, before, after, failure, durationMs } =
			record;
		const causes = [
			outcome === 'accepted' && outcomeMessage(record).title,
			failure && failureTitle(failure),
		];
		const error = ok ? null : causes.filter(Boolean).join('. ') || null;
		return logCommand(record.target, {
			id,
			at,
			kind: change.kind,
			summary: changeLogText(change),
			ok,
			error,
			outcome,
			before,
			after,
			durationMs,
		});
	}

	return { logCommand, logRequest, logChange };
}
