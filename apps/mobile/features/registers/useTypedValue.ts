import {
	formatFor,
	formatValue,
	parseValue,
	type ValueFormat,
	type WordWidth,
} from '@plc/fatek';
import { useState } from 'react';
import { t } from '#/i18n';
import { problemText } from '#/i18n/problem-text';

/** A value being typed in one notation. Switching notation converts it. */
export function useTypedValue(width: WordWidth, firstFormat: ValueFormat) {
	const [text, setText] = useState('');
	const [format, setFormat] = useState(formatFor(width, firstFormat));
	const [isTried, setIsTried] = useState(false);
	const parsed = parseValue(text, width, format);
	const hint =
		format === 'DEC' && /^\s*[-−]/.test(text) ? ` ${t('write.useSigned')}` : '';
	return {
		text,
		setText,
		format,
		error:
			!parsed.ok && (isTried || /\w/.test(text))
				? problemText(parsed.error) + hint
				: undefined,
		switchTo(next: ValueFormat) {
			if (parsed.ok) setText(formatValue(parsed.value, width, next));
			setFormat(next);
		},
		/** The raw value, or null with the reason now on show. */
		take(): number | null {
			setIsTried(true);
			return parsed.ok ? parsed.value : null;
		},
	};
}
