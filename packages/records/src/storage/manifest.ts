import { z } from 'zod';
import { SECTIONS, type Section } from '../model/records';
import { parseJson } from '../text';
import { STORAGE_FORMAT } from './migrations';
import { checksumOf, type Page } from './page';

// iOS keeps values of up to 1,024 characters together in one dictionary, where
// a failed write lingers and reaches the disk with the next one. A value that
// shrinks into it loses its file first. A longer one is replaced atomically.
const MIN_LENGTH = 1025;

/** The one value that says which pages make up the data. */
export type Manifest = {
	pages: Record<Section, readonly Page[]>;
	/** The History entry of a batch that has started and not ended. */
	runningEntryId: string | null;
	/** Format 1 kept them here. They have had a page since. */
	preferences?: object;
};

// Format 1's pages do not name their format.
const pageSchema = z.tuple([z.int(), z.int(), z.int(), z.int().default(1)]);
const envelopeSchema = z.object({
	version: z.int().min(1),
	checksum: z.int().optional(),
	body: z.unknown().optional(),
});
const bodySchema = z.object({
	pages: z.record(z.enum(SECTIONS), pageSchema.array().default([])),
	runningEntryId: z.string().nullable().default(null),
	preferences: z.looseObject({}).optional(),
});

export const EMPTY_MANIFEST: Manifest = bodySchema.parse({ pages: {} });

export function encodeManifest(manifest: Manifest): string {
	const body = JSON.stringify(manifest);
	const head = `"version":${STORAGE_FORMAT},"checksum":${checksumOf(body)}`;
	return `{${head},"body":${body}}`.padEnd(MIN_LENGTH);
}

export function decodeManifest(text: string): Manifest | 'newer' | 'damaged' {
	const envelope = envelopeSchema.safeParse(parseJson(text)).data;
	if (envelope && envelope.version > STORAGE_FORMAT) return 'newer';
	const manifest = bodySchema.safeParse(envelope?.body).data;
	return manifest &&
		checksumOf(JSON.stringify(envelope?.body)) === envelope?.checksum
		? manifest
		: 'damaged';
}
