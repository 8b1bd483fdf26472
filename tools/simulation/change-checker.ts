import {
	plcKey,
	refKey,
	requestFrame,
	setRunning,
	writeValue,
} from '@plc/fatek';
import type { Change, ChangeRecord, Clock, PinnedTarget } from '@plc/link';
import type { Counters } from './counters';
import type { Exchange } from './exchange';
import type { FaultyModule, PlcPlace } from './faulty-module';
import { LATENCY_MS, PORT, type SocketObserver } from './plant';
import type { Screens } from './screens';
import type { ValueChecker } from './value-checker';

const CHANGE_CODES = ['41', '42', '45', '47', '49'];
const LIMIT_MS = 3000;
/** On a slow link, the limit is this many of its recent round trips. */
const LIMIT_ROUND_TRIPS = 5;

/** What the user saw as a sheet opened. The simulation decides for itself when that no longer holds. */
export type Sheet = PlcPlace & { target: PinnedTarget; isInvalid: boolean };

/** One change that the user confirmed, and what the wire showed of it. */
type Confirmation = {
	sheet: Sheet;
	frame: string;
	at: number;
	expiresAt: number;
	expected: number | undefined;
	isWithdrawn: boolean;
	isLogged: boolean;
	before: number | null;
	sent: Exchange[];
};

const isStillWanted = ({ isWithdrawn, sheet }: Confirmation) =>
	!isWithdrawn && !sheet.isInvalid;

function fitsTheWire(
	{ sent: [exchange] }: Confirmation,
	record: ChangeRecord,
): boolean {
	const { change, outcome, after } = record;
	const wanted =
		change.kind === 'write' ? change.raw : Number(change.kind === 'run');
	const succeeded =
		outcome === 'confirmed' ||
		(outcome === 'accepted' && change.kind === 'write' && after !== null);
	if (record.ok !== succeeded) return false;
	if (!exchange) return outcome === 'notSent';
	switch (outcome) {
		case 'confirmed':
			return exchange.wasExecuted && after === wanted;
		case 'accepted':
			return exchange.wasExecuted && after !== wanted;
		case 'refused':
			return exchange.request?.fault?.kind === 'errorDigit';
		case 'notSent':
			return false;
		case 'unknown': {
			const { request, received } = exchange;
			const wasClean = request?.fault === null && received === request.reply;
			// Once stray acknowledgements have come, only the read-back can vouch for a clean one.
			return (
				!wasClean || (record.failure?.code === 'outOfStep' && after !== wanted)
			);
		}
	}
}

/** Holds each changing frame on the wire against what the user confirmed. */
export class ChangeChecker implements SocketObserver {
	private readonly confirmations = new Map<Change, Confirmation>();
	private readonly roundTrips = new Map<string, number[]>();
	private readonly closedAt = new Map<FaultyModule, Map<number, number>>();

	constructor(
		private readonly clock: Clock,
		private readonly counters: Counters,
		private readonly values: ValueChecker,
		private readonly screens: () => Screens,
		modules: readonly FaultyModule[],
	) {
		for (const module of modules) {
			this.closedAt.set(module, new Map());
			module.onArrival = (exchange) => this.onArrival(module, exchange);
		}
	}

	onConfirmed(
		sheet: Sheet,
		change: Change,
		isWithdrawn: boolean,
		expected?: number,
	): void {
		const command =
			change.kind === 'write'
				? writeValue(change.ref, change.raw)
				: setRunning(change.kind === 'run');
		const [, typicalMs = 0] = [
			...(this.roundTrips.get(plcKey(sheet.target)) ?? []),
		].sort((a, b) => b - a);
		const at = this.clock.now();
		this.confirmations.set(change, {
			sheet,
			frame: requestFrame(sheet.station, command),
			at,
			expiresAt: at + Math.max(LIMIT_MS, LIMIT_ROUND_TRIPS * typicalMs),
			expected,
			isWithdrawn,
			isLogged: false,
			before: null,
			sent: [],
		});
	}

	/** From now on, the changes that `applies` picks must not leave. */
	withdraw(applies: (sheet: Sheet, change: Change) => boolean): void {
		for (const [change, confirmation] of this.confirmations)
			confirmation.isWithdrawn ||= applies(confirmation.sheet, change);
	}

	onLogged({ change, outcome, before }: ChangeRecord): void {
		const confirmation = this.confirmations.get(change);
		if (!confirmation || confirmation.isLogged || outcome !== 'unknown') return;
		Object.assign(confirmation, { isLogged: true, before });
		// Two Stops are the same bytes, and leave in the order of their records.
		this.confirmations.delete(change);
		this.confirmations.set(change, confirmation);
		this.checkValue(confirmation.sheet, change, before, confirmation.at);
	}

	onEnded(record: ChangeRecord): void {
		const { change, outcome, before, after } = record;
		const confirmation = this.confirmations.get(change) as Confirmation;
		const { sheet, sent, at } = confirmation;
		this.confirmations.delete(change);
		this.counters.outcomes[outcome]++;
		if (record.failure?.code === 'valueChanged')
			this.checkValue(sheet, change, before, at);
		this.checkValue(sheet, change, after, sent[0]?.sentAt ?? Infinity);
		if (!fitsTheWire(confirmation, record))
			sheet.module.countViolation(
				'wrongOutcome',
				`${outcome} ${record.failure?.code} for ${confirmation.frame}`,
				// An acknowledgement has only one shape, so nothing shows a lost write whose value is there anyway.
				sheet.module.causeIn(sent, outcome === 'confirmed'),
			);
	}

	onSent(module: FaultyModule, exchange: Exchange): void {
		if (!CHANGE_CODES.includes(exchange.code)) return;
		const { frame } = exchange;
		const fitting = [...this.confirmations.values()].filter(
			(each) =>
				each.isLogged && each.frame === frame && each.sheet.module === module,
		);
		const unsent = fitting.filter(({ sent }) => sent.length === 0);
		const confirmation = unsent.find(isStillWanted) ?? unsent[0] ?? fitting[0];
		if (!confirmation || !isStillWanted(confirmation))
			module.countViolation('notWanted', frame);
		if (!confirmation) return;
		const { before, expected = before, expiresAt } = confirmation;
		if (confirmation.sent.push(exchange) > 1)
			module.countViolation('sentTwice', frame);
		if (this.clock.now() > expiresAt)
			module.countViolation('sentLate', `${frame}, due by ${expiresAt}`);
		if (expected !== before) module.countViolation('notAskedAgain', frame);
	}

	onReply(host: string, { station, sentAt }: Exchange): void {
		const key = plcKey({ host, port: PORT, station });
		const earlier = this.roundTrips.get(key) ?? [];
		this.roundTrips.set(key, [...earlier.slice(-2), this.clock.now() - sentAt]);
	}

	onClosed(module: FaultyModule, socket: number): void {
		this.closedAt.get(module)?.set(socket, this.clock.now());
	}

	private onArrival(
		module: FaultyModule,
		{ code, socket, frame }: Exchange,
	): void {
		const closedAt = this.closedAt.get(module)?.get(socket) ?? Infinity;
		if (CHANGE_CODES.includes(code) && this.clock.now() > closedAt + LATENCY_MS)
			module.countViolation('arrivedLate', frame);
	}

	private checkValue(
		sheet: Sheet,
		change: Change,
		value: number | null,
		since: number,
	): void {
		if (value === null) return;
		if (change.kind !== 'write')
			return this.values.checkStatus(sheet, value === 1);
		const key = refKey(change.ref);
		this.values.checkResult(
			sheet,
			key,
			value,
			since,
			this.screens().shown(sheet.target, key),
		);
	}
}
