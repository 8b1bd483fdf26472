import { encodeFrame } from '@plc/fatek';
import type { OtherClient } from '@plc/stand-in';
import type { Random } from './random';

/** At addresses that the app never reads. */
export const OTHER_CLIENT_VALUES = {
	R100: 9999,
	R101: 8888,
	R102: 7777,
	R103: 6666,
	M100: 1,
	M101: 1,
	M102: 1,
	M103: 1,
};

/** Command code and data. Their replies have the shapes of the app's commonest. */
const REQUESTS = [
	'4801R00100',
	'4801R00100',
	'4801M0100',
	'4801M0100',
	'4802R00100R00101',
	'4802M0100M0101',
	'4601R00100',
	'4604R00100',
	'4402M0100',
	'4428M0100',
	'40',
	'4701R00100270F',
	'423M0100',
	// Refused with error A.
	'4801R04500',
];

/** An HMI that goes round one to three requests. */
export function randomHmi(random: Random): OtherClient & { frames: string[] } {
	const frames = Array.from({ length: 1 + random.below(3) }, () => {
		const text = random.pick(REQUESTS);
		return encodeFrame({
			station: random.pick([1, 1, 2]),
			code: text.slice(0, 2),
			body: text.slice(2),
		});
	});
	let turn = 0;
	return {
		frames,
		frame: () => frames[turn++ % frames.length] as string,
		everyMs: random.pick([100, 200, 200, 500, 1000]) + random.fraction(),
	};
}
