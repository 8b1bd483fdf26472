import { widthOf, type RegisterRef } from './address';
import { fail, succeed, type Result } from './result';
import {
	parseDecimal,
	parseInteger,
	tidyTyped,
	type NumberProblem,
} from './typed-number';

export const VALUE_FORMATS = ['BIN', 'HEX', 'DEC', 'SDEC', 'FLOAT'] as const;
export type ValueFormat = (typeof VALUE_FORMATS)[number];

export type WordWidth = 16 | 32;

export type ValueProblem =
	| NumberProblem
	| { code: 'notBinary'; digits: number }
	| { code: 'notHex'; max: string }
	| { code: 'floatRange' }
	| { code: 'floatWidth' };

// A "raw" value is the register's bits as an unsigned number.

export const toSigned = (raw: number, width: WordWidth) =>
	raw >= 2 ** (width - 1) ? raw - 2 ** width : raw;

/** The number that an address holds. A bit has no sign. */
export function numberAt(ref: RegisterRef, raw: number, signed: boolean) {
	const width = widthOf(ref);
	return signed && width !== 1 ? toSigned(raw, width) : raw;
}

export const toRaw = (value: number, width: WordWidth) =>
	value < 0 ? value + 2 ** width : value;

export function valueRange(width: WordWidth, signed: boolean) {
	const min = signed ? -(2 ** (width - 1)) : 0;
	return { min, max: min + 2 ** width - 1 };
}

export const toHex = (value: number, digits: number) =>
	value.toString(16).toUpperCase().padStart(digits, '0');

const floatBits = new DataView(new ArrayBuffer(4));

function toFloat(raw: number): number {
	floatBits.setUint32(0, raw);
	return floatBits.getFloat32(0);
}

/** The number that an address holds, as this format reads it. */
export const numberIn = (ref: RegisterRef, raw: number, format: ValueFormat) =>
	format === 'FLOAT' && ref.is32
		? toFloat(raw)
		: numberAt(ref, raw, format === 'SDEC');

/** The fewest digits that name the same single-precision number. */
function formatFloat(raw: number): string {
	const value = toFloat(raw);
	if (Object.is(value, -0)) return '-0';
	for (let digits = 1; digits < 9; digits++) {
		const short = Number(value.toPrecision(digits));
		if (Math.fround(short) === value) return String(short);
	}
	return String(Number(value.toPrecision(9)));
}

/** A 16-bit value has no FLOAT form, so it shows as DEC. */
export const formatFor = (
	width: WordWidth,
	format: ValueFormat,
): ValueFormat => (format === 'FLOAT' && width === 16 ? 'DEC' : format);

export const formatsFor = (width: WordWidth) =>
	VALUE_FORMATS.filter((format) => formatFor(width, format) === format);

export const bitOf = (raw: number, bit: number) => (raw >>> bit) & 1;

export const flipBit = (raw: number, bit: number) => (raw ^ (1 << bit)) >>> 0;

export function formatValue(
	raw: number,
	width: WordWidth,
	format: ValueFormat,
): string {
	switch (formatFor(width, format)) {
		case 'BIN':
			return raw.toString(2).padStart(width, '0');
		case 'HEX':
			return toHex(raw, width / 4);
		case 'DEC':
			return String(raw);
		case 'SDEC':
			return String(toSigned(raw, width));
		case 'FLOAT':
			return formatFloat(raw);
	}
}

function parseFloat32(text: string): Result<number, ValueProblem> {
	const parsed = parseDecimal(text);
	if (!parsed.ok) return parsed;
	const stored = Math.fround(parsed.value);
	const vanishes = stored === 0 && /^[^e]*[1-9]/i.test(tidyTyped(text));
	if (vanishes || !Number.isFinite(stored)) return fail({ code: 'floatRange' });
	floatBits.setFloat32(0, stored);
	return succeed(floatBits.getUint32(0));
}

/** Gives the raw value, or says why the text is not one. Never clamps. */
export function parseValue(
	text: string,
	width: WordWidth,
	format: ValueFormat,
): Result<number, ValueProblem> {
	const ungrouped = tidyTyped(text).replace(/[\s_]/g, '');
	if (ungrouped === '') return fail({ code: 'required' });
	switch (format) {
		case 'BIN': {
			const digits = ungrouped.replace(/^0b/i, '');
			return /^[01]+$/.test(digits) && digits.length <= width
				? succeed(parseInt(digits, 2))
				: fail({ code: 'notBinary', digits: width });
		}
		case 'HEX': {
			const digits = ungrouped.replace(/^0x/i, '');
			const raw = parseInt(digits, 16);
			return /^[\da-f]+$/i.test(digits) && raw < 2 ** width
				? succeed(raw)
				: fail({ code: 'notHex', max: 'F'.repeat(width / 4) });
		}
		case 'FLOAT':
			return width === 32 ? parseFloat32(text) : fail({ code: 'floatWidth' });
		case 'DEC':
		case 'SDEC': {
			const { min, max } = valueRange(width, format === 'SDEC');
			const parsed = parseInteger(text, min, max);
			return parsed.ok ? succeed(toRaw(parsed.value, width)) : parsed;
		}
	}
}
