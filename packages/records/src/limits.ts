const HOUR_MS = 3_600_000;

export const LIMITS = {
	port: { min: 1, max: 65_535 },
	station: { min: 1, max: 254 },
	timeoutMs: { min: 500, max: 10_000 },
	retries: { min: 0, max: 3 },
	delayMs: { min: 10, max: HOUR_MS },
	waitTimeoutMs: { min: 500, max: 24 * HOUR_MS },
	/** A sensor's scale and offset. */
	scaling: { min: -1e12, max: 1e12 },
	decimals: { min: 0, max: 3 },
	historyMax: { min: 500, max: 10_000 },
	itemsPerWatchlist: 64,
	stepsPerPreset: 100,
	idLength: 64,
	nameLength: 60,
	unitLength: 20,
	noteLength: 500,
	summaryLength: 200,
	errorLength: 120,
} as const;

export const MEGABYTE = 1024 * 1024;

/** A larger file is refused. Compare its size with this before reading it. */
export const MAX_BACKUP_BYTES = 20 * MEGABYTE;

/** Android's total for AsyncStorage: a save holds the old and the new data at once. */
export const ANDROID_STORAGE_MB = 64;
