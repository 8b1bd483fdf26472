// Follows the phone's own address on the networks that its PLCs are on. netinfo
// misses a USB Ethernet adapter and a VPN, so each new socket is asked as well.

/** For each host, the address that the last socket to it came from. */
const ownAddresses = new Map<string, string>();
const listeners = new Set<() => void>();

function reportChange() {
	// Otherwise the next socket would report the same change again.
	ownAddresses.clear();
	for (const listener of listeners) listener();
}

/** Calls `listener` when the address changes, after which a PLC's address may mean another PLC. */
export function watchOwnAddress(listener: () => void): () => void {
	listeners.add(listener);
	return () => void listeners.delete(listener);
}

export function noteSocketAddress(host: string, ownAddress: string): void {
	const previous = ownAddresses.get(host);
	if (previous && previous !== ownAddress) reportChange();
	ownAddresses.set(host, ownAddress);
}

/** Wi-Fi or Ethernet no longer has `previous`. That is no change for PLCs that are all reached another way. */
export function noteInterfaceChange(previous: string | null): void {
	const inUse = [...ownAddresses.values()];
	if (inUse.length === 0 || (previous && inUse.includes(previous)))
		reportChange();
}
