import { bitOf, refLabel, type RegisterRef } from '@plc/fatek';
import type { Reading } from '@plc/link';
import { View } from 'react-native';
import { useLatest } from '#/hooks/useLatest';
import { t } from '#/i18n';
import { measures } from '#/styles/measures';
import { themedStyles } from '#/styles/theme';
import { Column } from '#/ui/Layout';
import { Tappable } from '#/ui/Tappable';
import { BarText, ThemedText } from '#/ui/ThemedText';

const GROUP_SIZE = 4;
/** Eight of these fit across a 360 wide phone. */
const LEAST_BIT_WIDTH = 44;
const GROUP_INSET = 8;

/** Bit numbers in groups, highest first, as binary is written. */
const groupsOf = (width: number) =>
	Array.from({ length: width / GROUP_SIZE }, (_, group) =>
		Array.from(
			{ length: GROUP_SIZE },
			(_, place) => width - 1 - group * GROUP_SIZE - place,
		),
	);
const GROUPS = { 16: groupsOf(16), 32: groupsOf(32) };

const stateText = (state: number | undefined) =>
	t(state === undefined ? 'value.none' : state ? 'value.on' : 'value.off');

type BitProps = {
	/** The name up to the bit's number. */
	prefix: string;
	bit: number;
	state: number | undefined;
	/** The new value has the other state. */
	isEdited: boolean;
	isMarked: boolean;
	onFlip?: (bit: number) => void;
};

function Bit({ prefix, bit, state, isEdited, isMarked, onFlip }: BitProps) {
	const styles = useStyles();
	// The touch areas are even, and the boxes draw together into their group.
	const shift = (GROUP_INSET * (bit % GROUP_SIZE)) / (GROUP_SIZE - 1);
	const tone = state ? 'onAccent' : 'text';
	const next = Number(!state);
	return (
		<Tappable
			repeatable
			aria-label={`${prefix}.${bit}, ${stateText(state)}`}
			aria-pressed={isEdited}
			accessibilityHint={
				isEdited ? t('valueSheet.bitBecomes', { value: stateText(next) }) : ''
			}
			disabled={!onFlip || state === undefined}
			onPress={() => onFlip?.(bit)}
			style={({ pressed }) => [
				styles.target,
				{ paddingLeft: shift, paddingRight: GROUP_INSET - shift },
				pressed && styles.pressed,
			]}
		>
			<View
				style={[
					styles.box,
					state === 1 && styles.on,
					isMarked && styles.marked,
					isEdited && styles.edited,
				]}
			>
				<ThemedText kind="fieldLabel" tone={state ? tone : 'muted'}>
					{bit}
				</ThemedText>
				<ThemedText kind="label" tone={tone} numberOfLines={1}>
					{isEdited ? `${state}›${next}` : (state ?? t('value.none'))}
				</ThemedText>
			</View>
		</Tappable>
	);
}

type Props = {
	register: RegisterRef;
	reading: Reading<number> | undefined;
	/** The raw value that has been typed, if any. */
	typed: number | null;
	markedBit?: number;
	/** Edits the new value. Without it the bits are only shown. */
	onFlip?: (bit: number, current: number) => void;
};

/** A word's live bits, numbered from 0 in groups of four. */
export function WordBits({
	register,
	reading,
	typed,
	markedBit,
	onFlip,
}: Props) {
	const styles = useStyles();
	const raw = reading?.state === 'failed' ? undefined : reading?.value;
	const stale = reading?.state === 'stale' ? `${t('value.stale')}, ` : '';
	// One handler for good, so that a new value redraws only the bits that changed.
	const latest = useLatest({ raw, onFlip });
	const flip = (bit: number) =>
		latest.current.onFlip?.(bit, latest.current.raw ?? 0);
	const edits = raw === undefined || typed === null ? 0 : raw ^ typed;
	return (
		<Column gap={4}>
			<ThemedText kind="caption">
				{t(onFlip ? 'valueSheet.bitsHint' : 'valueSheet.bits')}
			</ThemedText>
			<View style={styles.groups}>
				<BarText>
					{GROUPS[register.is32 ? 32 : 16].map((group) => (
						<View key={group[0]} style={styles.group}>
							{group.map((bit) => (
								<Bit
									key={bit}
									prefix={stale + refLabel(register)}
									bit={bit}
									state={raw === undefined ? undefined : bitOf(raw, bit)}
									isEdited={bitOf(edits, bit) === 1}
									isMarked={bit === markedBit}
									onFlip={onFlip && flip}
								/>
							))}
						</View>
					))}
				</BarText>
			</View>
		</Column>
	);
}

const useStyles = themedStyles((palette) => ({
	groups: {
		flexDirection: 'row',
		flexWrap: 'wrap',
		rowGap: 4,
		marginHorizontal: -GROUP_INSET,
	},
	group: {
		flexDirection: 'row',
		flexGrow: 1,
		flexBasis: '50%',
		minWidth: GROUP_SIZE * LEAST_BIT_WIDTH,
	},
	target: { width: `${100 / GROUP_SIZE}%`, minHeight: measures.touch },
	pressed: { opacity: 0.6 },
	box: {
		flexGrow: 1,
		alignItems: 'center',
		justifyContent: 'center',
		borderRadius: 6,
		borderWidth: 2,
		borderColor: palette.pressed,
		backgroundColor: palette.pressed,
	},
	on: { borderColor: palette.accentFill, backgroundColor: palette.accentFill },
	marked: { borderColor: palette.address },
	edited: { borderColor: palette.strong, borderStyle: 'dashed' },
}));
