import type { PlcStatus, RegisterRef } from '@plc/fatek';
import type { Failure } from './failure';

export type LinkState = 'idle' | 'connecting' | 'online' | 'offline';

export type StationStatus = {
	state: LinkState;
	/** The user pressed Disconnect, so polling stays off. */
	disconnected: boolean;
	/** Why it is offline. */
	failure: Failure | null;
	/** Users' reads and changes that are under way. */
	queued: number;
	/** Another client's replies are arriving from the module. */
	isShared: boolean;
	/** So its station number is right. */
	hasAnswered: boolean;
};

export const IDLE_STATION: StationStatus = {
	state: 'idle',
	disconnected: false,
	failure: null,
	queued: 0,
	isShared: false,
	hasAnswered: false,
};

/** What the pollers, changes and batch runs of one PLC act on. */
export type StationEvent =
	| { type: 'tryNow' }
	/** No user's read or change is under way any more. */
	| { type: 'userDone' }
	| { type: 'offline'; failure: Failure }
	/** Disconnect, the background, or a change of network. */
	| { type: 'halt'; reason: Failure }
	| { type: 'targetsChanged' }
	| { type: 'manualStop' }
	| { type: 'status'; status: PlcStatus }
	| { type: 'written'; ref: RegisterRef };
