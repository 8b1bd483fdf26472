import { setPhoneNetwork } from '#/testing/fake-netinfo';
import { discoveryPort, readNetwork, watchNetwork } from './network';

const WIFI = '192.0.2.20';
const on = (address: string | null) => ({
	wifiAddress: address,
	wifiMask: address && '255.255.255.0',
	ownAddress: address,
});
const request = jest.fn(() => new Promise<Response>(() => undefined));

beforeEach(() => {
	jest.useFakeTimers();
	globalThis.fetch = request;
});
afterEach(() => jest.useRealTimers());

it('makes no internet request, whatever the network does', async () => {
	const stop = watchNetwork(() => undefined);
	for (const defaultType of ['wifi', 'cellular', 'none', 'wifi'] as const) {
		setPhoneNetwork({ defaultType, wifiAddress: WIFI });
		await jest.advanceTimersByTimeAsync(120_000);
	}
	stop();
	expect(request).not.toHaveBeenCalled();
});

it('finds Wi-Fi that has no internet', async () => {
	setPhoneNetwork({ defaultType: 'cellular', wifiAddress: WIFI });
	expect(await readNetwork()).toEqual(on(WIFI));
});

it.each(['cellular', 'none'] as const)(
	'has no address on %s alone',
	async (defaultType) => {
		setPhoneNetwork({ defaultType });
		expect(await readNetwork()).toEqual(on(null));
	},
);

it('takes its own address from Ethernet where there is no Wi-Fi', async () => {
	setPhoneNetwork({ defaultType: 'ethernet', ethernetAddress: '192.0.2.30' });
	const listener = jest.fn();
	const stop = watchNetwork(listener);
	await jest.advanceTimersByTimeAsync(10_000);
	stop();
	expect(listener.mock.calls).toEqual([
		[{ wifiAddress: null, wifiMask: null, ownAddress: '192.0.2.30' }],
	]);
});

it('reports the first value and real changes, announced or not', async () => {
	setPhoneNetwork({ defaultType: 'wifi', wifiAddress: WIFI });
	const listener = jest.fn();
	const stop = watchNetwork(listener);
	await jest.advanceTimersByTimeAsync(0);
	// The internet goes, then the Wi-Fi. Only the first is announced.
	setPhoneNetwork({ defaultType: 'cellular', wifiAddress: WIFI });
	await jest.advanceTimersByTimeAsync(10_000);
	setPhoneNetwork({ defaultType: 'cellular' });
	await jest.advanceTimersByTimeAsync(2000);
	setPhoneNetwork({ defaultType: 'wifi', wifiAddress: '192.0.2.21' });
	await jest.advanceTimersByTimeAsync(0);
	stop();
	expect(listener.mock.calls.flat()).toEqual([
		on(WIFI),
		on(null),
		on('192.0.2.21'),
	]);
});

it('says nothing once stopped, even with a read under way', async () => {
	const listener = jest.fn();
	watchNetwork(listener)();
	setPhoneNetwork({ defaultType: 'none' });
	await jest.advanceTimersByTimeAsync(10_000);
	expect(listener).not.toHaveBeenCalled();
	expect(jest.getTimerCount()).toBe(0);
});

it("scans Fatek's port", async () => {
	expect(await discoveryPort()).toBe(500);
});
