import {
	decodeFrame,
	ETX,
	meaningOf,
	readReply,
	readStatus,
	STX,
	type Frame,
} from '@plc/fatek';
import type { TrafficFrame } from '@plc/link';
import { format } from 'date-fns/format';
import { failureTitle } from './failure-text';
import { t } from './index';
import { statusText } from './value-text';

const printable = (text: string) =>
	text
		.replaceAll(STX, '<STX>')
		.replaceAll(ETX, '<ETX>')
		.replace(/[^ -~]/g, (byte) => `<${byte.charCodeAt(0).toString(16)}>`);

function requestText(request: Frame): string {
	const { kind, ...details } = meaningOf(request);
	return t(`traffic.request.${kind}`, details);
}

/** Values stay in hex, because a reply that fits has not yet been proved to be the app's own. */
function replyText(text: string, reply: Frame, request?: string): string {
	const digit = reply.body.charAt(0).toUpperCase();
	if (reply.body.length === 1 && digit !== '0')
		return failureTitle({ code: 'plcError', digit });
	const status = readReply(text, reply.station, readStatus);
	if (status.ok)
		return t('traffic.status', { status: statusText(status.value) });
	const asked = decodeFrame(request ?? '');
	return asked.ok
		? t('traffic.reply', { request: requestText(asked.value) })
		: t('traffic.replyToCode', { code: reply.code });
}

/** Words one frame for someone who is working with `ownStation`. */
export function describeFrame(
	{ at, direction, text, request }: TrafficFrame,
	ownStation: number,
) {
	const isSent = direction === 'sent';
	const shown = {
		origin: `${format(at, 'HH:mm:ss.SSS')} ${t(`traffic.${direction}`)}`,
		bytes: printable(text),
	};
	// Noise may come ahead of a good frame.
	const last = text.slice(Math.max(0, text.lastIndexOf(STX)));
	const decoded = decodeFrame(last);
	if (!decoded.ok) {
		const meaning = failureTitle({ code: 'damaged', damage: decoded.error });
		return { ...shown, meaning, marks: [], isDamaged: true };
	}
	const frame = decoded.value;
	return {
		...shown,
		origin: t('traffic.origin', { when: shown.origin, station: frame.station }),
		meaning: isSent ? requestText(frame) : replyText(last, frame, request),
		marks: [
			...(frame.station === ownStation ? [] : [t('traffic.otherStation')]),
			...(isSent || request ? [] : [t('traffic.otherClient')]),
		],
		isDamaged: false,
	};
}

/** A frame's line in the shared text. */
export function frameLine(frame: TrafficFrame, ownStation: number): string {
	const { origin, marks, meaning, bytes } = describeFrame(frame, ownStation);
	return [origin, ...marks, meaning, bytes].join(' · ');
}
