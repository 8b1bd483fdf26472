import {
	formatsFor,
	widthOf,
	type RegisterRef,
	type ValueFormat,
} from '@plc/fatek';
import { useState } from 'react';
import type { WriteChange } from '#/features/plc/useRegisterChange';
import { asOptions } from '#/features/plc/select-options';
import { t } from '#/i18n';
import { changeText } from '#/i18n/change-text';
import { valueText } from '#/i18n/value-text';
import { Button, GuardedButton } from '#/ui/Button';
import { FieldRow } from '#/ui/FieldFrame';
import { EqualColumns } from '#/ui/Layout';
import { Segments } from '#/ui/Segments';
import { TextField, type Keypad } from '#/ui/TextField';
import { BarText } from '#/ui/ThemedText';
import type { Write } from './useWrite';

const KEYPADS: Record<ValueFormat, Keypad> = {
	BIN: 'digits',
	DEC: 'digits',
	HEX: 'hex',
	SDEC: 'signed',
	FLOAT: 'signed',
};

type Props = {
	write: Write;
	register: RegisterRef;
	/** Raises the keyboard as the sheet opens. */
	autoFocus: boolean;
	onClose(): void;
};

const leaveLabel = ({ isSending, outcome }: Write) =>
	t(isSending || outcome ? 'common.close' : 'common.cancel');

/** True from the value's first change on. Only that one pauses the button, so that a running counter can be written. */
function useHasChanged(reading: Write['reading']): boolean {
	const value = reading?.state === 'failed' ? undefined : reading?.value;
	const [first, setFirst] = useState(value);
	const [hasChanged, setHasChanged] = useState(false);
	if (!hasChanged && value !== undefined && value !== first) {
		if (first === undefined) setFirst(value);
		else setHasChanged(true);
	}
	return hasChanged;
}

function Confirmation({
	write,
	asked,
	canEdit,
	onClose,
}: Pick<Props, 'write' | 'onClose'> & {
	asked: WriteChange;
	canEdit: boolean;
}) {
	// A new value and a second question come with no tap, so a touch may be meant for what was there before.
	const hasChanged = useHasChanged(write.reading);
	const Confirm = hasChanged || write.isAskingAgain ? GuardedButton : Button;
	return (
		<>
			<Confirm
				key={String(write.isAskingAgain)}
				look="main"
				label={changeText(asked)}
				disabled={!write.canConfirm}
				busy={write.isSending}
				onPress={write.confirm}
			/>
			<EqualColumns>
				{canEdit && (
					<Button
						label={t('valueSheet.change')}
						disabled={write.isSending}
						onPress={write.reset}
					/>
				)}
				<Button label={leaveLabel(write)} onPress={onClose} />
			</EqualColumns>
		</>
	);
}

/** Where no confirmation follows, a button that has only just appeared must not send. */
function SendButton({
	write,
	label,
	take,
}: Pick<Props, 'write'> & { label: string; take(): number | null }) {
	const Kind = write.mustConfirm ? Button : GuardedButton;
	return (
		<Kind
			look="main"
			label={label}
			disabled={!!write.block}
			busy={write.isSending}
			onPress={() => write.askToWrite(take())}
		/>
	);
}

const PointChoice = ({ write, onClose }: Props) => (
	<EqualColumns least={50}>
		<Button label={leaveLabel(write)} onPress={onClose} />
		<SendButton write={write} label={t('valueSheet.reset')} take={() => 0} />
		<SendButton write={write} label={t('valueSheet.set')} take={() => 1} />
	</EqualColumns>
);

function WordEntry({ write, register, autoFocus, onClose }: Props) {
	const { typed } = write;
	return (
		<>
			<Segments
				label={t('valueSheet.format')}
				options={asOptions(formatsFor(register.is32 ? 32 : 16))}
				value={typed.format}
				onChange={typed.switchTo}
			/>
			<FieldRow error={typed.error}>
				<TextField
					compactWidth={typed.format === 'BIN' && register.is32 ? 300 : 130}
					label={t('valueSheet.next')}
					autoFocus={autoFocus}
					keypad={KEYPADS[typed.format]}
					value={typed.text}
					error={typed.error}
					onChange={typed.setText}
					// People press Done to put the keyboard away, so it may lead to a confirmation but never send.
					onSubmit={
						write.mustConfirm ? () => write.askToWrite(typed.take()) : undefined
					}
				/>
				<SendButton write={write} label={t('common.save')} take={typed.take} />
				<Button label={leaveLabel(write)} onPress={onClose} />
			</FieldRow>
		</>
	);
}

/** The value sheet's footer: choosing a value, or confirming it. */
export function WriteControls(props: Props) {
	const { write, register, onClose } = props;
	const { asked, putBack, outcome, block, isSending } = write;
	const isPoint = widthOf(register) === 1;
	// The keyboard would cover a result, or rise by itself when an outage ends.
	const [mayFocus, setMayFocus] = useState(props.autoFocus);
	if (mayFocus && (outcome || block)) setMayFocus(false);
	const Choice = isPoint ? PointChoice : WordEntry;
	return (
		<BarText>
			{asked ? (
				<Confirmation
					write={write}
					asked={asked}
					canEdit={!isPoint}
					onClose={onClose}
				/>
			) : (
				<>
					{putBack && !write.isTyping && (
						<Button
							icon="arrow-undo"
							label={t('putBack.action', {
								value: valueText(putBack.before, register, putBack.format),
							})}
							disabled={!!block || isSending}
							onPress={write.askToPutBack}
						/>
					)}
					<Choice {...props} autoFocus={mayFocus} />
				</>
			)}
		</BarText>
	);
}
