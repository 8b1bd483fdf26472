import { AREA_SIZES, type Area, type Location } from './location';

/** Cells that are all 0 at first. Callers check that a location exists. */
export class Memory {
	private readonly areas: Partial<Record<Area, Uint32Array>> = {};

	read({ area, first, cells, cellBits }: Location): number {
		const store = this.store(area);
		let value = 0;
		for (let index = first + cells - 1; index >= first; index--)
			value = value * 2 ** cellBits + (store[index] as number);
		return value;
	}

	/** A negative value is stored as its two's complement. */
	write({ area, first, cells, cellBits }: Location, value: number): void {
		const store = this.store(area);
		for (let index = 0; index < cells; index++)
			store[first + index] = (value >>> (index * cellBits)) % 2 ** cellBits;
	}

	private store(area: Area): Uint32Array {
		return (this.areas[area] ??= new Uint32Array(AREA_SIZES[area]));
	}
}
