import type { RegisterType } from '@plc/fatek';

/** "D10" is address 10 under type D. Another type's letter stays, to be refused. */
export const withoutTypeLetter = (text: string, type: RegisterType) =>
	text.replace(new RegExp(`^\\s*${type}`, 'i'), '');
