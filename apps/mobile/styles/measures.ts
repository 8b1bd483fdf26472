export const measures = {
	touch: 48,
	radius: 8,
	gutter: 12,
	rowGap: 8,
	tileGap: 12,
	tabHeader: 56,
	stackHeader: 52,
	hold: 96,
	formWidth: 640,
	pageWidth: 1100,
	/** The least width of a column of tiles, and of cards or rows. */
	tileColumn: 160,
	cardColumn: 340,
};
