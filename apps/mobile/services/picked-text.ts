export type PickedText =
	| { kind: 'picked'; text: string }
	| { kind: 'cancelled' }
	| { kind: 'tooLarge' }
	| { kind: 'notUtf8' };

/** On a phone the decoder is Expo's, which also honours `fatal`. */
export function decodeText(bytes: Uint8Array): PickedText {
	try {
		const text = new TextDecoder('utf-8', { fatal: true }).decode(bytes);
		return { kind: 'picked', text };
	} catch {
		return { kind: 'notUtf8' };
	}
}
