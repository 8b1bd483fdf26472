import {
	useController,
	type Control,
	type FieldPathByValue,
	type FieldValues,
} from 'react-hook-form';
import type { FieldProps } from './FieldFrame';
import { Select, type SelectProps } from './Select';
import { TextField, type TextFieldProps } from './TextField';
import { Toggle, type ToggleProps } from './Toggle';

type Bound<Props, Form extends FieldValues, Value> = Omit<
	Props,
	'value' | 'onChange'
> & {
	control: Control<Form>;
	name: FieldPathByValue<Form, Value>;
};

export function FormText<Form extends FieldValues>({
	control,
	name,
	onTyped,
	...rest
}: Bound<TextFieldProps & FieldProps, Form, string> & {
	onTyped?: (text: string, before: string) => void;
}) {
	const {
		field: { ref, value, onChange },
		fieldState,
	} = useController({ control, name });
	return (
		<TextField
			{...rest}
			ref={ref}
			value={value}
			error={fieldState.error?.message}
			onChange={(text) => {
				onChange(text);
				onTyped?.(text, value);
			}}
		/>
	);
}

export function FormSelect<Form extends FieldValues>({
	control,
	name,
	onChosen,
	...rest
}: Bound<SelectProps<string | number>, Form, string | number> & {
	onChosen?: (value: string | number) => void;
}) {
	const { field, fieldState } = useController({ control, name });
	return (
		<Select
			{...rest}
			value={field.value}
			error={fieldState.error?.message}
			onChange={(value) => {
				field.onChange(value);
				onChosen?.(value);
			}}
		/>
	);
}

export function FormToggle<Form extends FieldValues>({
	control,
	name,
	...rest
}: Bound<ToggleProps, Form, boolean>) {
	const { field } = useController({ control, name });
	return <Toggle {...rest} value={field.value} onChange={field.onChange} />;
}
