export const changes = {
	change: {
		write: 'Write {{value}} to {{address}}',
		set: 'Set {{address}}',
		reset: 'Reset {{address}}',
		run: 'Run the PLC',
		stop: 'Stop the PLC',
		wide: '{{text}} (32-bit)',
		pair: '{{text}} and {{upper}}',
		inFormat: '{{text}}, in {{format}}',
	},
	confirmation: {
		changed: '{{address}} on {{name}} changed from {{from}} to {{to}}.',
		again: 'The value changed just before sending',
		againText:
			'Nothing was sent to {{name}}. Confirm again to write whatever it holds by then.',
		noLongerHeldTitle: '{{address}} no longer holds what was written',
		noLongerHeldText:
			'{{written}} was written, and it has changed to {{value}} on {{name}}.',
		staleTitle: 'The current value is stale',
		staleText: 'You can confirm once {{name}} answers.',
		withdrawnTitle: 'Confirmation withdrawn',
		withdrawnText:
			'{{name}} went offline, and another PLC may answer at its address. Check before you go on.',
		renew: 'Ask me again',
	},
	outcome: {
		confirmed: 'Confirmed',
		accepted: 'Accepted',
		refused: 'Refused',
		notSent: 'Not sent',
		unknown: 'Outcome unknown',
		about: '{{change}}, on {{name}}.',
		onPlc: '{{name}}: {{text}}',
		nowReads: '{{subject}} now reads {{value}}.',
		was: 'It was {{value}}.',
		overwritten: 'Accepted, but it now reads otherwise',
		overwrittenText:
			'The PLC took the write, and then its ladder or another device put a different value there.',
		unchanged: 'PLC did not change state',
		unchangedText: 'It acknowledged the command.',
		unchecked: 'Accepted, but could not check',
		uncheckedText:
			'The PLC acknowledged the command, and then could not be read.',
		unknownText:
			'The command left this device, and no valid reply came. It has not been repeated, and may still arrive.',
		unknownUnread:
			'{{subject}} could not be read afterwards. Check the equipment before you try again.',
	},
	putBack: {
		action: 'Put back {{value}}',
		named: 'Put back {{value}} in {{address}} on {{name}}',
		noProfile:
			'No profile has this address now. Add one to put the value back.',
		readOnly: '{{name}} is read-only. Edit the profile to allow changes.',
	},
	caution: {
		title: 'Take care with {{address}}',
		timer:
			'It is a timer’s current value. Changing it can end or prolong a timed step.',
		counter:
			'It is a counter’s current value. Changing it can trip or skip a count.',
		stepRelay:
			'It is a step relay. Changing it can start, skip or end a step of a sequence.',
		serialPortSetting:
			'It sets up a serial port. Changing it can cut this app’s own link to the PLC.',
		outputRegister:
			'It is an output register, and drives an analogue or other output module.',
		specialRegister:
			'It is a special register, which controls the PLC’s own behaviour.',
		specialRelay:
			'It is a special relay, which controls the PLC’s own behaviour.',
		systemData: 'D4000 to D4095 hold the PLC’s system values.',
	},
};
