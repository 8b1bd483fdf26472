import NetInfo from '@react-native-community/netinfo';
import { Platform } from 'react-native';
import { noteInterfaceChange } from './own-address';
import { isInSubnet } from './subnet';

export type LocalNetwork = {
	wifiAddress: string | null;
	wifiMask: string | null;
	/** The phone's address on Wi-Fi, else on Ethernet if that is its default network. */
	ownAddress: string | null;
};

const FATEK_PORT = 500;
const USUAL_MASK = '255.255.255.0';
/** Android announces only its default network, and Wi-Fi without internet is not that. */
const RECHECK_MS = 2000;

// Must come before any other call, or iOS asks an internet host every minute.
// Android's own verdict differs by interface, so each read would look like a change.
NetInfo.configure({
	reachabilityShouldRun: () => false,
	useNativeReachability: false,
});

/** Only the address tells: `isConnected` is about the default network. */
async function readInterface(name: 'wifi' | 'ethernet') {
	const state = await NetInfo.fetch(name);
	if (state.type !== 'wifi' && state.type !== 'ethernet') return null;
	const { ipAddress, subnet } = state.details;
	if (!ipAddress || ipAddress === '0.0.0.0') return null;
	return { address: ipAddress, mask: subnet ?? USUAL_MASK };
}

export async function readNetwork(): Promise<LocalNetwork> {
	const wifi = await readInterface('wifi');
	if (wifi)
		return {
			wifiAddress: wifi.address,
			wifiMask: wifi.mask,
			ownAddress: wifi.address,
		};
	// Asked for Ethernet where there is none, Android gives the mobile address.
	const { type } = await NetInfo.fetch();
	const wired = type === 'ethernet' ? await readInterface('ethernet') : null;
	return {
		wifiAddress: null,
		wifiMask: null,
		ownAddress: wired?.address ?? null,
	};
}

/** Calls `listener` with the first value, and then on real changes only. */
export function watchNetwork(
	listener: (network: LocalNetwork) => void,
): () => void {
	let known: LocalNetwork | undefined;
	let latestRead = 0;

	async function check() {
		const thisRead = ++latestRead;
		const network = await readNetwork();
		const isSame =
			network.wifiAddress === known?.wifiAddress &&
			network.ownAddress === known.ownAddress;
		if (thisRead !== latestRead || isSame) return;
		if (known && known.ownAddress !== network.ownAddress)
			noteInterfaceChange(known.ownAddress);
		known = network;
		listener(network);
	}

	const unsubscribe = NetInfo.addEventListener(check);
	const timer = setInterval(check, RECHECK_MS);
	return () => {
		latestRead++;
		unsubscribe();
		clearInterval(timer);
	};
}

export const discoveryPort = async (): Promise<number> => FATEK_PORT;

/**
 * Android sends over mobile data when Wi-Fi has no internet, unless a socket
 * asks for Wi-Fi. Asking every time would cut off a PLC behind a VPN.
 * The patched library overrides the answer if some network's prefix holds the host.
 */
export async function mustAskForWifi(host: string): Promise<boolean> {
	const isLoopback =
		host === 'localhost' || isInSubnet(host, '127.0.0.0', '255.0.0.0');
	if (Platform.OS !== 'android' || isLoopback) return false;
	const wifi = await readInterface('wifi');
	if (!wifi) return false;
	if (isInSubnet(host, wifi.address, wifi.mask)) return true;
	const { type } = await NetInfo.fetch();
	return type === 'cellular' || type === 'none';
}
