import { makeRef } from '@plc/fatek';
import {
	checkDraft,
	draftOf,
	with32Bit,
	withFormat,
	withStart,
	withType,
} from './draft';
import { rangeLabel, withRecent } from './query';

const queryAt = (address) => ({
	start: makeRef('D', address),
	count: 2,
	format: 'DEC' as const,
});
const EDITS = {
	start: withStart,
	type: withType,
	wide: (draft, state) => with32Bit(draft, state === 'on'),
	format: withFormat,
};

test.each([
	['start:M50', 'M50–M51 DEC'],
	['type:X start:5', 'X5–X6 DEC'],
	['start:M50 type:Y', 'Y50–Y51 DEC'],
	['start:WY16', 'Y16–Y31 DEC'],
	['start:DR2 start:10', 'R10–R12 (32-bit) DEC'],
	['start:DR2 start:D00100', 'D100–D101 DEC'],
	['start:DD100 wide:off', 'D100–D101 DEC'],
	['start:R14 wide:on', 'R14–R16 (32-bit) DEC'],
	['start:R14 format:FLOAT', 'R14–R16 (32-bit) FLOAT'],
	['format:FLOAT start:R14', 'R14–R16 (32-bit) FLOAT'],
	['format:FLOAT wide:off', 'D0–D1 DEC'],
	['start:DR2 type:T', 'T2–T3 DEC'],
])('the edits %s ask for %s', (edits, asked) => {
	let draft = draftOf(queryAt(0));
	for (const [field = '', value] of edits
		.split(' ')
		.map((edit) => edit.split(':')))
		draft = EDITS[field](draft, value);
	const checked = checkDraft(draft);
	const query = checked.ok && checked.value.query;
	expect(query && `${rangeLabel(query)} ${query.format}`).toBe(asked);
});

test('the last eight queries are kept, newest first and each once', () => {
	const recent = [0, 1, 2, 3, 4, 5, 6, 7, 8, 3]
		.map(queryAt)
		.reduce(withRecent, []);
	expect(recent.map(({ start }) => start.address)).toEqual([
		3, 8, 7, 6, 5, 4, 2, 1,
	]);
});
