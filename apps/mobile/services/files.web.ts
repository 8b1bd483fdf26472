import { getDocumentAsync } from 'expo-document-picker';
import type * as Phone from './files';
import { decodeText } from './picked-text';

export const pickTextFile: typeof Phone.pickTextFile = async (maxBytes) => {
	// With base64 the picker would read the file before its size is known.
	const { assets } = await getDocumentAsync({ base64: false });
	const picked = assets?.[0];
	if (!picked?.file) return { kind: 'cancelled' };
	URL.revokeObjectURL(picked.uri);
	if (picked.file.size > maxBytes) return { kind: 'tooLarge' };
	return decodeText(new Uint8Array(await picked.file.arrayBuffer()));
};

export const shareTextFile: typeof Phone.shareTextFile = async (
	name,
	text,
	mimeType,
) => {
	const link = document.createElement('a');
	link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
	link.download = name;
	link.click();
	URL.revokeObjectURL(link.href);
};
