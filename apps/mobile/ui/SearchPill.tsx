import { View } from 'react-native';
import { useAnnouncement } from '#/hooks/useAnnouncement';
import { t } from '#/i18n';
import { typeScale } from '#/styles/fonts';
import { measures } from '#/styles/measures';
import { themedStyles } from '#/styles/theme';
import { Button } from './Button';
import { Icon } from './Icon';
import { BareInput, type TextFieldProps } from './TextField';
import { BAR_GROWTH, BarText, ThemedText } from './ThemedText';

type Props = TextFieldProps & {
	/** A word at the pill's end, in place of its clear button. */
	caption?: string;
};

/** A rounded search field for a `FieldRow`, which also shows its error. The label is its name and its placeholder. */
export function SearchPill({ caption, ...input }: Props) {
	const styles = useStyles();
	const { label, error, value, onChange } = input;
	useAnnouncement(error && `${label}. ${error}`);
	const clear = !caption && value !== '' && (
		<Button
			iconOnly
			icon="close-circle"
			label={t('common.clearText')}
			onPress={() => onChange('')}
		/>
	);
	return (
		<View style={styles.pill}>
			<View style={[styles.outline, !!error && styles.faulty]} />
			<BarText>
				<BareInput
					keypad="literal"
					placeholder={label}
					returnKeyType="search"
					{...input}
					maxFontSizeMultiplier={BAR_GROWTH}
					style={[styles.input, !!caption && styles.captioned]}
				/>
				<View style={styles.icon}>
					<Icon name="search" tone="accent" size={18} />
				</View>
				{!!caption && (
					<View aria-hidden style={styles.caption}>
						<ThemedText kind="fieldLabel" tone="muted">
							{caption}
						</ThemedText>
					</View>
				)}
				{clear}
			</BarText>
		</View>
	);
}

const RADIUS = measures.touch / 2;

const useStyles = themedStyles((palette) => ({
	pill: {
		flexGrow: 200,
		flexShrink: 1,
		flexBasis: 130,
		flexDirection: 'row',
		alignItems: 'center',
	},
	// Drawn behind the input, so that the border takes nothing from its touch size.
	outline: {
		position: 'absolute',
		inset: 0,
		borderRadius: RADIUS,
		borderWidth: 1,
		borderColor: palette.accent,
		backgroundColor: palette.raised,
	},
	faulty: { borderColor: palette.danger },
	input: {
		...typeScale.input,
		position: 'relative',
		flex: 1,
		minWidth: measures.touch,
		minHeight: measures.touch,
		paddingLeft: 38,
		borderRadius: RADIUS,
		color: palette.strong,
	},
	captioned: { paddingRight: 44 },
	caption: { position: 'absolute', right: 14, pointerEvents: 'none' },
	icon: { position: 'absolute', left: 12, pointerEvents: 'none' },
}));
