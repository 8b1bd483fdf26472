import {
	flipBit,
	formatFor,
	formatValue,
	parseValue,
	type ValueFormat,
	type WordWidth,
} from '@plc/fatek';
import { useState } from 'react';
import { t } from '#/i18n';
import { problemText } from '#/i18n/problem-text';

/** The new value as it is being typed. Switching format converts it. */
export function useTypedValue(width: WordWidth, firstFormat: ValueFormat) {
	const [text, setText] = useState('');
	const [format, setFormat] = useState(formatFor(width, firstFormat));
	const [isTried, setIsTried] = useState(false);
	const parsed = parseValue(text, width, format);
	const raw = parsed.ok ? parsed.value : null;
	const hint =
		format === 'DEC' && /^\s*[-−]/.test(text)
			? ` ${t('valueSheet.useSigned')}`
			: '';

	/** Bits that are no number as a FLOAT go into HEX, so that they are not lost. */
	function fill(value: number, wanted: ValueFormat) {
		const fits = parseValue(
			formatValue(value, width, wanted),
			width,
			wanted,
		).ok;
		const next = fits ? wanted : 'HEX';
		setText(formatValue(value, width, next));
		setFormat(next);
	}

	return {
		text,
		setText,
		format,
		/** Null while the text is not a value. */
		raw,
		error:
			!parsed.ok && (isTried || /\w/.test(text))
				? problemText(parsed.error) + hint
				: undefined,
		switchTo: (next: ValueFormat) =>
			raw === null ? setFormat(next) : fill(raw, next),
		/** Starts from `current` when no value has been typed. */
		flip: (bit: number, current: number) =>
			fill(flipBit(raw ?? current, bit), format),
		clear() {
			setText('');
			setIsTried(false);
		},
		/** The raw value, or null with the reason now on show. */
		take(): number | null {
			setIsTried(true);
			return raw;
		},
	};
}
