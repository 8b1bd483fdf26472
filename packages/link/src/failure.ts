import type { AddressProblem, ReplyFault } from '@plc/fatek';

export type SocketFailure = {
	code:
		| 'noNetwork'
		| 'nameNotFound'
		| 'connectionRefused'
		/** The host never accepted the connection. */
		| 'noAnswer'
		| 'connectionClosed'
		/** The browser preview may not dial this host. */
		| 'hostNotAllowed';
};

/** Why a fixed target no longer stands. */
export type InvalidTarget = {
	code:
		'profileChanged' | 'profileDeleted' | 'noLongerActive' | 'networkChanged';
};

/** The app's own reasons for not going on. None says anything about the PLC. */
type Withdrawal =
	| InvalidTarget
	| AddressProblem
	| {
			code:
				| 'cancelled'
				| 'disconnected'
				| 'background'
				| 'moduleBusy'
				| 'expired'
				| 'readOnly'
				| 'inputAddress'
				| 'valueOutOfRange'
				| 'alreadyPending'
				| 'alreadyRunning'
				| 'stoppedByUser';
	  };

export type Failure =
	SocketFailure | ReplyFault | { code: 'silent' } | Withdrawal;

const COMMS_FAILURES: ReadonlySet<Failure['code']> = new Set([
	'noNetwork',
	'nameNotFound',
	'connectionRefused',
	'noAnswer',
	'connectionClosed',
	'hostNotAllowed',
	'silent',
	'damaged',
] as const);

/** The PLC was tried, and gave no valid answer. */
export const isCommsFailure = (failure: Failure) =>
	COMMS_FAILURES.has(failure.code);
