import { REGISTER_TYPES, VALUE_FORMATS } from '@plc/fatek';

export const asOptions = <T extends string>(values: readonly T[]) =>
	values.map((value) => ({ value, label: value }));

export const TYPE_OPTIONS = asOptions(REGISTER_TYPES);
export const FORMAT_OPTIONS = asOptions(VALUE_FORMATS);
