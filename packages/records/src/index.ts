export * from './backup/file';
export type { ImportMode } from './backup/import';
export * from './backup/preview';
export type { EditResult } from './edits/edit';
export * from './edits/preferences';
export * from './edits/presets';
export * from './edits/profiles';
export * from './edits/sites';
export * from './edits/watchlists';
export * from './host';
export { LIMITS, MAX_BACKUP_BYTES } from './limits';
export * from './model/batch';
export { checkRecord } from './model/check';
export {
	HISTORY_KINDS,
	isEntryOf,
	type HistoryEntry,
	type LogEntry,
} from './model/history-entry';
export * from './model/preferences';
export { PROFILE_DEFAULTS, profileSchema, type Profile } from './model/profile';
export {
	EMPTY_RECORDS,
	findById,
	inOrder,
	type Backup,
	type Records,
} from './model/records';
export * from './model/site';
export {
	DEFAULT_VIEW_STATE,
	type RegisterQuery,
	type ViewState,
} from './model/view-state';
export * from './model/watchlist';
export * from './problem';
export * from './sensor-value';
export type { History } from './storage/history-pages';
export * from './storage/key-value-store';
export * from './storage/open';
export type { RecordStore } from './storage/record-store';
