import { refLabel } from '@plc/fatek';
import { View, type ViewStyle } from 'react-native';
import { t } from '#/i18n';
import { describeValue, valueText } from '#/i18n/value-text';
import { themedStyles } from '#/styles/theme';
import { Icon } from '#/ui/Icon';
import { Tappable } from '#/ui/Tappable';
import { ThemedText } from '#/ui/ThemedText';
import { SpokenCell } from './SpokenCell';
import type { CellProps } from './table-props';
import { useCell } from './useCell';

const MOST_SHOWN_PULSES = 999;

type Props = CellProps & {
	/** Of the area that takes the press, and of the lamp within it. */
	sizes: { cell: ViewStyle; lamp: ViewStyle };
};

/** One point: a filled square while on, a ring while off, and no shape while it is not known. */
export function Lamp(props: Props) {
	const { readings, register, label, marks, sizes, onOpen } = props;
	const styles = useStyles();
	const cell = useCell(readings, marks, register);
	const { reading, pulses, isFlagged: isForced } = cell;
	const { name, text, error, isStale } = describeValue(
		register,
		reading,
		(raw) => valueText(raw, register, 'DEC'),
		{
			label,
			marks: [
				isForced && t('value.forced'),
				pulses > 0 && t('registers.pulses', { count: pulses }),
			],
		},
	);
	const address = refLabel(register);
	const isKnown = !!reading && reading.state !== 'failed';
	const isOn = isKnown && reading.value === 1;
	const isLit = isOn && !isStale;
	const Control = props.hasScreenReader ? SpokenCell : Tappable;

	return (
		<Control
			aria-label={name}
			onPress={() => onOpen(register)}
			style={({ pressed }) => [
				styles.cell,
				sizes.cell,
				pressed && styles.pressed,
			]}
		>
			<View
				style={[
					styles.lamp,
					sizes.lamp,
					isKnown && (isOn ? styles.on : styles.off),
					pulses > 0 && isKnown && !isOn && styles.pulsed,
					isOn && isStale && styles.staleOn,
					isForced && isKnown && styles.forced,
				]}
			>
				<ThemedText
					kind="smallCode"
					tone={isLit ? 'onOk' : isOn ? 'strong' : 'soft'}
					numberOfLines={1}
					style={[address.length > 4 && styles.long, !!label && styles.named]}
				>
					{address}
				</ThemedText>
				{!!error && (
					<ThemedText kind="tag" tone="danger">
						{text}
					</ThemedText>
				)}
			</View>
			{isStale && (
				<Icon name="time" tone="warning" size={13} style={styles.staleIcon} />
			)}
			{pulses > 0 && (
				<View style={[styles.tag, styles.count]}>
					<ThemedText kind="tag" tone="onAccent">
						{pulses > MOST_SHOWN_PULSES ? `${MOST_SHOWN_PULSES}+` : pulses}
					</ThemedText>
				</View>
			)}
			{isForced && (
				<View style={[styles.tag, styles.forcedTag]}>
					<ThemedText kind="tag" tone="warning" numberOfLines={1}>
						{t('value.forced')}
					</ThemedText>
				</View>
			)}
		</Control>
	);
}

const useStyles = themedStyles((palette) => ({
	cell: {
		alignItems: 'center',
		justifyContent: 'center',
		borderRadius: 8,
	},
	pressed: { backgroundColor: palette.divider },
	lamp: { alignItems: 'center', justifyContent: 'center' },
	on: { borderRadius: 7, backgroundColor: palette.ok },
	off: { borderRadius: 99, borderWidth: 1, borderColor: palette.outline },
	pulsed: { borderWidth: 2, borderColor: palette.accent },
	staleOn: {
		borderWidth: 2,
		borderColor: palette.ok,
		backgroundColor: palette.divider,
	},
	forced: { borderWidth: 2, borderColor: palette.warning },
	long: { fontSize: 11, letterSpacing: -0.3 },
	named: { textDecorationLine: 'underline' },
	staleIcon: {
		position: 'absolute',
		top: 0,
		left: 0,
		borderRadius: 99,
		backgroundColor: palette.page,
	},
	tag: {
		position: 'absolute',
		alignItems: 'center',
		paddingHorizontal: 2,
		borderRadius: 99,
		borderWidth: 1,
	},
	count: {
		top: 0,
		right: 0,
		minWidth: 16,
		borderColor: palette.page,
		backgroundColor: palette.accentFill,
	},
	forcedTag: {
		bottom: 0,
		borderColor: palette.warning,
		backgroundColor: palette.page,
	},
}));
