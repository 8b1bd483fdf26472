import { hasWidthChoice, isBitType, type RegisterType } from './address';
import type { Frame } from './frame';

/** What a request asks for. `addresses` reads as "D0–D7, M16". */
export type RequestMeaning =
	| { kind: 'status' | 'detail' | 'loopBack' | 'run' | 'stop' }
	| {
			kind: 'read' | 'readContacts' | 'readForced' | 'set' | 'reset';
			addresses: string;
	  }
	| { kind: 'write'; addresses: string; hex: string }
	| { kind: 'other'; code: string };

type AddressRange = { type: RegisterType; first: number; last: number };

/** The names that `wireName` makes: a width prefix, the type and the address. */
const WIRE_NAME = /(D?)(?:([RD])(\d{5})|([WR]?)([XYMSTC])(\d{4}))/g;

/** The addresses that each item named in `data` covers, as a block of `count`. */
function rangesIn(data: string, count = 1): AddressRange[] {
	return [...data.matchAll(WIRE_NAME)].map(
		([, double, register, registerAddress, group, other, otherAddress]) => {
			const type = (register ?? other) as RegisterType;
			const first = Number(registerAddress ?? otherAddress);
			const words = double ? 2 : 1;
			const pointsInItem = group === 'W' ? 16 * words : 1;
			const step = hasWidthChoice(type) ? words : pointsInItem;
			return { type, first, last: first + count * step - 1 };
		},
	);
}

/** Neighbours are joined, so that a mixed read of eight words reads as one range. */
function spell(ranges: AddressRange[]): string {
	const joined: AddressRange[] = [];
	for (const range of ranges) {
		const previous = joined.at(-1);
		if (previous?.type === range.type && previous.last + 1 === range.first)
			previous.last = range.last;
		else joined.push({ ...range });
	}
	return joined
		.map(({ type, first, last }) =>
			first === last ? type + first : `${type}${first}–${type}${last}`,
		)
		.join(', ');
}

/** Explains any request that this package builds. */
export function meaningOf({ code, body }: Frame): RequestMeaning {
	// 256 goes as 00.
	const count = parseInt(body.slice(0, 2), 16) || 256;
	const items = body.slice(2);
	switch (code) {
		case '40':
			return { kind: 'status' };
		case '41':
			return { kind: body === '1' ? 'run' : 'stop' };
		case '42':
			return {
				kind: body.startsWith('3') ? 'set' : 'reset',
				addresses: spell(rangesIn(body.slice(1))),
			};
		case '43':
			return { kind: 'readForced', addresses: spell(rangesIn(items, count)) };
		case '44':
		case '46': {
			const ranges = rangesIn(items, count);
			const isContacts =
				code === '44' && ranges.some(({ type }) => !isBitType(type));
			return {
				kind: isContacts ? 'readContacts' : 'read',
				addresses: spell(ranges),
			};
		}
		case '47': {
			// The value's digits could pass for a name, so only the first name counts.
			const name = items.match(WIRE_NAME)?.[0] ?? '';
			return {
				kind: 'write',
				addresses: spell(rangesIn(name, count)),
				hex: items.slice(name.length),
			};
		}
		case '48':
			return { kind: 'read', addresses: spell(rangesIn(items)) };
		case '4E':
			return { kind: 'loopBack' };
		case '53':
			return { kind: 'detail' };
		default:
			return { kind: 'other', code };
	}
}
