export const valueSheet = {
	write: {
		current: 'Current value',
		next: 'New value',
		notation: 'Notation',
		set: 'Set',
		reset: 'Reset',
		decAndHex: '{{dec}} · hex {{hex}}',
		change: 'Change value',
		useSigned: 'For a negative value, choose SDEC.',
	},
};
