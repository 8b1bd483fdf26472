import {
	describeRanges,
	hasWidthChoice,
	makeRef,
	parseSingleAddress,
	REGISTER_TYPES,
	splitAddress,
	type RegisterRef,
	type RegisterType,
} from '@plc/fatek';
import { useController, type Control } from 'react-hook-form';
import { asOptions } from '#/features/plc/select-options';
import { t } from '#/i18n';
import { problemText } from '#/i18n/problem-text';
import { EqualColumns } from '#/ui/Layout';
import { Select } from '#/ui/Select';
import { TextField } from '#/ui/TextField';
import { Toggle } from '#/ui/Toggle';

type RefForm = { type: RegisterType; address: string; is32: boolean };

export const refForm = (ref?: RegisterRef | null): RefForm => ({
	type: ref?.type ?? 'D',
	address: String(ref?.address ?? ''),
	is32: ref?.is32 ?? false,
});

/** A faulty address has no number, so the record's schema refuses it. `RefFields` says why. */
export function typedRef(form: RefForm): RegisterRef {
	const parsed = parseSingleAddress(form.address, form);
	return parsed.ok ? parsed.value : makeRef(form.type, NaN, form.is32);
}

/** Type, Address and 32-bit. An address with letters sets the other two, and they take its letters away. */
export function RefFields<Form extends RefForm>(props: {
	control: Control<Form>;
	types?: readonly RegisterType[];
}) {
	const types = props.types ?? REGISTER_TYPES;
	// A form's control is invariant in its fields, though only these three are touched.
	const control = props.control as unknown as Control<RefForm>;
	const { field: type } = useController({ control, name: 'type' });
	const { field: is32 } = useController({ control, name: 'is32' });
	const {
		field: { ref: input, value: text, onChange: setText },
		fieldState: { error },
	} = useController({ control, name: 'address' });
	const parsed = parseSingleAddress(text, {
		type: type.value,
		is32: is32.value,
	});

	function typeAddress(typed: string) {
		const { prefix } = splitAddress(typed);
		if (prefix && types.includes(prefix.type)) {
			type.onChange(prefix.type);
			is32.onChange(!!prefix.is32);
		}
		setText(typed);
	}
	const dropLetters = () => setText(splitAddress(text).rest);

	return (
		<>
			<EqualColumns>
				<Select
					label={t('value.type')}
					options={asOptions(types)}
					value={type.value}
					onChange={(chosen) => {
						type.onChange(chosen);
						dropLetters();
					}}
				/>
				<TextField
					ref={input}
					label={t('value.address')}
					keypad="address"
					hint={describeRanges(type.value)}
					value={text}
					error={
						error && (parsed.ok ? error.message : problemText(parsed.error))
					}
					onChange={typeAddress}
				/>
			</EqualColumns>
			{hasWidthChoice(type.value) && (
				<Toggle
					label={t('value.wide')}
					value={is32.value}
					onChange={(isOn) => {
						is32.onChange(isOn);
						dropLetters();
					}}
				/>
			)}
		</>
	);
}
