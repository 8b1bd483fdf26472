import { describe, expect, it } from 'vitest';
import { VirtualClock } from './virtual-clock';

const sleep = (clock: VirtualClock, ms: number) =>
	new Promise<void>((resolve) => clock.after(ms, resolve));

describe('VirtualClock', () => {
	it('runs the timers that are due, by time and then as they were set', async () => {
		const clock = new VirtualClock();
		const fired: string[] = [];
		const set = (name: string, ms: number) =>
			clock.after(ms, () => fired.push(`${name}@${clock.now()}`));
		set('c', 20);
		set('a', 10);
		set('b', 10);
		set('later', 31);
		set('cancelled', 5)();
		await clock.advance(30);
		expect(fired).toEqual(['a@10', 'b@10', 'c@20']);
		expect([clock.now(), clock.pendingTimers]).toEqual([30, 1]);
	});

	it('lets promise chains of any length settle between timers', async () => {
		const clock = new VirtualClock();
		const woke: number[] = [];
		void (async () => {
			while (woke.length < 100) {
				for (let hop = 0; hop < 200; hop++) await Promise.resolve();
				await sleep(clock, 1);
				woke.push(clock.now());
			}
		})();
		await clock.advance(100);
		expect(woke).toEqual(Array.from({ length: 100 }, (_, n) => n + 1));
	});

	it('advances just until a promise settles, or says that it never will', async () => {
		const clock = new VirtualClock();
		void sleep(clock, 900);
		expect(await clock.until(sleep(clock, 40).then(() => 'done'))).toBe('done');
		expect(clock.now()).toBe(40);
		await expect(clock.until(sleep(clock, 200), 100)).rejects.toThrow(
			'Not settled',
		);
	});

	it("passes on a timer's exception", async () => {
		const clock = new VirtualClock();
		clock.after(1, () => {
			throw new Error('from the timer');
		});
		await expect(clock.advance(1)).rejects.toThrow('from the timer');
	});

	it('moves wall time alone when it is set', async () => {
		const clock = new VirtualClock();
		await clock.advance(5);
		clock.setWallTime(1000);
		await clock.advance(5);
		expect([clock.now(), clock.wallTime()]).toEqual([10, 1005]);
	});
});
