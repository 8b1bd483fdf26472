import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { Platform, Pressable, StyleSheet, View } from 'react-native';
import { typeScale } from '#/styles/fonts';
import { measures } from '#/styles/measures';
import { usePalette } from '#/styles/theme';
import { FieldFrame, useFieldStyles, type FieldProps } from './FieldFrame';
import { Icon } from './Icon';
import { ThemedText } from './ThemedText';

type SelectOption<T> = { value: T; label: string };

export type SelectProps<T> = FieldProps & {
	options: readonly SelectOption<T>[];
	value: T;
	onChange(value: NoInfer<T>): void;
};

/** The platform's picker. On iOS that is a tall wheel, so it unfolds from a row. */
export function Select<T extends string | number>({
	options,
	value,
	onChange,
	...frame
}: SelectProps<T>) {
	const field = useFieldStyles();
	const palette = usePalette();
	const [isUnfolded, setIsUnfolded] = useState(false);
	const [picks, setPicks] = useState(0);
	const isAndroid = Platform.OS === 'android';
	const chosen = options.find((option) => option.value === value)?.label;
	const box = [field.box, !!frame.error && field.faulty];

	const picker = (style: object) => (
		<Picker
			// Android's picker keeps a choice that was refused, and the old scheme's colours.
			key={isAndroid ? `${palette.page} ${picks}` : undefined}
			aria-label={frame.label}
			accessibilityLabel={isAndroid ? `${frame.label}, ${chosen}` : frame.label}
			mode="dropdown"
			selectedValue={String(value)}
			onValueChange={(_, index) => {
				setPicks(picks + 1);
				const option = options[index];
				if (option && option.value !== value) onChange(option.value);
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

	if (Platform.OS !== 'ios') {
		return (
			<FieldFrame {...frame}>
				<View style={[box, styles.clipped]}>
					{picker([
						field.text,
						styles.dropDown,
						{ backgroundColor: palette.raised },
					])}
				</View>
			</FieldFrame>
		);
	}
	return (
		<FieldFrame {...frame}>
			<Pressable
				role="button"
				aria-label={frame.label}
				aria-valuetext={chosen}
				aria-expanded={isUnfolded}
				onPress={() => setIsUnfolded(!isUnfolded)}
				style={({ pressed }) => [
					box,
					styles.row,
					pressed && { backgroundColor: palette.pressed },
				]}
			>
				<ThemedText kind="input" tone="strong">
					{chosen}
				</ThemedText>
				<Icon name={isUnfolded ? 'chevron-up' : 'chevron-down'} size={18} />
			</Pressable>
			{isUnfolded && picker({})}
		</FieldFrame>
	);
}

const styles = StyleSheet.create({
	clipped: { overflow: 'hidden', paddingRight: 6 },
	dropDown: {
		minHeight: measures.touch - 2,
		borderWidth: 0,
		paddingHorizontal: 8,
	},
	row: {
		flexDirection: 'row',
		alignItems: 'center',
		justifyContent: 'space-between',
		paddingHorizontal: 12,
	},
});
