import type { RegisterRef } from '@plc/fatek';
import type { Station } from '../station';
import type { Target } from '../targets';
import type { RequestOptions } from '../wire/request';

/** What a poller reads. The poller decides when. */
export type PollSource = {
	/** The readings that it refreshes. */
	readonly keys: readonly string[];
	refresh(
		station: Station,
		target: Target,
		options: RequestOptions,
	): Promise<unknown>;
	/** Its keys that share a word with `written`, other than that value's own. */
	overlapping?(written: RegisterRef): string[];
};
