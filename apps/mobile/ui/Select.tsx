import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import {
	ActionSheetIOS,
	Platform,
	View,
	type StyleProp,
	type TextStyle,
} from 'react-native';
import { t } from '#/i18n';
import { typeScale } from '#/styles/fonts';
import { measures } from '#/styles/measures';
import { themedStyles, usePalette } from '#/styles/theme';
import { FieldFrame, useFieldStyles, type FieldProps } from './FieldFrame';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { ThemedText } from './ThemedText';

type SelectOption<T> = { value: T; label: string };

export type SelectProps<T> = FieldProps & {
	options: readonly SelectOption<T>[];
	value: T;
	onChange(value: NoInfer<T>): void;
};

type ControlProps = FieldProps & {
	options: readonly SelectOption<string | number>[];
	chosen?: SelectOption<string | number>;
	onPick(index: number): void;
};

/** One choice from a list, made with the platform's own picker. */
export function Select<T extends string | number>({
	options,
	value,
	onChange,
	...frame
}: SelectProps<T>) {
	const Control = Platform.OS === 'ios' ? IosSelect : DropDown;
	return (
		<FieldFrame {...frame}>
			<Control
				{...frame}
				options={options}
				chosen={options.find((option) => option.value === value)}
				onPick={(index) => {
					const option = options[index];
					if (option && option.value !== value) onChange(option.value);
				}}
			/>
		</FieldFrame>
	);
}

function NativePicker({
	label,
	options,
	chosen,
	onPick,
	style,
}: ControlProps & { style?: StyleProp<TextStyle> }) {
	const palette = usePalette();
	const [picks, setPicks] = useState(0);
	const isAndroid = Platform.OS === 'android';
	return (
		<Picker
			// Android's picker keeps a choice that was refused, and the old scheme's colours.
			key={isAndroid ? `${palette.page} ${picks}` : undefined}
			aria-label={label}
			accessibilityLabel={isAndroid ? `${label}, ${chosen?.label}` : label}
			mode="dropdown"
			selectedValue={String(chosen?.value)}
			onValueChange={(_, index) => {
				setPicks(picks + 1);
				onPick(index);
			}}
			dropdownIconColor={palette.soft}
			itemStyle={{ color: palette.strong, fontSize: typeScale.input.fontSize }}
			style={style}
		>
			{options.map((option) => (
				<Picker.Item
					key={option.value}
					value={String(option.value)}
					label={option.label}
				/>
			))}
		</Picker>
	);
}

function ChosenOption({
	chosen,
	compactWidth,
	isOpen,
}: ControlProps & { isOpen?: boolean }) {
	const styles = useStyles();
	const field = useFieldStyles();
	return (
		<View aria-hidden style={[styles.chosen, !!compactWidth && field.compact]}>
			<ThemedText kind="input" numberOfLines={compactWidth && 1}>
				{chosen?.label}
			</ThemedText>
			<Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={14} />
		</View>
	);
}

/** The picker's own text and arrow need more width than a compact field has, so that form draws over them. */
function DropDown(props: ControlProps) {
	const styles = useStyles();
	const field = useFieldStyles();
	const isCompact = !!props.compactWidth;
	return (
		<View
			style={[
				field.box,
				!!props.error && field.faulty,
				!isCompact && styles.clipped,
			]}
		>
			<NativePicker
				{...props}
				style={[field.text, styles.dropDown, isCompact && styles.covered]}
			/>
			{isCompact && (
				<View style={styles.cover}>
					<ChosenOption {...props} />
				</View>
			)}
		</View>
	);
}

/** The iOS picker is a tall wheel, so it unfolds from a row. A compact field has no room for it and opens an action sheet. */
function IosSelect(props: ControlProps) {
	const { label, error, options, chosen, compactWidth, onPick } = props;
	const styles = useStyles();
	const field = useFieldStyles();
	const [isOpen, setIsOpen] = useState(false);
	const showActionSheet = () =>
		ActionSheetIOS.showActionSheetWithOptions(
			{
				title: label,
				options: [...options.map((each) => each.label), t('common.cancel')],
				cancelButtonIndex: options.length,
			},
			onPick,
		);
	return (
		<>
			<Tappable
				aria-label={label}
				aria-valuetext={chosen?.label ?? ''}
				aria-expanded={isOpen}
				onPress={compactWidth ? showActionSheet : () => setIsOpen(!isOpen)}
				style={({ pressed }) => [
					field.box,
					!!error && field.faulty,
					pressed && styles.pressed,
				]}
			>
				<ChosenOption {...props} isOpen={isOpen} />
			</Tappable>
			{isOpen && <NativePicker {...props} />}
		</>
	);
}

const useStyles = themedStyles((palette) => ({
	clipped: { overflow: 'hidden', paddingRight: 6 },
	dropDown: {
		minHeight: measures.touch - 2,
		borderWidth: 0,
		paddingHorizontal: 8,
		backgroundColor: palette.raised,
	},
	covered: { position: 'absolute', inset: 0, borderRadius: measures.radius },
	cover: {
		flexGrow: 1,
		borderRadius: measures.radius,
		backgroundColor: palette.raised,
		pointerEvents: 'none',
	},
	chosen: {
		flexGrow: 1,
		flexDirection: 'row',
		alignItems: 'center',
		justifyContent: 'space-between',
		paddingHorizontal: 12,
	},
	pressed: { backgroundColor: palette.pressed },
}));
