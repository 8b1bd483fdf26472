import type { Command } from '@plc/fatek';
import type { Failure } from '../failure';
import type { StationEvent } from '../station';
import type { Attempt } from '../wire/channel';

/** One pass over a source. */
export type PollPass<T> = {
	set(values: (readonly [string, T])[]): void;
	fail(keys: readonly string[], failure: Failure): void;
	byUser: boolean;
	now: number;
	ask<Reply>(command: Command<Reply>): Promise<Attempt<Reply>>;
};

/** What a feed reads. The feed decides when. */
export type PollSource<T> = {
	readonly keys: readonly string[];
	/** Worth one try while the PLC answers, and never a reason to call it offline. */
	readonly isOptional?: boolean;
	refresh(pass: PollPass<T>): Promise<void>;
	/** What a change has just shown, and which keys it has made unsure. */
	applyWrite?(
		event: StationEvent,
	): { values: (readonly [string, T])[]; unsure: string[] } | null;
};
