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

/** Why a pinned target may no longer be changed. */
export type InvalidTarget = {
	code:
		'profileChanged' | 'profileDeleted' | 'noLongerActive' | 'networkChanged';
};

/** The app's own reasons for not going on. */
type AppFailure =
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
				| 'stoppedByUser'
				| 'internalError';
	  };

/** The PLC is not as the user last saw it. */
type PlcChanged = {
	code: 'valueChanged' | 'plcStopped' | 'plcFault' | 'plcReplaced';
};

type NoUsableReply = {
	code:
		| 'silent'
		/** Replies came, but could not be matched to their requests. */
		| 'outOfStep'
		/** The PLC ignores this command, which is not sent again. */
		| 'unsupported';
};

export type Failure =
	SocketFailure | ReplyFault | NoUsableReply | PlcChanged | AppFailure;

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

/** The app's own reasons for giving up leave a reading as it was. */
export const isAboutThePlc = (failure: Failure) =>
	isCommsFailure(failure) ||
	['plcError', 'outOfStep', 'unsupported'].includes(failure.code);
