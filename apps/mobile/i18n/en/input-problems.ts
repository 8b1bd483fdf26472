export const inputProblems = {
	problem: {
		required: 'Fill this in.',
		invalid: 'This is not one of the allowed values.',
		notWhole: 'Enter a whole number, in digits.',
		notNumber: 'Enter a number, such as 12.5.',
		separator:
			'Enter a whole number with no decimal point or thousands separator.',
		ambiguousComma:
			'That comma could mark decimals or thousands. Use a point, or leave it out.',
		// Under a narrow field, the line would otherwise break at the range's dash.
		range: 'Out of range.\nUse {{range}}.',
		notBinary: 'Use only 0 and 1, up to {{digits}} digits.',
		notHex: 'Use hex digits in the range 0–{{max}}.',
		floatRange:
			'Out of range. A FLOAT is 0, or of a size from 1e-45 to 3.4e38.',
		floatWidth: 'FLOAT needs a 32-bit value.',
		tooLong: 'Too long. Use up to {{max}} characters.',
		notHost: 'Enter an IPv4 address such as 192.168.2.3, or a host name.',
		notSubnet: 'Enter a /24 subnet, such as 192.168.2.0/24.',
		notTimeOfDay: 'Enter a time from 00:00 to 23:59, as HH:mm.',
		notTimestamp:
			'Write a date and time with its zone, such as 2027-01-04T08:00:00Z or 2027-01-04T08:00:00+01:00.',
		nameTaken: 'Another profile has this name. Choose a different one.',
		repeatedField:
			'It is given twice, in different spellings and with different values. Keep one.',
		addressOutsideMap: '{{address}} is out of range. An FBs has {{ranges}}.',
		notAddress: 'Enter a number, or an address such as M50, D100 or DR2.',
		notSingleAddress: 'Enter one whole word or one point, such as R100 or Y16.',
		noSuchBit: '{{address}} has bits 0–{{last}}.',
		pointHasNoBits: '{{address}} is a point, and has no bits.',
		addressWidth: '{{address}} is always {{width}}-bit.',
		inputAddress: '{{address}} is an input, and cannot be written.',
		notBit: '{{address}} is not a bit. Use Y, M or S.',
		tooManyItems: 'A watchlist holds at most {{max}} items.',
		tooManySteps: 'A batch has at most {{max}} steps.',
		presetOnOtherProfile:
			'The action {{action}} and the batch {{preset}} name different profiles.',
		missingRecord: 'It refers to a record that does not exist.',
		duplicateId: 'Duplicate id: another record has the same one.',
		duplicatePosition: 'Another record has the same position.',
		storageReadFailed:
			'The device’s storage could not be read. Nothing has been overwritten.',
		storageWriteFailed:
			'The device’s storage refused the save, so the old data was kept. Free some space and try again.',
		storageNewer:
			'The stored data comes from a newer version of this app. It has not been overwritten. Update the app.',
		storageFull:
			'There is too much data to fit in a backup. Delete some records first.',
		backupTooLarge: 'The file is too large. The limit is {{megabytes}} MB.',
		backupNotUtf8:
			'The file is not UTF-8 text. Save it again with the encoding UTF-8.',
		backupNotJson:
			'The file is not valid JSON. It may be truncated, or have a stray comma or quote. {{detail}}',
		backupSectionRepeated: 'The file has “{{name}}” twice. Keep one.',
		backupForeign: 'The file is not a PLC Console backup.',
		backupNewer:
			'The file is from a newer version of this app (format version {{version}}). Update the app.',
		backupSectionMissing: 'The file has no “{{section}}” section.',
		backupHistoryTooLong:
			'The file has more history entries than the limit of {{max}}.',
		backupRecord:
			'In {{section}}, record “{{record}}”, field “{{field}}”: {{cause}}',
	},
	rangeFrom: '{{min}} to {{max}}',
};
