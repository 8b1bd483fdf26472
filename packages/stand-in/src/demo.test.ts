import { encodeFrame } from '@plc/fatek';
import { describe, expect, it } from 'vitest';
import { createDemoPlc } from './demo';
import { VirtualClock } from './testing';

function setUp() {
	const clock = new VirtualClock();
	const plc = createDemoPlc(clock);
	/** From the command code and data to the reply's data. */
	const ask = (text: string) =>
		plc
			.answer(
				encodeFrame({
					station: 1,
					code: text.slice(0, 2),
					body: text.slice(2),
				}),
			)
			?.slice(6, -3) ?? '';
	async function sample(request: string, times: number, everyMs: number) {
		const replies: string[] = [];
		while (replies.length < times) {
			replies.push(ask(request));
			await clock.advance(everyMs);
		}
		return replies;
	}
	const snapshot = () =>
		['4610R00000', '4610D00000', '4601DR00100', '4410X0000', '4404S0020'].map(
			ask,
		);
	return { clock, plc, ask, sample, snapshot };
}

const changesIn = (samples: string[]) =>
	samples.filter((sample, index) => sample !== samples[index - 1]);

describe('the demo machine', () => {
	it.each([
		['R0 to R15', '4610R00000', 16],
		['D10 to D15', '4606D00010', 6],
	])('moves every word of %s within a minute', async (_, request, words) => {
		const replies = await setUp().sample(request, 60, 900);
		const moves = Array.from({ length: words }, (_, word) =>
			replies.some(
				(reply) =>
					!reply.startsWith(
						`${replies[0]?.slice(4 * word, 4 * word + 4)}`,
						4 * word,
					),
			),
		);
		expect(moves).toEqual(Array(words).fill(true));
	});

	it('takes one step at a time, and each timer is done after its step', async () => {
		const request = '4807S0020S0021S0022S0023T0000T0001T0002';
		expect(changesIn(await setUp().sample(request, 65, 100))).toEqual([
			'1000000',
			'0100100',
			'0010110',
			'0001111',
			'1000000',
		]);
	});

	it('pulses an input for 200 ms in each cycle', async () => {
		const samples = await setUp().sample('4401X0002', 120, 50);
		expect(samples.join('')).toMatch(/^0+1{4}0+$/);
	});

	it('is in the same state however often it is asked', async () => {
		const [busy, quiet] = [setUp(), setUp()];
		await busy.sample('40', 200, 100);
		await quiet.clock.advance(20_000);
		expect(busy.snapshot()).toEqual(quiet.snapshot());
	});

	it('stands still in STOP, and goes on from there', async () => {
		const { clock, ask, snapshot } = setUp();
		await clock.advance(2000);
		const before = snapshot();
		ask('410');
		await clock.advance(7000);
		expect(snapshot()).toEqual(before);
		await clock.advance(7000);
		ask('411');
		expect(snapshot()).toEqual(before);
		await clock.advance(1000);
		expect(snapshot()).not.toEqual(before);
	});

	it('has one forced output, which stays on', async () => {
		const { ask, sample } = setUp();
		expect(ask('4310Y0000')).toBe('0000000000001000');
		expect(changesIn(await sample('4401Y0012', 20, 500))).toEqual(['1']);
	});

	it('keeps what is written to D0–D9, Y0–Y7 and M0–M199', async () => {
		const { clock, plc, ask } = setUp();
		expect(plc.get('D0')).toBe(10);
		const blocks = [
			{ write: '47', read: '46', block: '0AD00000', data: '1234'.repeat(10) },
			{ write: '45', read: '44', block: '08Y0000', data: '1'.repeat(8) },
			{ write: '45', read: '44', block: 'C8M0000', data: '1'.repeat(200) },
		];
		for (const { write, read, block, data } of blocks) {
			ask(write + block + data);
			await clock.advance(3000);
			expect(ask(read + block)).toBe(data);
		}
	});
});
