import type { Device } from '@plc/records';
import type { Control } from 'react-hook-form';
import { t } from '#/i18n';
import { FormText, FormToggle } from '#/ui/FormControls';
import { EqualColumns } from '#/ui/Layout';
import { ThemedText } from '#/ui/ThemedText';

export const scaleForm = (device?: Device) => ({
	scale: String(device?.scale ?? 1),
	offset: String(device?.offset ?? 0),
	unit: device?.unit ?? '',
	decimals: String(device?.decimals ?? 0),
	signed: device?.signed ?? true,
});

type ScaleForm = ReturnType<typeof scaleForm>;

/** How a sensor turns its word into the value that it shows. */
export function ScaleFields<Form extends ScaleForm>(props: {
	control: Control<Form>;
}) {
	// A form's control is invariant in its fields, though only these five are touched.
	const control = props.control as unknown as Control<ScaleForm>;
	return (
		<>
			<ThemedText tone="muted">{t('devices.formula')}</ThemedText>
			<EqualColumns>
				<FormText
					control={control}
					name="scale"
					label={t('devices.scale')}
					keypad="signed"
				/>
				<FormText
					control={control}
					name="offset"
					label={t('devices.offset')}
					keypad="signed"
				/>
			</EqualColumns>
			<EqualColumns>
				<FormText
					control={control}
					name="unit"
					label={t('devices.unit')}
					keypad="literal"
				/>
				<FormText
					control={control}
					name="decimals"
					label={t('devices.decimals')}
					keypad="digits"
				/>
			</EqualColumns>
			<FormToggle
				control={control}
				name="signed"
				label={t('step.signed')}
				hint={t('step.signedHint')}
			/>
		</>
	);
}
