import { hasWidthChoice, isBitType, type RegisterRef } from './address';

/** How a frame names the address: Y0003, D00005, DR00012, RT0005, DRC0200. */
export function wireName({ type, address, is32 }: RegisterRef): string {
	const isDataRegister = hasWidthChoice(type);
	const area = isDataRegister || isBitType(type) ? type : `R${type}`;
	return (
		(is32 ? 'D' : '') +
		area +
		String(address).padStart(isDataRegister ? 5 : 4, '0')
	);
}
