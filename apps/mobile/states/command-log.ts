import { plcKey, refLabel, type RegisterRef } from '@plc/fatek';
import type { ChangeRecord, Clock, Failure, Target } from '@plc/link';
import type { LogEntry } from '@plc/records';
import { lightFormat } from 'date-fns/lightFormat';
import { t } from '#/i18n';
import { changeSummary, outcomeMessage } from '#/i18n/change-text';
import { failureTitle } from '#/i18n/failure-text';
import { newId } from '#/services/ids';
import { addressNames } from './address-names';
import type { Notifier } from './notify';
import { reasonFor, type RecordAccess } from './record-store';

const OUTAGE_WINDOW_MS = 10 * 60_000;

/** A profile has an `id`, and a pinned target a `profileId`. */
type LoggedTarget = Target & { id?: string; profileId?: string };

type LoggedCommand = Omit<
	LogEntry,
	'id' | 'at' | 'profileName' | 'profileId' | 'host' | 'port' | 'station'
> & { id?: string; at?: number };

type RepeatedEntry = { id: string; at: number; count: number };

/** One PLC's pair of entries for going offline and coming back. */
type OutageEntries = {
	openedAt: number;
	wentOffline?: RepeatedEntry;
	cameBack?: RepeatedEntry;
};

const resultOf = (failure: Failure | null) => ({
	ok: !failure,
	error: failure && failureTitle(failure),
});

/** Writes users' commands to History. */
export type CommandLog = ReturnType<typeof createCommandLog>;

export function createCommandLog(
	clock: Clock,
	{ getRecordStore }: RecordAccess,
	{ notify }: Notifier,
) {
	const outages = new Map<string, OutageEntries>();

	function nameOf(target: Target, ref: RegisterRef) {
		const names = addressNames(getRecordStore().records, plcKey(target));
		return names.get(refLabel(ref));
	}

	/** A failure to store is shown, and blocks nothing. */
	async function logCommand(
		target: LoggedTarget,
		{ id = newId(), at = clock.wallTime(), ...command }: LoggedCommand,
		options?: { isRunning: boolean },
	): Promise<void> {
		const { name, host, port, station } = target;
		const entry = {
			...command,
			id,
			at: new Date(at).toISOString(),
			profileId: target.profileId ?? target.id,
			profileName: name,
			host,
			port,
			station,
			label: command.label || (command.ref && nameOf(target, command.ref)),
		};
		const reason = reasonFor(await getRecordStore().log(entry, options));
		if (reason)
			notify({ tone: 'danger', title: t('history.notLogged'), text: reason });
	}

	/** For a command that only reads. A read of one address gives its `ref`, so that the entry names it. */
	function logRequest(
		target: LoggedTarget,
		kind: 'status' | 'read' | 'test',
		summary: string,
		failure: Failure | null,
		durationMs: number,
		ref?: RegisterRef,
	): void {
		const result = resultOf(failure);
		void logCommand(target, { kind, summary, durationMs, ref, ...result });
	}

	/** A flapping link counts in one pair of entries, so that it cannot push the changes out. */
	function logReachability(
		target: LoggedTarget,
		failure: Failure | null,
		durationMs: number,
	): void {
		let pair = outages.get(plcKey(target));
		if (!pair || (failure && clock.now() - pair.openedAt >= OUTAGE_WINDOW_MS))
			outages.set(plcKey(target), (pair = { openedAt: clock.now() }));
		const event = failure ? 'wentOffline' : 'cameBack';
		const now = clock.wallTime();
		const entry = (pair[event] ??= { id: newId(), at: now, count: 0 });
		entry.count++;
		const text = t(`link.${event}`);
		const time = lightFormat(now, 'HH:mm:ss');
		void logCommand(target, {
			id: entry.id,
			at: entry.at,
			kind: 'status',
			summary:
				entry.count === 1
					? text
					: t('history.repeated', { text, times: entry.count, time }),
			durationMs,
			...resultOf(failure),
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
			summary: changeSummary(change),
			ok,
			error,
			outcome,
			before,
			after,
			durationMs,
			...(change.kind === 'write' && {
				ref: change.ref,
				format: change.format ?? 'DEC',
				written: change.raw,
				label: change.label,
			}),
		});
	}

	return { logCommand, logRequest, logReachability, logChange };
}
