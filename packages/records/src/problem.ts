import type { AddressProblem, NumberProblem } from '@plc/fatek';
import type { Records } from './model/records';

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
		| 'storageDamaged'
		| 'storageNewer'
		/** The records would no longer fit in a backup file. */
		| 'storageFull'
		/** Another copy of the app, such as a second browser tab, has saved since. */
		| 'storageChanged';
};

export type BackupSection = keyof Records | 'history';

type BackupProblem =
	| { code: 'backupTooLarge'; megabytes: number }
	| { code: 'backupNotJson' | 'backupForeign' }
	| { code: 'backupNewer'; version: number }
	| { code: 'backupSectionMissing'; section: BackupSection }
	| { code: 'backupHistoryTooLong'; max: number }
	| {
			code: 'backupRecord';
			section: BackupSection;
			/** Its name, label or id, or else its number in the section, as "#3". */
			record: string;
			field: string;
			problem: FieldProblem;
	  };

export type RecordProblem = FieldProblem | StorageProblem | BackupProblem;
