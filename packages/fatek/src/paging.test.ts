import { expect, it } from 'vitest';
import { refKey, refsFrom } from './address';
import { pageFrom } from './paging';
import { refOf } from './testing';

it.each([
	['D16', 16, 'D0', 'D32'],
	['D0', 8, null, 'D8'],
	['X3', 8, 'X0', 'X11'],
	['X180', 64, 'X116', 'X192'],
	['X192', 64, 'X128', null],
	['R4160', 8, 'R4152', 'R5000'],
	['R5000', 8, 'R4160', 'R5008'],
	['D8:32', 4, 'D0:32', 'D16:32'],
	['D1:32', 4, null, 'D9:32'],
	['D4083:32', 4, 'D4075:32', 'D4087:32'],
	['C192', 8, 'C184', 'C200:32'],
	['C200:32', 8, 'C192', 'C208:32'],
])('pages from %s by %d back to %s and on to %s', (first, count, ...ends) => {
	const pages = [-1, 1].map((way) => pageFrom(refOf(first), count, way));
	expect(pages.map((page) => page && refKey(page))).toEqual(ends);
});

it.each([
	['R0', 64, 'R8071'],
	['R1:32', 7, 'R8069:32'],
	['M0', 64, 'M2001'],
	['S0', 24, 'S999'],
])('stays in the map from %s by %d, and ends at %s', (first, count, last) => {
	let refs;
	for (let page = refOf(first); page; page = pageFrom(page, count, 1)) {
		refs = refsFrom(page, count);
		expect(refs.ok).toBe(true);
	}
	expect(refKey(refs.value.at(-1))).toBe(last);
});
