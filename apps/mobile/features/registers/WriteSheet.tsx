import { isInput, widthOf, type ValueFormat } from '@plc/fatek';
import { useState } from 'react';
import { CautionCallout } from '#/features/plc/CautionCallout';
import { FORMAT_OPTIONS } from '#/features/plc/select-options';
import { PlcHeader } from '#/features/plc/PlcHeader';
import { WarningCallout } from '#/features/plc/WarningCallout';
import { AddToWatchlist } from '#/features/watchlists/AddToWatchlist';
import { t } from '#/i18n';
import { refText } from '#/i18n/value-text';
import { Button } from '#/ui/Button';
import { Callout } from '#/ui/Callout';
import { Segments } from '#/ui/Segments';
import { Sheet } from '#/ui/Sheet';
import { TextField, type Keypad } from '#/ui/TextField';
import { useWrite, type Write, type WriteRequest } from './useWrite';
import { WriteActions } from './WriteActions';
import { CurrentValue, NewValue } from './WriteValues';

const KEYPADS: Record<ValueFormat, Keypad> = {
	BIN: 'digits',
	DEC: 'digits',
	HEX: 'hex',
	SDEC: 'signed',
	FLOAT: 'signed',
};

function ValueEntry({ write, is32 }: { write: Write; is32: boolean }) {
	const { typed } = write;
	return (
		<>
			<Segments
				label={t('write.notation')}
				options={FORMAT_OPTIONS.filter(
					({ value }) => value !== 'FLOAT' || is32,
				)}
				value={typed.format}
				onChange={typed.switchTo}
			/>
			<TextField
				label={t('write.next')}
				keypad={KEYPADS[typed.format]}
				value={typed.text}
				error={typed.error}
				onChange={typed.setText}
				// People press Done to put the keyboard away, so it may lead to a confirmation but never send.
				onSubmit={
					write.mustConfirm ? () => write.choose(typed.take()) : undefined
				}
			/>
		</>
	);
}

export function WriteSheet({
	label,
	canWatch,
	...request
}: WriteRequest & { label?: string; canWatch?: boolean }) {
	const { target, register, onClose } = request;
	const write = useWrite(request);
	const { typed, asked, outcome, warning, block, isSending } = write;
	const [isWatching, setIsWatching] = useState(false);
	const width = widthOf(register);
	const isWritable = !isInput(register);
	const isChoosing = !asked && !outcome;
	const shown = { register, format: typed.format };

	return (
		<Sheet
			title={[label, refText(register)].filter(Boolean).join(' · ')}
			isSticky={!isChoosing || isSending || isWatching}
			isDirty={typed.text !== '' && !isSending && !outcome}
			onClose={onClose}
			pinned={<PlcHeader target={target} />}
			feedback={
				outcome ? (
					<Callout isAnnounced {...outcome} />
				) : (
					warning && <WarningCallout {...warning} />
				)
			}
			footer={
				isWritable && !isWatching ? (
					<WriteActions write={write} isBit={width === 1} onClose={onClose} />
				) : (
					<Button
						label={t(isWatching ? 'common.cancel' : 'common.close')}
						onPress={onClose}
					/>
				)
			}
		>
			{isWatching ? (
				<AddToWatchlist
					{...shown}
					profileId={target.profileId}
					onAdded={onClose}
				/>
			) : (
				<>
					{block && !outcome && <Callout tone="soft" {...block} />}
					{isWritable && <CautionCallout register={register} />}
					<CurrentValue {...shown} target={target} reading={write.reading} />
					{asked && !outcome && <NewValue {...shown} raw={asked.raw} />}
					{isChoosing && isWritable && width !== 1 && (
						<ValueEntry write={write} is32={width === 32} />
					)}
					{isChoosing && canWatch && (
						<Button
							look="quiet"
							icon="eye-outline"
							label={t('watchlists.addTo')}
							onPress={() => setIsWatching(true)}
						/>
					)}
				</>
			)}
		</Sheet>
	);
}
