export { BatchRun } from './batch/batch-run';
export { nextOccurrence } from './batch/next-occurrence';
export * from './batch/steps';
export { Cancellation } from './cancellation';
export * from './changes/change';
export type { ScanResult } from './discovery/probe';
export * from './discovery/scan';
export * from './discovery/subnet';
export * from './failure';
export * from './link';
export type { Poller } from './polling/poller';
export type { PollSnapshot, Reading } from './polling/readings';
export type { PollSource } from './polling/poll-source';
export {
	detailSource,
	STATUS_KEY,
	statusSource,
} from './polling/status-source';
export { ValueSource } from './polling/value-source';
export * from './ports';
export {
	IDLE_STATION,
	type LinkState,
	type StationStatus,
	type TimedStatus,
} from './station';
export {
	plcKey,
	type PinnedTarget,
	type PlcAddress,
	type Target,
	type TargetProfile,
} from './targets';
export { exchange } from './wire/exchange';
export type { TrafficFrame, TrafficReport } from './wire/traffic';
