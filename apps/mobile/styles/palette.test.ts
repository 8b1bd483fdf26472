import { palettes } from './palette';

function luminance(hex: string) {
	const [red = 0, green = 0, blue = 0] = [1, 3, 5].map((at) => {
		const level = parseInt(hex.slice(at, at + 2), 16) / 255;
		return level <= 0.04045 ? level / 12.92 : ((level + 0.055) / 1.055) ** 2.4;
	});
	return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(one: string, other: string) {
	const levels = [luminance(one) + 0.05, luminance(other) + 0.05];
	return Math.max(...levels) / Math.min(...levels);
}

const TONES = [
	'text',
	'soft',
	'muted',
	'accent',
	'address',
	'ok',
	'warning',
	'danger',
] as const;

test.each(Object.entries(palettes))(
	'%s text stands out from every surface',
	(_, palette) => {
		for (const surface of [
			palette.page,
			palette.bar,
			palette.card,
			palette.raised,
			palette.pressed,
		]) {
			expect(contrast(palette.strong, surface)).toBeGreaterThanOrEqual(7);
			for (const tone of TONES)
				expect(contrast(palette[tone], surface)).toBeGreaterThanOrEqual(4.5);
		}
	},
);

test.each(Object.entries(palettes))(
	'%s labels stand out from filled buttons, pressed or not',
	(_, palette) => {
		for (const [label, fill] of [
			[palette.onAccent, palette.accentFill],
			[palette.onAccent, palette.accentFillPressed],
			[palette.onMachine, palette.machineFill],
			[palette.onMachine, palette.machineFillPressed],
		] as const)
			expect(contrast(label, fill)).toBeGreaterThanOrEqual(7);
	},
);
