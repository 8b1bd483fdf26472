import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { clock } from './clock';
import { pickTextFile, shareTextFile } from './files';

const mockPick = jest.fn();
const mockShare = jest.fn();

jest.mock('expo-document-picker/build/ExpoDocumentPicker', () => ({
	getDocumentAsync: (options: object) => mockPick(options),
}));
jest.mock('expo-sharing/build/SharingNativeModule', () => ({
	shareAsync: (uri: string, options: object) => mockShare(uri, options),
}));

/** As from an Android provider that gives no size. */
function userPicks(text: string | Uint8Array) {
	const copy = new File(Paths.cache, 'picked.json');
	copy.write(text);
	mockPick.mockResolvedValueOnce({
		canceled: false,
		assets: [{ uri: copy.uri, name: 'backup.json', size: null }],
	});
	return copy;
}

beforeEach(() => {
	jest.spyOn(clock, 'after').mockImplementation((_, run) => {
		run();
		return () => undefined;
	});
});
afterEach(() => jest.restoreAllMocks());

it('answers on iOS only once the picker has had time to close', async () => {
	const timers: (() => void)[] = [];
	jest.mocked(clock.after).mockImplementation((_, run) => {
		timers.push(run);
		return () => undefined;
	});
	userPicks('{}');
	const answered = jest.fn();
	const picking = pickTextFile(100).then(answered);
	await new Promise((resolve) => setTimeout(resolve));
	expect(answered).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 0 : 1);
	for (const run of timers) run();
	await picking;
	expect(answered).toHaveBeenCalledWith({ kind: 'picked', text: '{}' });
});

it('reads a picked file of the largest size, and removes the copy', async () => {
	const copy = userPicks('−5 °C');
	expect(await pickTextFile(8)).toEqual({ kind: 'picked', text: '−5 °C' });
	expect(copy.exists).toBe(false);
});

it('refuses one byte more without reading it', async () => {
	const copy = userPicks('−5 °C');
	const read = jest.spyOn(File.prototype, 'bytes');
	expect(await pickTextFile(7)).toEqual({ kind: 'tooLarge' });
	expect(read).not.toHaveBeenCalled();
	expect(copy.exists).toBe(false);
});

it('removes the copy when it cannot be read', async () => {
	const copy = userPicks('{}');
	jest.spyOn(File.prototype, 'bytes').mockRejectedValue(new Error('No access'));
	await expect(pickTextFile(100)).rejects.toThrow('No access');
	expect(copy.exists).toBe(false);
});

it('refuses Windows-1252, and drops a byte-order mark', async () => {
	userPicks(Uint8Array.of(0xb0, 0x43));
	expect(await pickTextFile(100)).toEqual({ kind: 'notUtf8' });
	userPicks('\ufeff°C');
	expect(await pickTextFile(100)).toEqual({ kind: 'picked', text: '°C' });
});

it('reports a cancelled picker', async () => {
	mockPick.mockResolvedValueOnce({ canceled: true, assets: null });
	expect(await pickTextFile(100)).toEqual({ kind: 'cancelled' });
});

it('shares the latest text under the given name', async () => {
	await shareTextFile('backup.json', 'an older, longer one', 'text/plain');
	await shareTextFile('backup.json', '{}', 'application/json');
	const [uri, options] = mockShare.mock.lastCall;
	expect(uri).toMatch(/^file:.*\/backup\.json$/);
	expect(options).toEqual({ mimeType: 'application/json' });
	expect(await new File(uri).text()).toBe('{}');
});
