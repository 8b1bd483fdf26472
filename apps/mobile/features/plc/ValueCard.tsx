import {
	readingKey,
	type RegisterRef,
	type StationAddress,
	type ValueFormat,
} from '@plc/fatek';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { describeValue, refText } from '#/i18n/value-text';
import { useReading } from '#/states/readings';
import { Card } from '#/ui/Card';
import { ControlCard } from '#/ui/ControlCard';
import { Icon, type IconName } from '#/ui/Icon';
import { ThemedText } from '#/ui/ThemedText';
import { ValueAge } from './ValueAge';

const LONGEST_LARGE_VALUE = { row: 12, tile: 9 };

/** The room that a value and its state always get, so that marking it moves no row. */
const LEVEL = { height: 34, errorLines: 2 };
const STACKED = { height: 57, errorLines: 3 };

type Props = {
	target: StationAddress | undefined;
	/** Why there is no target. */
	missing?: string;
	register: RegisterRef;
	show(raw: number): string;
	/** The same value in a second format, where the first would mislead. */
	showOther?(raw: number): { format: ValueFormat; text: string } | null;
	label?: string;
	note?: string;
	showsAge?: boolean;
	/** The value needs a line to itself. */
	isWide?: boolean;
	cornerIcon?: IconName;
	onPress?: () => void;
	controls?: ReactNode;
};

/** One address's value: not read yet, live, stale or failed. */
export function ValueCard({
	target,
	missing,
	register,
	show,
	showOther,
	label,
	note,
	showsAge,
	isWide,
	cornerIcon,
	onPress,
	controls,
}: Props) {
	const { fontScale } = useWindowDimensions();
	const reading = useReading(target, register);
	const isKnown = !!reading && reading.state !== 'failed';
	const other = isKnown && showOther?.(reading.value);
	const { name, text, error, isStale } = describeValue(
		register,
		reading,
		show,
		{
			label,
			marks: [other && `${other.format} ${other.text}`],
			missing: !target && missing,
		},
	);

	const longest = LONGEST_LARGE_VALUE[cornerIcon ? 'tile' : 'row'];
	const isStacked = !!cornerIcon || fontScale >= 1.3 || isWide;
	const { height, errorLines } = isStacked ? STACKED : LEVEL;
	const otherText = other ? ` (${other.text})` : '';
	const isLong = text.length + otherText.length > longest;

	const content = (
		<>
			<View style={!cornerIcon && styles.names}>
				{!!label && <ThemedText kind="action">{label}</ThemedText>}
				<ThemedText kind="code" tone="address">
					{refText(register)}
				</ThemedText>
			</View>
			<View
				style={[
					isStacked && !error ? styles.stacked : styles.level,
					{ minHeight: height * fontScale },
				]}
			>
				<ThemedText
					kind={isLong ? 'code' : 'value'}
					tone="strong"
					style={styles.value}
				>
					{text}
					{!!other && (
						<ThemedText kind="code" tone="soft">
							{otherText}
						</ThemedText>
					)}
				</ThemedText>
				{error ? (
					<View style={styles.error}>
						{!cornerIcon && (
							<Icon name="alert-circle" tone="danger" size={16} />
						)}
						<ThemedText kind="caption" tone="danger" numberOfLines={errorLines}>
							{error}
						</ThemedText>
					</View>
				) : (
					target &&
					isKnown &&
					(showsAge || isStale) && (
						<ValueAge
							target={target}
							valueKey={readingKey(register)}
							isStale={isStale}
							isCompact={!!cornerIcon}
						/>
					)
				)}
			</View>
			{!!note && <ThemedText kind="caption">{note}</ThemedText>}
		</>
	);
	return controls ? (
		<ControlCard name={name} cornerIcon={cornerIcon} controls={controls}>
			{content}
		</ControlCard>
	) : (
		<Card name={name} cornerIcon={cornerIcon} onPress={onPress}>
			{content}
		</Card>
	);
}

const styles = StyleSheet.create({
	names: {
		flexDirection: 'row',
		flexWrap: 'wrap',
		alignItems: 'baseline',
		columnGap: 8,
	},
	level: {
		flexDirection: 'row',
		alignItems: 'center',
		justifyContent: 'space-between',
		gap: 8,
	},
	stacked: { justifyContent: 'flex-start' },
	value: { flexShrink: 0 },
	error: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 4 },
});
