export const plc = {
	failure: {
		noNetwork: {
			title: 'No network',
			next: 'Join the plant Wi-Fi, and try again.',
		},
		nameNotFound: {
			title: 'Host name not found',
			next: 'Check its spelling, or use the module’s IP address.',
		},
		connectionRefused: {
			title: 'Connection refused',
			next: 'Check the port, and that the module is a TCP server with a free connection.',
		},
		noAnswer: {
			title: 'No answer from the host',
			next: 'Check the address, the module’s power and this device’s network. {{access}}',
		},
		connectionClosed: {
			title: 'The module closed the connection',
			next: 'Another program may be using its connections. Close that, and try again.',
		},
		hostNotAllowed: {
			title: 'The preview may not reach this host',
			next: 'Start it again with --plc and this host.',
		},
		silent: {
			title: 'Connected, but no reply in time',
			next: 'Check the station number, and that the port speaks the Fatek protocol.',
		},
		damaged: {
			title: 'Damaged reply: {{damage}}',
			next: 'Check the cabling, and that the port speaks the Fatek protocol.',
		},
		plcError: {
			title: 'PLC error {{digit}}: {{meaning}}',
			next: 'Check the request against the PLC’s project.',
		},
		addressOutsideMap: {
			title: 'Address out of range',
			next: 'Check the address.',
		},
		addressWidth: {
			title: 'Wrong width for this address',
			next: 'Check the address.',
		},
		profileChanged: {
			title: 'The profile has changed',
			next: 'Close this, and start again.',
		},
		profileDeleted: {
			title: 'The profile was deleted',
			next: 'Choose another profile.',
		},
		noLongerActive: {
			title: 'Another profile is now active',
			next: 'Close this, and start again.',
		},
		networkChanged: {
			title: 'This device changed network',
			next: 'The address may now be another PLC. Close this, and start again.',
		},
		cancelled: { title: 'Stopped by you', next: '' },
		disconnected: { title: 'Disconnected', next: 'Press Connect first.' },
		background: {
			title: 'The app went to the background',
			next: 'Keep it open while it works.',
		},
		moduleBusy: {
			title: 'The module was busy with an unanswered request',
			next: 'Try again.',
		},
		expired: {
			title: 'The PLC could not be reached in time',
			next: 'Check the connection, and try again.',
		},
		readOnly: {
			title: 'This profile is read-only',
			next: 'Edit the profile to allow changes.',
		},
		inputAddress: {
			title: 'Inputs are read-only',
			next: 'They follow the wiring, and cannot be written.',
		},
		valueOutOfRange: {
			title: 'The value does not fit the address',
			next: 'Check the value.',
		},
		alreadyPending: {
			title: 'The same change is still under way',
			next: 'Wait for its result.',
		},
		alreadyRunning: { title: 'The PLC is already in RUN', next: '' },
		stoppedByUser: { title: 'Stop was pressed on this PLC', next: '' },
		plcStopped: {
			title: 'The PLC went from RUN to STOP',
			next: 'Find out who stopped it before you start again.',
		},
		conditionTimeout: { title: 'The condition was not met in time', next: '' },
		waitTooLong: { title: 'The wait would be longer than 24 hours', next: '' },
		changeFailed: { title: 'A change was not confirmed', next: '' },
	},
	localAccess: {
		ios: 'To allow local network access, open Settings, Privacy & Security, Local Network, and turn on PLC Console.',
		other:
			'To allow local network access, open the system’s Settings, Apps, PLC Console, and allow Wi-Fi and nearby devices. Turn off any VPN.',
	},
	damage: {
		framing: 'broken frame',
		checksum: 'bad LRC checksum',
		station: 'wrong station',
		command: 'wrong command',
		characters: 'unexpected characters',
		length: 'wrong length',
	},
	plcError: {
		illegalValue: 'illegal value',
		illegalFormat: 'illegal format, or the command cannot be executed',
		ladderChecksum: 'cannot run, ladder checksum error',
		idMismatch: 'cannot run, PLC ID differs from ladder ID',
		ladderSyntax: 'cannot run, ladder syntax error',
		unsupportedFunction: 'cannot run, unsupported function',
		illegalAddress: 'illegal address',
		unknown: 'unknown error',
	},
	link: {
		idle: 'Idle',
		connecting: 'Connecting',
		online: 'Online',
		offline: 'Offline',
		disconnected: 'Idle · Disconnected',
		connect: 'Connect',
		disconnect: 'Disconnect',
		address: '{{host}}:{{port}} · station {{station}}',
		lastReply: 'Last reply {{age}}',
		readOnly: 'Read-only',
		isOffline: 'The PLC is offline',
		offlineNext: 'Changes are possible again once it answers.',
		wentOffline: 'Went offline',
		cameBack: 'Back online',
		noConnection: 'No connection',
		profileGone: 'Its profile was deleted. Edit it, and choose another.',
		noActive: 'No active profile',
		pickTitle: 'Pick a profile',
		pickText: 'Activate a profile under Connections to work with its PLC.',
		pickAction: 'Choose a PLC',
		profile: 'Profile',
		activeProfile: 'Whichever is active',
	},
	value: {
		on: 'ON',
		off: 'OFF',
		run: 'RUN',
		stop: 'STOP',
		none: '—',
		waiting: '…',
		unread: 'not read yet',
		stale: 'Stale',
		staleAged: 'Stale · {{age}}',
		wide: '32-bit',
		now: 'just now',
		seconds: '{{n}} s ago',
		minutes: '{{n}} min ago',
		hours: '{{n}} h ago',
		type: 'Type',
		address: 'Address',
		format: 'Format',
		refresh: 'Refresh',
		autoRefresh: 'Auto refresh',
		refreshOff: 'Off',
		refreshEvery: '{{n}} s',
		refreshed: 'Refresh {{name}}',
	},
	change: {
		write: 'Write {{value}} to {{address}}',
		set: 'Set {{address}}',
		reset: 'Reset {{address}}',
		run: 'Run the PLC',
		stop: 'Stop the PLC',
		wide: '{{text}} (32-bit)',
		inNotation: '{{text}} · {{format}} for {{raw}}',
		plc: 'The PLC',
	},
	outcome: {
		confirmed: 'Confirmed',
		accepted: 'Accepted',
		refused: 'Refused',
		notSent: 'Not sent',
		unknown: 'Outcome unknown',
		about: '{{change}}, on {{name}}.',
		nowReads: '{{subject}} now reads {{value}}.',
		overwritten: 'Accepted, but it now reads otherwise',
		overwrittenText: 'The ladder may have overwritten it.',
		unchanged: 'PLC did not change state',
		unchangedText: 'It acknowledged the command.',
		unchecked: 'Accepted, but could not check',
		uncheckedText:
			'The PLC acknowledged the command, and then could not be read.',
		unknownText:
			'The command left this device, and no valid reply came. It has not been repeated.',
		unknownUnread:
			'{{subject}} could not be read afterwards. Check the equipment before you try again.',
	},
	caution: {
		title: 'Take care with {{address}}',
		timer:
			'It is a timer’s current value. Changing it can end or prolong a timed step.',
		counter:
			'It is a counter’s current value. Changing it can trip or skip a count.',
		outputRegister:
			'It is an output register, and drives an analogue or other output module.',
		specialRegister:
			'It is a special register, which controls the PLC’s own behaviour.',
		specialRelay:
			'It is a special relay, which controls the PLC’s own behaviour.',
		systemData: 'D4000 to D4095 hold the PLC’s system values.',
	},
};
