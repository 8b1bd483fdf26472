import type { RegisterRef } from '@plc/fatek';
import type { ReadingsView } from '@plc/link';
import type { Marks } from './marks';

/** What every lamp and row of one table shares. */
type SharedCellProps = {
	readings: ReadingsView;
	marks: Marks;
	hasScreenReader: boolean;
	onOpen(ref: RegisterRef): void;
};

export type CellProps = SharedCellProps & {
	register: RegisterRef;
	/** The user's name for the address. */
	label: string | undefined;
};

export type TableProps = SharedCellProps & {
	refs: readonly RegisterRef[];
	/** The user's names, by `refLabel`. */
	names: ReadonlyMap<string, string>;
};
