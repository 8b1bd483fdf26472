import { readingKey, refLabel, type ValueFormat } from '@plc/fatek';
import { View } from 'react-native';
import { t } from '#/i18n';
import { describeValue, otherReading, valueText } from '#/i18n/value-text';

import { measures } from '#/styles/measures';
import { themedStyles } from '#/styles/theme';
import { Icon } from '#/ui/Icon';
import { Tappable } from '#/ui/Tappable';
import { ThemedText } from '#/ui/ThemedText';
import type { CellProps } from './table-props';
import { useIsFlagOn } from './useIsFlagOn';
import { useMark } from './useMarks';
import { useSpokenName } from './useSpokenName';
import { useTableReading } from './useTableReading';

const LONGEST_LARGE_VALUE = 11;
const LONGEST_SHORT_VALUE = 5;

type Props = CellProps & {
	format: ValueFormat;
	/** The format of the user's last write to this address. */
	writtenAs: ValueFormat | undefined;
	height: number;
};

/** One word or double word, at the same height whatever its state. */
export function WordRow(props: Props) {
	const { target, register, label, marks, format, height, onOpen } = props;
	const styles = useStyles();
	const key = readingKey(register);
	const reading = useTableReading(target, register);
	const isDone = useIsFlagOn(target, register, 'done');
	const hasChanged = useMark(marks, key, () => marks.hasJustChanged(key));
	const other =
		reading &&
		reading.state !== 'failed' &&
		otherReading(reading.value, register, format, props.writtenAs);
	const { name, text, error, isStale } = describeValue(
		register,
		reading,
		(raw) => valueText(raw, register, format),
		{
			label,
			marks: [
				isDone && t('value.done'),
				other && `${other.format} ${other.text}`,
			],
		},
	);
	const isShort = !register.is32 && text.length <= LONGEST_SHORT_VALUE;
	const otherText = !!other && (
		<ThemedText
			kind="smallCode"
			tone="soft"
			style={isShort ? styles.beside : styles.whole}
		>
			{`(${other.text})`}
		</ThemedText>
	);

	return (
		<Tappable
			aria-label={useSpokenName(name, props.hasScreenReader)}
			onPress={() => onOpen(register)}
			style={({ pressed }) => [
				styles.row,
				{ height },
				hasChanged && styles.changed,
				pressed && styles.pressed,
			]}
		>
			<View style={styles.line}>
				<ThemedText kind="smallCode" tone="address" style={styles.whole}>
					{refLabel(register)}
				</ThemedText>
				<ThemedText kind="caption" numberOfLines={1} style={styles.label}>
					{label}
				</ThemedText>
				{!isShort && otherText}
				{isDone && (
					<View style={styles.done}>
						<ThemedText kind="tag" tone="onOk">
							{t('value.done')}
						</ThemedText>
					</View>
				)}
				{isStale && <Icon name="time" tone="warning" size={13} />}
				{!!error && <Icon name="alert-circle" tone="danger" size={13} />}
			</View>
			{isShort && otherText}
			<ThemedText
				kind={text.length > LONGEST_LARGE_VALUE ? 'code' : 'cellValue'}
				tone={hasChanged ? 'accent' : isStale ? 'muted' : 'strong'}
				style={styles.value}
			>
				{text}
			</ThemedText>
		</Tappable>
	);
}

const useStyles = themedStyles((palette) => ({
	row: {
		paddingTop: 3,
		paddingLeft: 5,
		paddingRight: 8,
		borderRadius: measures.radius,
		borderLeftWidth: 3,
		borderLeftColor: palette.card,
		backgroundColor: palette.card,
	},
	changed: { borderLeftColor: palette.accent },
	pressed: { backgroundColor: palette.divider },
	line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
	label: { flex: 1 },
	whole: { flexShrink: 0 },
	beside: { position: 'absolute', left: 5, bottom: 6 },
	// Out of the flow, a new value lays out nothing but itself.
	value: {
		position: 'absolute',
		left: 5,
		right: 8,
		bottom: 2,
		textAlign: 'right',
	},
	done: {
		paddingHorizontal: 6,
		borderRadius: 99,
		backgroundColor: palette.ok,
	},
}));
