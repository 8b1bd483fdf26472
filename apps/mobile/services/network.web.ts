import type * as Phone from './network';

export const readNetwork: typeof Phone.readNetwork = async () => ({
	wifiAddress: '127.0.0.1',
	wifiMask: '255.255.255.0',
	ownAddress: '127.0.0.1',
});

export const watchNetwork: typeof Phone.watchNetwork = (listener) => {
	// As on a phone, the first value comes after the call has returned.
	const timer = setTimeout(async () => listener(await readNetwork()));
	return () => clearTimeout(timer);
};

export const discoveryPort: typeof Phone.discoveryPort = async () => {
	const response = await fetch('/stand-in-port');
	return Number(await response.text());
};
