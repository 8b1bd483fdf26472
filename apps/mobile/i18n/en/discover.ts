export const discover = {
	discover: {
		subnet: 'Subnet',
		scan: 'Scan',
		cancel: 'Cancel scan',
		noWifiTitle: 'Connect to the plant network',
		noWifiText:
			'Discover searches the Wi-Fi network that this device has joined.',
		hint: 'Each address is asked for its status. Nothing is changed.',
		progressName: 'Addresses checked',
		progress: '{{done}} of {{total}} addresses checked',
		cancelled: 'Cancelled, with {{done}} of {{total}} addresses checked',
		widerTitle: 'This network is wider than one scan',
		widerText:
			'It is a /{{prefix}}, and a scan covers one /24. If your PLC is not found, change the third number of Subnet and scan again.',
		scannedAt: '{{subnet}}, port {{port}}, at {{time}}',
		saved: 'Saved as {{names}}',
		found: 'Found',
		silent: 'Open but silent',
		silentText:
			'These hosts accept connections on this port, but answer neither station 1 nor station 0.',
		station: 'Station {{station}}',
		stationUnknown: 'Station unknown',
		stateUnknown: 'state unknown',
		find: 'Find station',
		findNamed: 'Find station of {{host}}',
		finding: 'Asking station {{station}} of {{last}}',
		notFound: 'No station answered',
		nothingTitle: 'Nothing answered',
		nothingText:
			'Check the subnet, the port and the module’s power. {{access}}',
	},
};
