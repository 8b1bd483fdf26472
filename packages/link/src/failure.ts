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
export type TargetLapse = {
	code:
		'profileChanged' | 'profileDeleted' | 'noLongerActive' | 'networkChanged';
};

/** The app's own reasons for not going on. None says anything about the PLC. */
type Withdrawal =
	| TargetLapse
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

const LINK_FAULTS: ReadonlySet<Failure['code']> = new Set([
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
export const isLinkFault = (failure: Failure) => LINK_FAULTS.has(failure.code);
