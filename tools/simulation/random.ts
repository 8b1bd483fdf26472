/** Seeded random numbers (mulberry32). */
export class Random {
	constructor(private state: number) {}

	readonly fraction = (): number => {
		this.state = (this.state + 0x6d2b79f5) | 0;
		let mix = Math.imul(this.state ^ (this.state >>> 15), this.state | 1);
		mix ^= mix + Math.imul(mix ^ (mix >>> 7), mix | 61);
		return ((mix ^ (mix >>> 14)) >>> 0) / 2 ** 32;
	};

	below(limit: number): number {
		return Math.floor(this.fraction() * limit);
	}

	chance(probability: number): boolean {
		return this.fraction() < probability;
	}

	pick<T>(choices: readonly T[]): T {
		return choices[this.below(choices.length)] as T;
	}
}
