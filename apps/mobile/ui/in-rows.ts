/** Splits items into rows of `columns`. The last row may be shorter. */
export const inRows = <T>(items: readonly T[], columns: number) =>
	Array.from({ length: Math.ceil(items.length / columns) }, (_, row) =>
		items.slice(row * columns, (row + 1) * columns),
	);
