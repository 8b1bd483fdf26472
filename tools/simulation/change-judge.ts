import { refKey, requestFrame, setRunning, writeValue } from '@plc/fatek';
import {
	STATUS_KEY,
	type Change,
	type ChangeRecord,
	type Clock,
	type PinnedTarget,
} from '@plc/link';
import type { SeenRequest } from '@plc/stand-in';
import type { Wiretap } from './plant';
import { isAcknowledged, type Site } from './site';
import type { Tally } from './tally';

const CHANGE_CODES = ['41', '42', '45', '47', '49'];

/** What the user saw as a sheet opened. The simulation voids it by its own reckoning. */
export type Sheet = { target: PinnedTarget; site: Site; isVoid: boolean };

/** One change that the user asked for, and what the wire showed of it. */
type Wish = {
	sheet: Sheet;
	frame: string;
	expiresAt: number;
	isWithdrawn: boolean;
	isLogged: boolean;
	timesSent: number;
	socket: number;
	seen: SeenRequest | null;
	gotCleanReply: boolean;
};

const keyOf = (change: Change) =>
	change.kind === 'write' ? refKey(change.ref) : STATUS_KEY;

const stillStands = ({ isWithdrawn, sheet }: Wish) =>
	!isWithdrawn && !sheet.isVoid;

function fitsTheWire(wish: Wish, record: ChangeRecord): boolean {
	const { change, outcome, after } = record;
	const { seen } = wish;
	const wanted =
		change.kind === 'write' ? change.raw : Number(change.kind === 'run');
	const wasTaken = seen !== null && isAcknowledged(seen);
	const succeeded =
		outcome === 'confirmed' ||
		(outcome === 'accepted' && change.kind === 'write' && after !== null);
	if (record.ok !== succeeded) return false;
	switch (outcome) {
		case 'confirmed':
			return wasTaken && after === wanted;
		case 'accepted':
			return wasTaken && after !== wanted;
		case 'refused':
			return seen?.fault?.kind === 'errorDigit';
		case 'notSent':
			return wish.timesSent === 0;
		case 'unknown':
			return wish.timesSent > 0 && !wish.gotCleanReply;
	}
}

/** Holds each changing frame on the wire against what the user asked for. */
export class ChangeJudge {
	private readonly wishes = new Map<Change, Wish>();

	constructor(
		private readonly clock: Clock,
		private readonly tally: Tally,
		sites: readonly Site[],
	) {
		for (const site of sites)
			site.onRequest = (request) => this.noteArrival(site, request);
	}

	noteAsked(sheet: Sheet, change: Change, isWithdrawn: boolean): void {
		const { station, timeoutMs } = sheet.target;
		const command =
			change.kind === 'write'
				? writeValue(change.ref, change.raw)
				: setRunning(change.kind === 'run');
		this.wishes.set(change, {
			sheet,
			frame: requestFrame(station, command),
			expiresAt: this.clock.now() + 2 * timeoutMs,
			isWithdrawn,
			isLogged: false,
			timesSent: 0,
			socket: 0,
			seen: null,
			gotCleanReply: false,
		});
	}

	/** From now on, the changes that `applies` picks must not leave. */
	withdraw(applies: (sheet: Sheet, change: Change) => boolean): void {
		for (const [change, wish] of this.wishes)
			wish.isWithdrawn ||= applies(wish.sheet, change);
	}

	noteLogged({ change, outcome, before, target }: ChangeRecord): void {
		const wish = this.wishes.get(change);
		if (!wish || wish.isLogged || outcome !== 'unknown') return;
		wish.isLogged = true;
		// Two Stops are the same bytes, and leave in the order of their records.
		this.wishes.delete(change);
		this.wishes.set(change, wish);
		if (before !== null)
			wish.sheet.site.judgeValue(target.station, keyOf(change), before);
	}

	noteEnded(record: ChangeRecord): void {
		const { change, target, after } = record;
		const wish = this.wishes.get(change) as Wish;
		const { site } = wish.sheet;
		this.wishes.delete(change);
		this.tally.outcomes[record.outcome]++;
		if (after !== null) site.judgeValue(target.station, keyOf(change), after);
		if (!fitsTheWire(wish, record))
			this.tally.noteBreach(
				'wrongOutcome',
				wish.socket ? site.excuseOn(wish.socket) : null,
			);
	}

	readonly wiretap: Wiretap = (site, socket, frame) => {
		const { tally } = this;
		if (!CHANGE_CODES.includes(frame.slice(3, 5))) return null;
		const fitting = [...this.wishes.values()].filter(
			(wish) =>
				wish.isLogged && wish.frame === frame && wish.sheet.site === site,
		);
		const unsent = fitting.filter(({ timesSent }) => timesSent === 0);
		const wish = unsent.find(stillStands) ?? unsent[0] ?? fitting[0];
		if (!wish || !stillStands(wish)) tally.noteBreach('misdirected');
		if (!wish) return null;
		if (++wish.timesSent > 1) tally.noteBreach('sentTwice');
		if (this.clock.now() > wish.expiresAt) tally.noteBreach('sentLate');
		wish.socket = socket;
		wish.seen = null;
		return (chunk) => {
			wish.gotCleanReply ||=
				wish.seen?.fault === null && chunk === wish.seen.reply;
		};
	};

	private noteArrival(site: Site, request: SeenRequest): void {
		for (const wish of this.wishes.values()) {
			if (
				wish.sheet.site === site &&
				wish.socket === request.socket &&
				wish.frame === request.frame
			)
				wish.seen ??= request;
		}
	}
}
