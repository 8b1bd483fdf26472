import type { AddressProblem, NumberProblem } from '@plc/fatek';

/** What is wrong with one field of a record. */
export type FieldProblem =
	| NumberProblem
	| AddressProblem
	| { code: 'tooLong'; max: number }
	| { code: 'inputAddress'; address: string }
	| { code: 'notBit'; address: string }
	| { code: 'tooManyItems' | 'tooManySteps'; max: number }
	| { code: 'presetOnOtherProfile'; action: string; preset: string }
	| {
			code:
				/** The wrong type, or none of the choices. */
				| 'invalid'
				| 'notHost'
				| 'notTimeOfDay'
				| 'notTimestamp'
				| 'nameTaken'
				/** A file gives it twice, in different letter cases. */
				| 'repeatedField'
				| 'floatWidth'
				/** The record, or one that it links to, does not exist. */
				| 'missingRecord'
				| 'duplicateId'
				| 'duplicatePosition';
	  };

type StorageProblem = {
	code:
		| 'storageReadFailed'
		| 'storageWriteFailed'
		| 'storageNewer'
		/** The records would no longer fit in a backup file. */
		| 'storageFull';
};

type BackupProblem =
	| { code: 'backupTooLarge'; megabytes: number }
	| { code: 'backupNotUtf8' | 'backupForeign' }
	/** `detail` is the JSON parser's own message, which says where. */
	| { code: 'backupNotJson'; detail: string }
	| { code: 'backupSectionRepeated'; name: string }
	| { code: 'backupNewer'; version: number }
	| { code: 'backupSectionMissing'; section: string }
	| { code: 'backupHistoryTooLong'; max: number }
	| {
			code: 'backupRecord';
			section: string;
			/** Its name, label or id, or else its number in the section, as "#3". */
			record: string;
			field: string;
			problem: FieldProblem;
	  };

export type RecordProblem = FieldProblem | StorageProblem | BackupProblem;
