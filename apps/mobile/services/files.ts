import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { clock } from './clock';
import { decodeText, type PickedText } from './picked-text';

/** iOS answers while its picker still slides away, and drops a sheet that opens meanwhile. */
const PICKER_CLOSING_MS = 600;

const pickerClosed = () =>
	Platform.OS === 'ios' &&
	new Promise<void>((resolve) => clock.after(PICKER_CLOSING_MS, resolve));

export async function pickTextFile(maxBytes: number): Promise<PickedText> {
	// Any type: mail and chat apps often label JSON as a plain binary file.
	const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
	const picked = assets?.[0];
	if (!picked) return { kind: 'cancelled' };
	await pickerClosed();
	const copy = new File(picked.uri);
	try {
		// The picker's own `size` is missing for some Android providers.
		if (copy.size > maxBytes) return { kind: 'tooLarge' };
		return decodeText(await copy.bytes());
	} finally {
		copy.delete();
	}
}

export async function shareTextFile(
	name: string,
	text: string,
	mimeType: string,
): Promise<void> {
	// Left for the system to clear: the receiving app may read it after the sheet closes.
	const file = new File(Paths.cache, name);
	file.create({ overwrite: true });
	file.write(text);
	await shareAsync(file.uri, { mimeType });
}
