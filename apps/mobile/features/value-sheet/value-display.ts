import {
	numberAt,
	numberIn,
	widthOf,
	type RegisterRef,
	type ValueFormat,
} from '@plc/fatek';
import { scaleSensorValue, type Sensor } from '@plc/records';
import { valueText } from '#/i18n/value-text';

/** How a raw value reads: as text, and as a height on the plot. */
export type ValueDisplay = {
	text(raw: number): string;
	number(raw: number): number;
};

/** Binary digits come in groups of four, with a line for each word. */
export function groupedText(
	raw: number,
	ref: RegisterRef,
	format: ValueFormat,
): string {
	const text = valueText(raw, ref, format);
	if (format !== 'BIN') return text;
	return text.replace(/\d{16}(?=\d)/, '$&\n').replace(/\d{4}(?=\d)/g, '$& ');
}

export function displayOf(
	ref: RegisterRef,
	format: ValueFormat,
	sensor?: Sensor,
): ValueDisplay {
	if (!sensor || widthOf(ref) === 1)
		return {
			text: (raw) => groupedText(raw, ref, format),
			number: (raw) => numberIn(ref, raw, format),
		};
	return {
		text: (raw) => `${scaleSensorValue(raw, sensor)} ${sensor.unit}`.trim(),
		number: (raw) => numberAt(ref, raw, sensor.signed) * sensor.scale,
	};
}
