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
export type { PollSource } from './polling/poll-source';
export type { Poller } from './polling/poller';
export { detailSource, statusSource } from './polling/status-source';
export { ValueSource } from './polling/value-source';
export * from './ports';
export {
	DETAIL_KEY,
	STATUS_KEY,
	type Reading,
	type ReadingsView,
	type TimedStatus,
} from './reading/readings';
export type { Sample } from './reading/samples';
export {
	IDLE_STATION,
	type LinkState,
	type StationStatus,
} from './station-state';
export type { PinnedTarget, Target, TargetProfile } from './targets';
export { exchange } from './wire/exchange';
export type { TrafficFrame, TrafficReport } from './wire/traffic';
