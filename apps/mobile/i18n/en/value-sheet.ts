export const valueSheet = {
	valueSheet: {
		current: 'Current value',
		next: 'New value',
		format: 'Format of the value',
		set: 'Set',
		reset: 'Reset',
		change: 'Change value',
		editItem: 'Edit item',
		inDecimal: 'decimal {{value}}',
		inHex: 'hex {{value}}',
		useSigned: 'For a negative value, choose SDEC.',
		pair: '32-bit: {{lower}} is the low word and {{upper}} the high word.',
		pairChanges: 'This changes both {{lower}} and {{upper}}.',
		forcedText:
			'The programming software has disabled {{address}}, so it does not follow its wiring or ladder.',
		forcedHolds: 'What you write will hold until it is enabled again.',
		bits: 'Bits',
		bitsHint: 'Tap a bit to edit the new value. Nothing is sent.',
		bitBecomes: '{{value}} in the new value',
	},
	plot: {
		span: 'Last {{seconds}} s',
		spanWithGaps: 'Last {{seconds}} s · shaded: no value',
		lowest: 'Lowest {{value}}',
		highest: 'Highest {{value}}',
	},
};
