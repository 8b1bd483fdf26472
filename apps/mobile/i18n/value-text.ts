import {
	faultsOf,
	formatFor,
	formatValue,
	refLabel,
	widthOf,
	type PlcStatus,
	type RegisterRef,
	type StationAddress,
	type ValueFormat,
} from '@plc/fatek';
import type { Reading } from '@plc/link';
import { failureTitle } from './failure-text';
import { t } from './index';
import { withCommas, withDots } from './join';

export function valueText(
	raw: number,
	ref: RegisterRef,
	format: ValueFormat,
): string {
	const width = widthOf(ref);
	if (width === 1) return t(raw ? 'value.on' : 'value.off');
	return formatValue(raw, width, format);
}

/** The value as the user wrote it, or signed, where the row's format would hide that: −75 beside 65461. */
export function otherReading(
	raw: number,
	ref: RegisterRef,
	format: ValueFormat,
	writtenAs: ValueFormat | undefined,
): { format: ValueFormat; text: string } | null {
	const shown = formatFor(ref.is32 ? 32 : 16, format);
	if (writtenAs === 'FLOAT' && shown !== 'FLOAT')
		return { format: 'FLOAT', text: valueText(raw, ref, 'FLOAT') };
	if (shown === 'SDEC' || (shown !== 'DEC' && writtenAs !== 'SDEC'))
		return null;
	const text = valueText(raw, ref, 'SDEC');
	return text.startsWith('-') ? { format: 'SDEC', text } : null;
}

type ValueContext = {
	/** The user's name for the address. */
	label?: string;
	/** Such as Forced or Done. */
	marks?: (string | false | null | undefined)[];
	/** Why there is no PLC to read from. */
	missing?: string | false;
};

/** How any row, tile or lamp words a reading. Its accessible name always ends in "ADDRESS, VALUE". */
export function describeValue(
	ref: RegisterRef,
	reading: Reading<number> | undefined,
	show: (raw: number) => string,
	{ label, marks = [], missing }: ValueContext = {},
) {
	const error =
		missing || (reading?.state === 'failed' && failureTitle(reading.failure));
	const known = reading && reading.state !== 'failed' && show(reading.value);
	const value = error ? t('value.none') : known;
	const isStale = reading?.state === 'stale';
	const name = withCommas(
		error,
		isStale && t('value.stale'),
		...marks,
		label,
		refLabel(ref),
		value || t('value.unread'),
	);
	return { name, text: value || t('value.waiting'), error, isStale };
}

export const runStateText = (running: boolean) =>
	t(running ? 'value.run' : 'value.stop');

/** Each fault by name, or '' if there is none. */
export const faultsText = (status: PlcStatus) =>
	faultsOf(status)
		.map((fault) => t(`fault.${fault}`))
		.join(' · ');

/** RUN or STOP, then each fault. */
export const statusText = (status: PlcStatus) =>
	withDots(runStateText(status.running), faultsText(status));

export const withWidth = (text: string, ref: RegisterRef) =>
	ref.is32 ? t('change.wide', { text }) : text;

export const refText = (ref: RegisterRef) => withWidth(refLabel(ref), ref);

export const addressText = ({ host, port, station }: StationAddress) =>
	t('link.address', { host, port, station });

/** Rounded down to the unit that `ageText` shows, so that it changes only when the text does. */
export function roundAge(ms: number): number {
	const seconds = Math.floor(ms / 1000);
	if (seconds < 2) return 0;
	const unit = [3600, 60].find((size) => seconds >= size) ?? 1;
	return seconds - (seconds % unit);
}

export function ageText(seconds: number): string {
	if (seconds === 0) return t('value.now');
	if (seconds < 60) return t('value.seconds', { n: seconds });
	return seconds < 3600
		? t('value.minutes', { n: seconds / 60 })
		: t('value.hours', { n: seconds / 3600 });
}
