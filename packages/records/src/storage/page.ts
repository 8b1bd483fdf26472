import { byteSize } from '../text';

/**
 * Names a stored JSON array, which is never changed once written. Only its last
 * `count` records are live, so dropping old ones needs no rewrite.
 */
export type Page = readonly [
	id: number,
	count: number,
	checksum: number,
	format: number,
];

export const countRecords = (pages: readonly Page[]) =>
	pages.reduce((sum, page) => sum + page[1], 0);

/** FNV-1a. Far cheaper than validating every record again at each start. */
export function checksumOf(text: string): number {
	let hash = 0x811c9dc5;
	for (let index = 0; index < text.length; index++)
		hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
	// Thirty bits are a small integer to every engine, and quick to print.
	return (hash ^ (hash >>> 30)) & 0x3fffffff;
}

/** A page goes over `maxBytes` rather than end between two records that `belongTogether`. */
export function splitIntoPages<T>(
	records: readonly T[],
	maxBytes: number,
	belongTogether?: (one: T | undefined, other: T) => boolean,
) {
	const pages: { records: T[]; texts: string[]; bytes: number }[] = [];
	for (const record of records) {
		const text = JSON.stringify(record);
		const bytes = byteSize(text) + 1;
		let page = pages.at(-1);
		if (
			!page ||
			(page.bytes + bytes > maxBytes &&
				!belongTogether?.(page.records.at(-1), record))
		) {
			page = { records: [], texts: [], bytes: 1 };
			pages.push(page);
		}
		page.records.push(record);
		page.texts.push(text);
		page.bytes += bytes;
	}
	return pages.map((page) => ({
		records: page.records,
		text: `[${page.texts.join(',')}]`,
	}));
}
