import type { Violation } from './counters';

/** A safeguard, and the edit to a file under packages/ that takes it out. */
export type Guard = {
	name: string;
	prevents: Violation;
	file: string;
	find: RegExp;
	put: string;
	/** Its absence shows soon enough for a test. */
	showsQuickly?: true;
};

export const GUARDS: Guard[] = [
	{
		name: 'the exact-length check',
		showsQuickly: true,
		prevents: 'wrongValue',
		file: 'fatek/src/command.ts',
		find: /\|\|\s+data\.length > replyLength/,
		put: '',
	},
	{
		name: 'the check of new values',
		showsQuickly: true,
		prevents: 'wrongValue',
		file: 'link/src/reading/read-values.ts',
		find: /else if \(isNew\(reply\)\)/,
		put: 'else if (false)',
	},
	{
		name: 'the nonce as that check on a shared line',
		prevents: 'wrongValue',
		file: 'link/src/reading/line-check.ts',
		find: /!byNonce/,
		put: 'true',
	},
	{
		name: "avoiding another client's reply lengths",
		prevents: 'wrongValue',
		file: 'link/src/wire/foreign-replies.ts',
		find: /this\.haveBeenSeen &&/,
		put: 'false &&',
	},
	{
		name: 'reading a possible copy again',
		prevents: 'wrongValue',
		file: 'link/src/wire/channel.ts',
		find: /line\.mayBeOneBehind &&/,
		put: 'false &&',
	},
	{
		name: 'the count of suspect frames',
		prevents: 'wrongValue',
		file: 'link/src/wire/line-sync.ts',
		find: /this\.suspectFrames\+\+/,
		put: '0',
	},
	{
		name: 'the stale timer',
		prevents: 'outdatedValue',
		file: 'link/src/reading/readings.ts',
		find: /(leftMs <= 0\)).*/,
		put: '$1 continue;',
	},
	{
		name: 'send-once',
		showsQuickly: true,
		prevents: 'sentTwice',
		file: 'link/src/changes/pending-change.ts',
		find: /station\.attempt\(/,
		put: 'station.read(',
	},
	{
		name: 'the 3 s limit',
		showsQuickly: true,
		prevents: 'sentLate',
		file: 'link/src/timeouts.ts',
		find: /CHANGE_MS = 3000/,
		put: 'CHANGE_MS = 20_000',
	},
	{
		name: 'the TCP reset',
		showsQuickly: true,
		prevents: 'arrivedLate',
		file: 'stand-in/src/network.ts',
		find: /closesGracefully = false/,
		put: 'closesGracefully = true',
	},
	{
		name: 'the pinned target',
		showsQuickly: true,
		prevents: 'notWanted',
		file: 'link/src/targets.ts',
		find: /\tinvalidReason\(.*\{/,
		put: '$& return null;',
	},
	{
		name: 'cancelling with the sheet',
		prevents: 'notWanted',
		file: 'link/src/changes/pending-change.ts',
		find: /survivesItsSheet \?/,
		put: '!options.isBatchStep ?',
	},
	{
		name: 'cancelling on going offline',
		prevents: 'notWanted',
		file: 'link/src/changes/pending-change.ts',
		find: /event\.type === 'offline'/,
		put: 'false',
	},
	{
		name: 'asking once more',
		prevents: 'notAskedAgain',
		file: 'link/src/changes/pending-change.ts',
		find: /expected !== this\.before/,
		put: 'false',
	},
	{
		name: 'the check of a refusal',
		prevents: 'wrongOutcome',
		file: 'link/src/changes/pending-change.ts',
		find: /check\.ok && check\.value\(command, reply\)/,
		put: 'true',
	},
	{
		name: 'the nonce between two like changes',
		prevents: 'wrongOutcome',
		file: 'link/src/changes/pending-change.ts',
		find: /isChange: true/,
		put: 'isChange: false',
	},
	{
		name: "a condition's second read",
		prevents: 'falseCondition',
		file: 'link/src/batch/waits.ts',
		find: /READS_TO_PASS = 2/,
		put: 'READS_TO_PASS = 1',
	},
	{
		name: 'aborting on a stop',
		prevents: 'notAborted',
		file: 'link/src/batch/plc-monitor.ts',
		find: /old\.running &&/,
		put: 'false &&',
	},
	{
		name: 'aborting on a new fault',
		prevents: 'notAborted',
		file: 'link/src/batch/plc-monitor.ts',
		find: /!old\[fault\]/,
		put: 'false',
	},
	{
		name: 'aborting on another PLC',
		prevents: 'notAborted',
		file: 'link/src/batch/plc-monitor.ts',
		find: /description !== this\.description/,
		put: 'false',
	},
	{
		name: 'failing a late wait',
		prevents: 'notAborted',
		file: 'link/src/batch/waits.ts',
		find: /lateMs > millisecondsInMinute/,
		put: 'false',
	},
	{
		name: 'retries while offline',
		prevents: 'notRecovered',
		file: 'link/src/station.ts',
		find: /now >= this\.nextRetryAt\) \{[^}]*/,
		put: 'now >= this.nextRetryAt) { this.nextRetryAt = now + OFFLINE_RETRY_MS;',
	},
	{
		name: 'the nonce for a PLC that ignores 4E',
		prevents: 'notRecovered',
		file: 'link/src/wire/nonces.ts',
		find: /\(misses \+ 1\) %/,
		put: 'false && $&',
	},
];
