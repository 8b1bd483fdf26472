export const shell = {
	tabs: {
		connections: 'Connections',
		dashboard: 'Dashboard',
		registers: 'Registers',
		watchlists: 'Watchlists',
		sites: 'Sites',
		more: 'More',
	},
	more: {
		batches: 'Reusable steps, delays and waits',
		history: 'Every command and its result',
		settings: 'Formats, confirmations and backup',
	},
	safety: {
		title: 'Safety notice',
		movesTitle: 'This app moves machinery',
		moves:
			'Writes, Run, Stop, batches and site controls change a live PLC at once.',
		checkTitle: 'Check before you change',
		check:
			'Verify the address mapping, the ladder logic, the interlocks and the state of the equipment first.',
		stopTitle: 'Stop is not an emergency stop',
		stop: 'A network can fail at any moment. Always keep the hard-wired emergency stop within reach.',
		accept: 'I understand',
	},
	errorScreen: {
		storageTitle: 'Your data could not be opened',
		crashTitle: 'Something went wrong',
		crashText:
			'Any running batch has been stopped. Your saved data is untouched. {{message}}',
	},
};
