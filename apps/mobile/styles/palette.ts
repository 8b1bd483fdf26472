const dark = {
	page: '#121212',
	bar: '#171717',
	card: '#1c1c1c',
	raised: '#212121',
	pressed: '#262626',
	divider: '#2b2b2b',
	outline: '#757575',
	scrim: 'rgba(0, 0, 0, 0.7)',
	accentFill: '#e7cf8e',
	accentFillPressed: '#cdb269',
	onAccent: '#121212',
	machineFill: '#f5f5f5',
	machineFillPressed: '#bdbdbd',
	onMachine: '#121212',
	strong: '#f5f5f5',
	text: '#d7d7d7',
	soft: '#b9b9b9',
	muted: '#9c9c9c',
	accent: '#e7cf8e',
	address: '#97b0f6',
	ok: '#7fd39b',
	onOk: '#121212',
	warning: '#ffab5e',
	danger: '#ff8a80',
};

export type Palette = typeof dark;

const light: Palette = {
	...dark,
	page: '#fffdf8',
	bar: '#f9f6ee',
	card: '#f5f1e8',
	raised: '#f1ede3',
	pressed: '#e7e2d5',
	divider: '#ddd7c8',
	outline: '#858072',
	scrim: 'rgba(28, 27, 24, 0.5)',
	machineFill: '#1c1b18',
	machineFillPressed: '#55524a',
	onMachine: '#fffdf8',
	strong: '#1c1b18',
	text: '#33312c',
	soft: '#4a4740',
	muted: '#5f5b52',
	accent: '#755a00',
	address: '#2f4fb3',
	ok: '#17693a',
	onOk: '#fffdf8',
	warning: '#934500',
	danger: '#b3261e',
};

export const palettes = { dark, light };

/** The colours that text and icons may take. */
export type Tone =
	| 'strong'
	| 'text'
	| 'soft'
	| 'muted'
	| 'accent'
	| 'onAccent'
	| 'onMachine'
	| 'address'
	| 'ok'
	| 'onOk'
	| 'warning'
	| 'danger';
