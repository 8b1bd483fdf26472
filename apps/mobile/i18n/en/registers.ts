export const registers = {
	registers: {
		start: 'Start address',
		count: 'Count',
		read: 'Read',
		summary: 'Read {{range}}',
		hint: 'Read up to 64 values, then tap one to write it or to watch it.',
		floatHint: 'FLOAT needs 32-bit values, so these show as DEC.',
	},
};
