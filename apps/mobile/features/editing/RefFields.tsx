import {
	describeRanges,
	hasWidthChoice,
	makeRef,
	parseInteger,
	REGISTER_TYPES,
	type RegisterRef,
	type RegisterType,
} from '@plc/fatek';
import { useWatch, type Control } from 'react-hook-form';
import { asOptions } from '#/features/plc/select-options';
import { withoutTypeLetter } from '#/features/plc/typed-address';
import { t } from '#/i18n';
import { FormSelect, FormText, FormToggle } from '#/ui/FormControls';
import { EqualColumns } from '#/ui/Layout';

type RefForm = { type: RegisterType; address: string; is32: boolean };

export const refForm = (ref?: RegisterRef | null): RefForm => ({
	type: ref?.type ?? 'D',
	address: String(ref?.address ?? ''),
	is32: ref?.is32 ?? false,
});

/** The address stays as typed, for the schema to judge. */
export function typedRef({ type, is32, ...typed }: RefForm) {
	const address = withoutTypeLetter(typed.address, type);
	const parsed = parseInteger(address, 0, Infinity);
	return { ...makeRef(type, parsed.ok ? parsed.value : 0, is32), address };
}

export function RefFields<Form extends RefForm>(props: {
	control: Control<Form>;
	types?: readonly RegisterType[];
}) {
	// A form's control is invariant in its fields, though only these three are touched.
	const control = props.control as unknown as Control<RefForm>;
	const type = useWatch({ control, name: 'type' });
	return (
		<>
			<EqualColumns>
				<FormSelect
					control={control}
					name="type"
					label={t('value.type')}
					options={asOptions(props.types ?? REGISTER_TYPES)}
				/>
				<FormText
					control={control}
					name="address"
					label={t('value.address')}
					keypad="digits"
					hint={describeRanges(type)}
				/>
			</EqualColumns>
			{hasWidthChoice(type) && (
				<FormToggle control={control} name="is32" label={t('value.wide')} />
			)}
		</>
	);
}
