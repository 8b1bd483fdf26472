import { openRecordStore } from '@plc/records';
import { MemoryStore, unwrap } from '@plc/records/testing';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { nativeSockets } from './fake-tcp-sockets';

/** The History that the next launch would find if the app died now, newest first. */
export async function storedHistory() {
	const pairs = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
	const disk = new Map(pairs.map(([key, value]) => [key, value ?? '']));
	const recordStore = unwrap(await openRecordStore(new MemoryStore({}, disk)));
	return (await recordStore.loadHistory()).entries;
}

/** The stored History at the moment that the first frame with this command code leaves the phone. */
export function historyAtFirstFrame(code: string) {
	// Slower than a send that does not wait for it, with no timer for a busy machine to delay.
	jest.mocked(AsyncStorage.setItem).mockImplementation(async (key, value) => {
		for (let turn = 0; turn < 200; turn++) await Promise.resolve();
		await AsyncStorage.multiSet([[key, value]]);
	});
	return new Promise<Awaited<ReturnType<typeof storedHistory>>>((resolve) => {
		nativeSockets.onWrite = (frame) => {
			if (frame.slice(3, 5) !== code) return;
			nativeSockets.onWrite = null;
			resolve(storedHistory());
		};
	});
}
