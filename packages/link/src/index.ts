export { BatchRun } from './batch/batch-run';
export { nextOccurrence } from './batch/next-occurrence';
export * from './batch/steps';
export { Cancellation } from './cancellation';
export * from './changes/change';
export type { Sighting } from './discovery/probe';
export * from './discovery/scan';
export * from './discovery/subnet';
export * from './failure';
export * from './link';
export type { Feed } from './polling/feed';
export type { FeedSnapshot, Reading } from './polling/readings';
export type { Source } from './polling/source';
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
	type FixedTarget,
	type PlcAddress,
	type Target,
	type TargetProfile,
} from './targets';
export { exchange } from './wire/exchange';
export type { TrafficFrame, TrafficReport } from './wire/traffic';
