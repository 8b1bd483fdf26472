import {
	cautionFor,
	formatValue,
	isInput,
	refKey,
	refLabel,
	widthOf,
	type RegisterRef,
	type ValueFormat,
} from '@plc/fatek';
import { ValueSource, type FixedTarget } from '@plc/link';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { FORMAT_OPTIONS } from '#/features/plc/choices';
import { TargetBar } from '#/features/plc/TargetBar';
import { useChange, useSheetBlock } from '#/features/plc/useChange';
import { ValueAge } from '#/features/plc/ValueAge';
import { AddToWatchlist } from '#/features/watchlists/AddToWatchlist';
import { t } from '#/i18n';
import { changeText } from '#/i18n/change-text';
import { failureWording } from '#/i18n/failure-text';
import { refText, valueText } from '#/i18n/value-text';
import { useLiveFeeds, useReading } from '#/states/feed-hooks';
import { useLapse, usePreference } from '#/states/selectors';
import { Button } from '#/ui/Button';
import { Callout } from '#/ui/Callout';
import { Card } from '#/ui/Card';
import { Shares } from '#/ui/Layout';
import { Segments } from '#/ui/Segments';
import { Sheet } from '#/ui/Sheet';
import { TextField, type Keypad } from '#/ui/TextField';
import { Txt } from '#/ui/Txt';
import { useTypedValue } from './useTypedValue';

const KEYPADS: Record<ValueFormat, Keypad> = {
	BIN: 'digits',
	DEC: 'digits',
	HEX: 'hex',
	SDEC: 'signed',
	FLOAT: 'signed',
};
const NO_FEEDS: never[] = [];

type Props = {
	target: FixedTarget;
	register: RegisterRef;
	format: ValueFormat;
	label?: string;
	/** Opens at the confirmation of this value. */
	proposed?: number;
	canWatch?: boolean;
	onClose(): void;
};

/** In decimal and hex, whatever the notation, and in the notation too. */
function inFull(
	raw: number,
	register: RegisterRef,
	format: ValueFormat,
): string {
	const width = widthOf(register);
	if (width === 1) return valueText(raw, register, format);
	const both = t('write.decAndHex', {
		dec: raw,
		hex: formatValue(raw, width, 'HEX'),
	});
	return format === 'DEC' || format === 'HEX'
		? both
		: `${formatValue(raw, width, format)}\n${both}`;
}

export function WriteSheet({
	target,
	register,
	format,
	label,
	proposed,
	canWatch,
	onClose,
}: Props) {
	const width = widthOf(register);
	const [specs] = useState(() => [
		{ target, source: new ValueSource([register]) },
	]);
	// Once the target has lapsed, its address may be another PLC's.
	const feed = useLiveFeeds(useLapse(target) ? NO_FEEDS : specs, 1).idFor(
		target,
	);
	const reading = useReading(feed, refKey(register));
	const typed = useTypedValue(width === 32 ? 32 : 16, format);
	const [asked, setAsked] = useState(proposed ?? null);
	const [isWatching, setIsWatching] = useState(false);
	const { send, isSending, outcome, forgetOutcome } = useChange(
		target,
		onClose,
	);
	const sheetBlock = useSheetBlock(target);
	const block = isInput(register)
		? failureWording({ code: 'inputAddress' })
		: sheetBlock;
	const caution = isInput(register) ? null : cautionFor(register);
	const mustConfirm = usePreference('confirmWrites') || caution !== null;

	const changeTo = (raw: number) =>
		({ kind: 'write', ref: register, raw }) as const;
	function ask(raw: number | null) {
		if (raw === null || block) return;
		Keyboard.dismiss();
		if (mustConfirm) setAsked(raw);
		else void send(changeTo(raw), typed.format);
	}
	const askButton = (text: string, take: () => number | null) => (
		<Button
			look="main"
			label={text}
			disabled={!!block}
			busy={isSending}
			onPress={() => ask(take())}
		/>
	);
	const leave = (
		<Button
			label={t(
				isSending || outcome || isInput(register)
					? 'common.close'
					: 'common.cancel',
			)}
			onPress={onClose}
		/>
	);
	const title = [label, refText(register)].filter(Boolean).join(' · ');

	function actions() {
		if (isWatching || isInput(register)) return leave;
		if (outcome) {
			const startAgain = () => {
				forgetOutcome();
				setAsked(null);
			};
			return (
				<Shares>
					<Button label={t('write.change')} onPress={startAgain} />
					{leave}
				</Shares>
			);
		}
		// Cancel takes the place of the button just pressed, so a double tap cannot confirm.
		if (asked !== null)
			return (
				<>
					<Button
						look="main"
						label={changeText(changeTo(asked), typed.format)}
						disabled={!!block}
						busy={isSending}
						onPress={() => send(changeTo(asked), typed.format)}
					/>
					{leave}
				</>
			);
		if (width !== 1)
			return (
				<Shares>
					{leave}
					{askButton(t('common.save'), typed.take)}
				</Shares>
			);
		return (
			<Shares least={80}>
				{leave}
				{askButton(t('write.reset'), () => 0)}
				{askButton(t('write.set'), () => 1)}
			</Shares>
		);
	}

	const isChoosing = asked === null && !outcome && !isWatching;
	const current =
		reading && reading.state !== 'failed'
			? inFull(reading.value, register, typed.format)
			: t(reading ? 'value.none' : 'value.waiting');
	return (
		<Sheet
			isSticky={typed.text !== '' || !isChoosing || isSending}
			title={title}
			onClose={onClose}
			footer={
				<>
					{outcome && <Callout isNews {...outcome} />}
					{actions()}
				</>
			}
		>
			<TargetBar target={target} />
			{isWatching ? (
				<AddToWatchlist
					register={register}
					format={typed.format}
					profileId={target.profileId}
					onAdded={onClose}
				/>
			) : (
				<>
					<Card>
						<Txt kind="label" tone="muted">
							{t('write.current')}
						</Txt>
						<Txt kind="code" tone="strong">
							{current}
						</Txt>
						{reading?.state === 'stale' && (
							<ValueAge isStale feed={feed} valueKey={refKey(register)} />
						)}
						{reading?.state === 'failed' &&
							reading.failure.code === 'plcError' && (
								<Txt tone="danger">{failureWording(reading.failure).title}</Txt>
							)}
					</Card>
					{asked !== null && !outcome && (
						<Card selected>
							<Txt kind="label" tone="accent">
								{t('write.next')}
							</Txt>
							<Txt kind="code" tone="strong">
								{inFull(asked, register, typed.format)}
							</Txt>
						</Card>
					)}
					{isChoosing && width !== 1 && !isInput(register) && (
						<>
							<Segments
								label={t('write.notation')}
								options={FORMAT_OPTIONS.filter(
									({ value }) => value !== 'FLOAT' || width === 32,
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
								onSubmit={() => ask(typed.take())}
							/>
						</>
					)}
					{caution && (
						<Callout
							tone="warning"
							title={t('caution.title', { address: refLabel(register) })}
							text={t(`caution.${caution}`)}
						/>
					)}
					{block && !outcome && <Callout tone="soft" {...block} />}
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
