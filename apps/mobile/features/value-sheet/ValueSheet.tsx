import { isInput, widthOf } from '@plc/fatek';
import type { Sensor } from '@plc/records';
import { useState } from 'react';
import { CautionCallout } from '#/features/plc/CautionCallout';
import { PlcHeader } from '#/features/plc/PlcHeader';
import { AddToWatchlist } from '#/features/watchlists/AddToWatchlist';
import { t } from '#/i18n';
import { withDots } from '#/i18n/join';
import { refText } from '#/i18n/value-text';
import { useValidTarget } from '#/states/targets';
import { Button } from '#/ui/Button';
import { Callout } from '#/ui/Callout';
import { Sheet } from '#/ui/Sheet';
import { ForcedCallout } from './ForcedCallout';
import { LiveValue } from './LiveValue';
import { useWrite, type WriteOptions } from './useWrite';
import { displayOf } from './value-display';
import { WordBits } from './WordBits';
import { WriteControls } from './WriteControls';
import { WriteFeedback } from './WriteFeedback';

type Props = WriteOptions & {
	/** Opens with this bit marked and in view. */
	bit?: number;
	/** Shows the value scaled, and never writes it. */
	sensor?: Sensor;
	/** Offers "Add to watchlist". */
	canWatch?: boolean;
	onEditItem?: () => void;
};

/** One address, live, with the way to change it and the way back. */
export function ValueSheet(props: Props) {
	const { target, register, bit, sensor, canWatch, onEditItem, onClose } =
		props;
	const write = useWrite(props);
	const { typed, asked, outcome, warning, block, reading, isSending } = write;
	const validTarget = useValidTarget(target);
	const [isAdding, setIsAdding] = useState(false);
	const isPoint = widthOf(register) === 1;
	const isWritable = !sensor && !isInput(register);
	const isChoosing = !asked && !isSending;
	const hasFeedback = !!asked || (!write.isTyping && !!(outcome ?? warning));
	const format = asked?.format ?? typed.format;

	const bits = !isPoint && !asked && (
		<WordBits
			register={register}
			reading={reading}
			typed={typed.raw}
			markedBit={bit}
			onFlip={isWritable && !block ? typed.flip : undefined}
		/>
	);
	const details = (
		<>
			{block && !(sensor && validTarget) && <Callout tone="soft" {...block} />}
			{isWritable && <CautionCallout register={register} />}
			{isPoint && (
				<ForcedCallout
					target={validTarget}
					point={register}
					isWritable={isWritable}
				/>
			)}
			{bit !== undefined && bits}
			<LiveValue
				target={validTarget}
				register={register}
				reading={reading}
				display={displayOf(register, format, sensor)}
				format={sensor ? undefined : format}
			/>
			{bit === undefined && bits}
			{isChoosing && onEditItem && (
				<Button
					look="quiet"
					icon="create-outline"
					label={t('valueSheet.editItem')}
					onPress={onEditItem}
				/>
			)}
			{isChoosing && canWatch && (
				<Button
					look="quiet"
					icon="eye-outline"
					label={t('watchlists.addTo')}
					onPress={() => setIsAdding(true)}
				/>
			)}
		</>
	);

	return (
		<Sheet
			title={withDots(write.label, refText(register))}
			isSticky={!isChoosing || !!outcome || isAdding}
			isDirty={typed.text !== '' && !isSending}
			onClose={onClose}
			pinned={<PlcHeader target={target} />}
			feedback={!isAdding && hasFeedback && <WriteFeedback write={write} />}
			footer={
				isWritable && !isAdding ? (
					<WriteControls
						write={write}
						register={register}
						autoFocus={bit === undefined}
						onClose={onClose}
					/>
				) : (
					<Button
						label={t(isAdding ? 'common.cancel' : 'common.close')}
						onPress={onClose}
					/>
				)
			}
		>
			{isAdding ? (
				<AddToWatchlist
					registers={[register]}
					format={format}
					profileId={target.profileId}
					onAdded={onClose}
				/>
			) : (
				details
			)}
		</Sheet>
	);
}
