export const linkFailures = {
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
			next: 'Check the PLC’s power, and its cable to the module.',
			nextIfNeverAnswered:
				'Check the station number, and that the port speaks the Fatek protocol.',
		},
		damaged: {
			title: 'Damaged reply: {{damage}}',
			next: 'Check the cabling, and that the port speaks the Fatek protocol.',
		},
		outOfStep: {
			title: 'Replies could not be matched to requests',
			next: 'Another client may share this module. Try again, or give the app a port of its own.',
		},
		unsupported: {
			title: 'The PLC does not answer this request',
			next: 'Everything else still works.',
		},
		internalError: {
			title: 'The app met an internal error',
			next: 'Try again. If it happens again, restart the app.',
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
		valueChanged: {
			title: 'The value has changed',
			next: 'Check it, and confirm again.',
		},
		alreadyRunning: { title: 'The PLC is already in RUN', next: '' },
		stoppedByUser: { title: 'Stop was pressed on this PLC', next: '' },
		plcStopped: {
			title: 'The PLC went from RUN to STOP',
			next: 'Find out who stopped it before you start again.',
		},
		plcFault: {
			title: 'The PLC reported a new fault',
			next: 'Check it on the Dashboard before you start again.',
		},
		plcReplaced: {
			title: 'Another PLC answered after the outage',
			next: 'Check which PLC is at this address before you start again.',
		},
		waitLate: {
			title: 'The wait ended over a minute late',
			next: 'Check this device’s clock before you start again.',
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
};
