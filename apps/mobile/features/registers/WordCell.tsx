import { refLabel, type ValueFormat } from '@plc/fatek';
import { View } from 'react-native';
import { t } from '#/i18n';
import { describeValue, otherReading, valueText } from '#/i18n/value-text';
import { measures } from '#/styles/measures';
import { themedStyles } from '#/styles/theme';
import { Icon } from '#/ui/Icon';
import { Tappable } from '#/ui/Tappable';
import { ThemedText } from '#/ui/ThemedText';
import type { RedrawQueue } from './useRedrawQueue';
import { SpokenCell } from './SpokenCell';
import type { CellProps } from './table-props';
import { useCell } from './useCell';

const LONGEST_LARGE_VALUE = 11;
const LONGEST_SHORT_VALUE = 5;

type Props = CellProps & {
	format: ValueFormat;
	/** The format of the user's last write to this address. */
	writtenAs: ValueFormat | undefined;
	queue: RedrawQueue;
};

/** One word or double word. It fills its row's height, whatever its state. */
export function WordCell(props: Props) {
	const { readings, register, label, marks, queue, format, onOpen } = props;
	const styles = useStyles();
	const cell = useCell(readings, marks, register, queue);
	const { reading, hasJustChanged, isFlagged: isDone } = cell;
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

	const Control = props.hasScreenReader ? SpokenCell : Tappable;

	return (
		<Control
			aria-label={name}
			onPress={() => onOpen(register)}
			style={({ pressed }) => [
				styles.cell,
				hasJustChanged && styles.changed,
				pressed && styles.pressed,
			]}
		>
			<ThemedText kind="smallCode" tone="address" style={styles.whole}>
				{refLabel(register)}
			</ThemedText>
			{!!label && (
				<ThemedText kind="caption" tone="text" numberOfLines={1}>
					{label}
				</ThemedText>
			)}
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
			{isShort && otherText}
			<ThemedText
				kind={text.length > LONGEST_LARGE_VALUE ? 'code' : 'cellValue'}
				tone={hasJustChanged ? 'accent' : isStale ? 'muted' : 'strong'}
				style={styles.value}
			>
				{text}
			</ThemedText>
		</Control>
	);
}

const useStyles = themedStyles((palette) => ({
	cell: {
		flex: 1,
		flexDirection: 'row',
		alignItems: 'baseline',
		gap: 6,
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
