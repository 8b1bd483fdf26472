import { fail, succeed, type Result } from './result';

export type NumberProblem =
	| { code: 'required' }
	| { code: 'notWhole' }
	| { code: 'notNumber' }
	| { code: 'separator' }
	| { code: 'ambiguousComma' }
	| { code: 'range'; min: number; max: number };

const FULL_WIDTH_SHIFT = 0xfee0;

/**
 * Folds full-width characters and typographic minus signs into ASCII.
 * Unicode's own folding goes too far: it would read 10² as 102.
 */
export const tidyTyped = (text: string) =>
	text
		.replace(/[\uff01-\uff5e]/g, (wide) =>
			String.fromCharCode(wide.charCodeAt(0) - FULL_WIDTH_SHIFT),
		)
		.replace(/\s/g, ' ')
		.replace(/[\u2212\u2010-\u2013]/g, '-')
		.trim();

export function parseInteger(
	text: string,
	min: number,
	max: number,
): Result<number, NumberProblem> {
	const typed = tidyTyped(text);
	if (typed === '') return fail({ code: 'required' });
	if (!/^[+-]?\d+$/.test(typed)) {
		const hasSeparator = /^[+-]?[\d.,' ]+$/.test(typed);
		return fail({ code: hasSeparator ? 'separator' : 'notWhole' });
	}
	// Adding 0 turns "-0" into 0.
	const value = Number(typed) + 0;
	return value < min || value > max
		? fail({ code: 'range', min, max })
		: succeed(value);
}

export function parseDecimal(text: string): Result<number, NumberProblem> {
	const typed = tidyTyped(text);
	if (typed === '') return fail({ code: 'required' });
	// 1,000 is one in Berlin and a thousand in London.
	if (/^[+-]?[1-9]\d{0,2},\d{3}$/.test(typed))
		return fail({ code: 'ambiguousComma' });
	const value = Number(typed.replace(',', '.'));
	const wellFormed = /^[+-]?(\d+([.,]\d*)?|[.,]\d+)(e[+-]?\d+)?$/i.test(typed);
	return wellFormed && Number.isFinite(value)
		? succeed(value)
		: fail({ code: 'notNumber' });
}
