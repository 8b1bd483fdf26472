import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
	decodeFrame,
	encodeFrame,
	ETX,
	FrameSplitter,
	lineTimeMs,
	MAX_FRAME_LENGTH,
	STX,
} from './frame';

const frames = fc.record({
	station: fc.integer({ min: 0, max: 254 }),
	code: fc.constantFrom('40', '46', '4E', '53'),
	body: fc.string({ maxLength: 501, size: 'max' }),
});

const noise = fc.string({
	unit: fc.oneof(
		{ arbitrary: fc.constantFrom(STX, ETX), weight: 1 },
		{ arbitrary: fc.constantFrom(...'04A\0\xff', 'F'.repeat(200)), weight: 9 },
	),
	maxLength: 30,
});

function cut(text: string, places: number[]): string[] {
	const cuts = places.map((at) => at % text.length).sort((a, b) => a - b);
	return [0, ...cuts].map((from, index) => text.slice(from, cuts[index]));
}

describe('a frame', () => {
	it('has its station in hex and a zero-padded LRC', () => {
		expect(encodeFrame({ station: 16, code: '40', body: '' })).toBe(
			`${STX}1040C7${ETX}`,
		);
		expect(encodeFrame({ station: 1, code: '49', body: '0' })).toBe(
			`${STX}0149000${ETX}`,
		);
	});

	it('decodes to what was encoded', () => {
		fc.assert(
			fc.property(frames, (value) => {
				expect(decodeFrame(encodeFrame(value))).toEqual({ ok: true, value });
			}),
		);
	});

	it('is accepted in lower case', () => {
		expect(decodeFrame(`${STX}0a4e2c${ETX}`)).toEqual({
			ok: true,
			value: { station: 10, code: '4E', body: '' },
		});
	});

	it.each([
		['no STX', `0140C7${ETX}`, 'framing'],
		['no ETX', `${STX}0140C7`, 'framing'],
		['bytes ahead', `x${STX}0140C7${ETX}`, 'framing'],
		['bytes behind', `${STX}0140C7${ETX}\n`, 'framing'],
		['no command', `${STX}0163${ETX}`, 'framing'],
		['a wrong LRC', `${STX}0140C8${ETX}`, 'checksum'],
		[
			'too much data',
			encodeFrame({ station: 1, code: '46', body: '0'.repeat(502) }),
			'framing',
		],
	])('is damaged with %s', (_, text, error) => {
		expect(decodeFrame(text)).toEqual({ ok: false, error });
	});

	it('is damaged by any one wrong byte ahead of its LRC', () => {
		const shifts = fc.integer({ min: 1, max: 255 });
		fc.assert(
			fc.property(frames, fc.nat(), shifts, (frame, place, shift) => {
				const bytes = [...encodeFrame(frame)].map((c) => c.charCodeAt(0));
				const at = place % (bytes.length - 3);
				bytes[at] = ((bytes[at] as number) + shift) % 256;
				expect(decodeFrame(String.fromCharCode(...bytes)).ok).toBe(false);
			}),
		);
	});

	it('takes 10 bits a byte on the line', () => {
		expect(lineTimeMs(96, 9600)).toBe(100);
	});
});

describe('FrameSplitter', () => {
	it('gives the same frames wherever the stream is cut', () => {
		const streams = fc.array(frames.map(encodeFrame), { minLength: 1 });
		fc.assert(
			fc.property(streams, fc.array(fc.nat()), (sent, places) => {
				const splitter = new FrameSplitter();
				const chunks = cut(sent.join(''), places);
				expect(chunks.flatMap((chunk) => splitter.push(chunk))).toEqual(sent);
				expect(splitter.unfinished).toBe('');
			}),
		);
	});

	it('waits for the ETX through 508 bytes, and no longer', () => {
		const splitter = new FrameSplitter();
		const head = STX.padEnd(508, '0');
		expect(splitter.push(head)).toEqual([]);
		expect(splitter.unfinished).toBe(head);
		expect(splitter.push('0')).toEqual([`${head}0`]);
		expect(splitter.unfinished).toBe('');
	});

	it('keeps the start of a frame that follows a long run of noise', () => {
		const splitter = new FrameSplitter();
		const junk = 'x'.repeat(600);
		expect(splitter.push(`${junk}${STX}01`)).toEqual([junk]);
		expect(splitter.push(`40C7${ETX}`)).toEqual([`${STX}0140C7${ETX}`]);
	});

	it('loses no byte of noise, and holds back less than a frame', () => {
		fc.assert(
			fc.property(fc.array(noise), (chunks) => {
				const splitter = new FrameSplitter();
				let taken = '';
				let given = '';
				for (const chunk of chunks) {
					const pieces = splitter.push(chunk);
					pieces.forEach(decodeFrame);
					taken += chunk;
					given += pieces.join('');
					expect(taken.startsWith(given)).toBe(true);
					expect(taken.length - given.length).toBeLessThan(MAX_FRAME_LENGTH);
				}
			}),
			{ numRuns: 500 },
		);
	});
});
