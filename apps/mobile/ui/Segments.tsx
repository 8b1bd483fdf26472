import { View } from 'react-native';
import { measures } from '#/styles/measures';
import { themedStyles } from '#/styles/theme';
import type { SelectProps } from './Select';
import { Tappable } from './Tappable';
import { ThemedText } from './ThemedText';

/** A few short options side by side, for a choice made often. */
export function Segments<T extends string>({
	label,
	options,
	value,
	onChange,
}: SelectProps<T>) {
	const styles = useStyles();
	return (
		<View role="toolbar" aria-label={label} style={styles.group}>
			{options.map((option) => {
				const isChosen = option.value === value;
				return (
					<Tappable
						key={option.value}
						repeatable
						aria-label={option.label}
						aria-pressed={isChosen}
						accessibilityState={{ selected: isChosen }}
						onPress={() => onChange(option.value)}
						style={({ pressed }) => [
							styles.segment,
							pressed && styles.pressed,
							isChosen && styles.chosen,
						]}
					>
						<ThemedText kind="label" tone={isChosen ? 'onAccent' : 'text'}>
							{option.label}
						</ThemedText>
					</Tappable>
				);
			})}
		</View>
	);
}

const useStyles = themedStyles((palette) => ({
	group: {
		flexDirection: 'row',
		flexWrap: 'wrap',
		borderRadius: measures.radius,
		backgroundColor: palette.pressed,
	},
	segment: {
		flexGrow: 1,
		minHeight: measures.touch,
		minWidth: measures.touch,
		paddingHorizontal: 8,
		alignItems: 'center',
		justifyContent: 'center',
		borderRadius: measures.radius,
	},
	pressed: { backgroundColor: palette.divider },
	chosen: { backgroundColor: palette.accentFill },
}));
