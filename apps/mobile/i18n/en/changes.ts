export const changes = {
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
