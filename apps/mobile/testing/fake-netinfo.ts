import { DeviceEventEmitter, Platform } from 'react-native';
import { isInSubnet } from '#/services/subnet';

export type PhoneNetwork = {
	/** Where traffic goes unless it asks otherwise. Wi-Fi without internet loses to `cellular`. */
	defaultType: 'wifi' | 'cellular' | 'ethernet' | 'vpn' | 'none';
	wifiAddress?: string;
	wifiMask?: string;
	ethernetAddress?: string;
};

const MOBILE_ADDRESS = '100.64.0.9';
const MASK = '255.255.255.0';

/** In loopback's range, so that a scan of its subnet finds a stand-in. */
const AT_START: PhoneNetwork = {
	defaultType: 'wifi',
	wifiAddress: '127.0.0.1',
};

let network = AT_START;

/** As in ConnectivityReceiver.java. */
function androidState(type: string) {
	const { defaultType, wifiAddress, wifiMask = MASK } = network;
	const details: Partial<Record<string, object>> = {
		wifi: wifiAddress ? { ipAddress: wifiAddress, subnet: wifiMask } : {},
		// The first address of any interface at all.
		ethernet: {
			ipAddress: network.ethernetAddress ?? wifiAddress ?? MOBILE_ADDRESS,
			subnet: MASK,
		},
	};
	const isConnected = defaultType !== 'none';
	return {
		type,
		isConnected,
		isInternetReachable: isConnected && type === defaultType,
		details: details[type] ?? {},
	};
}

/** As in RNCNetInfo.mm, which leaves reachability to JavaScript. */
function iosState(type: string) {
	const { defaultType, wifiAddress, wifiMask = MASK } = network;
	const address = type === 'ethernet' ? network.ethernetAddress : wifiAddress;
	return {
		type,
		isConnected: type === defaultType && type !== 'none',
		details: ['wifi', 'ethernet'].includes(type)
			? {
					ipAddress: address ?? '0.0.0.0',
					subnet: address ? wifiMask : '0.0.0.0',
				}
			: {},
	};
}

const stateOf = (type: string = network.defaultType) =>
	Platform.OS === 'ios' ? iosState(type) : androidState(type);

export const nativeNetInfo = {
	getCurrentState: async (type?: string) => stateOf(type),
	configure: jest.fn(),
	addListener: jest.fn(),
	removeListeners: jest.fn(),
};

/** The address that the phone has on the network whose prefix holds `host`. A cable comes first. */
export function ownAddressNear(host: string): string | undefined {
	const { ethernetAddress, wifiAddress, wifiMask = MASK } = network;
	if (ethernetAddress && isInSubnet(host, ethernetAddress, MASK))
		return ethernetAddress;
	if (wifiAddress && isInSubnet(host, wifiAddress, wifiMask))
		return wifiAddress;
}

export const hasWifi = () => network.wifiAddress !== undefined;

/** Like the platforms, it announces only a change of the default network. */
export function setPhoneNetwork(next: PhoneNetwork): void {
	const isAnnounced = next.defaultType !== network.defaultType;
	network = next;
	if (isAnnounced)
		DeviceEventEmitter.emit('netInfo.networkStatusDidChange', stateOf());
}

export const resetPhoneNetwork = () => setPhoneNetwork(AT_START);
