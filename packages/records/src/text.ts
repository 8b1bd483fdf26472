/** Counts code points, so an emoji is one character. */
export const fitsIn = (text: string, max: number) =>
	text.length <= max || [...text].length <= max;

export const shorten = (text: string, max: number) =>
	fitsIn(text, max) ? text : `${[...text].slice(0, max - 1).join('')}…`;

/** The size in UTF-8, which is what files and stores count. */
export function byteSize(text: string): number {
	if (!/[\u0080-\uffff]/.test(text)) return text.length;
	let bytes = 0;
	for (let index = 0; index < text.length; index++) {
		const unit = text.charCodeAt(index);
		const isSurrogate = unit >= 0xd800 && unit <= 0xdfff;
		if (unit < 0x80) bytes += 1;
		else bytes += unit < 0x800 || isSurrogate ? 2 : 3;
	}
	return bytes;
}

/** Gives `undefined`, which JSON cannot hold, for anything but JSON. */
export function parseJson(text: string): unknown {
	try {
		return JSON.parse(text);
	} catch {
		return undefined;
	}
}
