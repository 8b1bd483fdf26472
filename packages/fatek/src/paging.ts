import {
	ADDRESS_MAP,
	lastAddressOf,
	makeRef,
	type RegisterRef,
	type Span,
} from './address';

/**
 * The first address of the next or the previous `count` values, or null at the
 * end of the map. A page never leaves its bank, and 32-bit values keep their pairs.
 */
export function pageFrom(
	first: RegisterRef,
	count: number,
	direction: 1 | -1,
): RegisterRef | null {
	const { type, address, is32 } = first;
	const step = lastAddressOf(first) - address + 1;
	const length = count * step;
	const startsIn = ([low, high]: Span): Span => {
		const last = high + 1 - length;
		return [
			low + (Math.abs(address - low) % step),
			last - (Math.abs(address - last) % step),
		];
	};
	const banks = ADDRESS_MAP[type].map(startsIn);
	const bank =
		direction > 0
			? banks.find(([, last]) => last > address)
			: banks.filter(([low]) => low < address).at(-1);
	if (!bank) return null;
	const wanted = address + direction * length;
	return makeRef(type, Math.min(Math.max(wanted, bank[0]), bank[1]), is32);
}
