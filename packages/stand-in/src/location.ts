// The map and the names are written out again here, apart from the client's,
// so that a mistake in either shows as a refusal.

/** How many cells each area has. T and C are contacts; RT and RC are values. */
export const AREA_SIZES = {
	X: 256,
	Y: 256,
	M: 2002,
	S: 1000,
	T: 256,
	C: 256,
	RT: 256,
	RC: 256,
	R: 8072,
	D: 4096,
} as const;

export type Area = keyof typeof AREA_SIZES;

/** A value as a run of cells, the lowest of which holds its lowest bits. */
export type Location = {
	area: Area;
	first: number;
	cells: number;
	cellBits: 1 | 16 | 32;
};

const FIRST_LONG_COUNTER = 200;
const FIRST_INPUT_REGISTER = 3840;
const R_GAP = { first: 4168, last: 4999 };

const WIRE_NAME = /^(?:(D?W)?([XYMSTC])(\d{4})|(D?)(R[TC]\d{4}|[RD]\d{5}))/;
const LABEL = /^([XYMSTCRD])(\d+)(:32)?$/;
const CONTACT_LABEL = /^([TC])(\d+):done$/;

export const bitsIn = ({ cells, cellBits }: Location) => cells * cellBits;

function register(area: Area, first: number, double: boolean): Location {
	return double && area === 'RC' && first >= FIRST_LONG_COUNTER
		? { area, first, cells: 1, cellBits: 32 }
		: { area, first, cells: double ? 2 : 1, cellBits: 16 };
}

/** The address that `text` starts with, and how many characters name it. */
export function parseWireName(
	text: string,
): { location: Location; length: number } | null {
	const match = WIRE_NAME.exec(text);
	if (!match) return null;
	const [{ length }, group, bitArea, point, double, name] = match;
	if (name === undefined) {
		const cells = group ? group.length * 16 : 1;
		const area = bitArea as Area;
		return {
			location: { area, first: Number(point), cells, cellBits: 1 },
			length,
		};
	}
	const area = name.replace(/\d+/, '') as Area;
	const first = Number(name.slice(area.length));
	return { location: register(area, first, double === 'D'), length };
}

/** Reads a label: D5, Y3, C200, R100:32, T5 (the value) or T5:done (the contact). */
export function parseLabel(label: string): Location {
	const contact = CONTACT_LABEL.exec(label);
	const [, type = '', digits, double] = contact ?? LABEL.exec(label) ?? [];
	const first = Number(digits);
	const isPoint = contact !== null || /[XYMS]/.test(type);
	const area = (!isPoint && /[TC]/.test(type) ? `R${type}` : type) as Area;
	const isLongCounter = area === 'RC' && first >= FIRST_LONG_COUNTER;
	const location: Location = isPoint
		? { area, first, cells: 1, cellBits: 1 }
		: register(area, first, double !== undefined || isLongCounter);
	if (!exists(location)) throw new RangeError(`No such address: ${label}`);
	return location;
}

export function exists({ area, first, cells, cellBits }: Location): boolean {
	const last = first + cells - 1;
	if (!(last < AREA_SIZES[area])) return false;
	if (cellBits === 1) return cells === 1 || first % 8 === 0;
	if (area === 'R') return last < R_GAP.first || first > R_GAP.last;
	// What a 16-bit read of a 32-bit counter gives is undocumented.
	return area !== 'RC' || cellBits === 32 || last < FIRST_LONG_COUNTER;
}

/** The vendor does not say how a block or a pair steps from R3839 to R3840. */
export const spansBanks = ({ area, first, cells }: Location) =>
	area === 'R' &&
	first < FIRST_INPUT_REGISTER &&
	first + cells > FIRST_INPUT_REGISTER;

export const isContact = ({ area }: Location) => area === 'T' || area === 'C';

/** The label of each cell, as `parseLabel` reads it. */
export function cellLabels(location: Location): string[] {
	const { area, first, cells } = location;
	const suffix = isContact(location) ? ':done' : '';
	return Array.from(
		{ length: cells },
		(_, index) => `${area.slice(-1)}${first + index}${suffix}`,
	);
}
