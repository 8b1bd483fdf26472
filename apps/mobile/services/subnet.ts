function toBits(address: string): number | null {
	if (!/^\d{1,3}(\.\d{1,3}){3}$/.test(address)) return null;
	return address.split('.').reduce((bits, part) => (bits << 8) | +part, 0);
}

/** False for a host name, whose address is not known yet. */
export function isInSubnet(host: string, member: string, mask: string) {
	const [hostBits, memberBits, maskBits] = [
		toBits(host),
		toBits(member),
		toBits(mask),
	];
	if (hostBits === null || memberBits === null || maskBits === null)
		return false;
	return ((hostBits ^ memberBits) & maskBits) === 0;
}

/** 24 for 255.255.255.0. */
export const prefixLength = (mask: string) => Math.clz32(~(toBits(mask) ?? -1));
