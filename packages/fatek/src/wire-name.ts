import {
	hasWidthChoice,
	isBitType,
	widthOf,
	type RegisterRef,
	type RegisterType,
	type Width,
} from './address';

/** What a frame can name. Points at a width of 16 or 32 are a group. */
export type WireItem = { type: RegisterType; address: number; width: Width };

export const itemOf = (ref: RegisterRef): WireItem => ({
	type: ref.type,
	address: ref.address,
	width: widthOf(ref),
});

/** Y0003, WM0016, DWM0016, D00005, DR00012, RT0005, DRC0200. */
export function wireName({ type, address, width }: WireItem): string {
	const isDataRegister = hasWidthChoice(type);
	const wordPrefix = isBitType(type) ? 'W' : 'R';
	return (
		(width === 32 ? 'D' : '') +
		(isDataRegister || width === 1 ? '' : wordPrefix) +
		type +
		String(address).padStart(isDataRegister ? 5 : 4, '0')
	);
}
