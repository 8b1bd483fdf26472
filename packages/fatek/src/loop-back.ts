import { decodeFrame, encodeFrame } from './frame';

export const loopBackFrame = (station: number, text: string) =>
	encodeFrame({ station, code: '4E', body: text });

/**
 * Whether `reply` is the echo of `text`, or the PLC's refusal to echo it.
 * Start `text` with 0, so that no echo looks like a refusal.
 */
export function answersLoopBack(
	reply: string,
	station: number,
	text: string,
): boolean {
	const frame = decodeFrame(reply);
	if (!frame.ok || frame.value.station !== station || frame.value.code !== '4E')
		return false;
	const body = frame.value.body.toUpperCase();
	return body === text.toUpperCase() || /^[1-9A-F]$/.test(body);
}
