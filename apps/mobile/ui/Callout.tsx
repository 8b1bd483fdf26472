import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '#/hooks/useAnnouncement';
import { measures } from '#/styles/measures';
import { themedStyles } from '#/styles/theme';
import { Icon } from './Icon';
import { Column } from './Layout';
import { ThemedText } from './ThemedText';

const ICONS = {
	soft: 'information-circle',
	ok: 'checkmark-circle',
	warning: 'warning',
	danger: 'alert-circle',
} as const;

export type CalloutProps = {
	tone: keyof typeof ICONS;
	title?: string;
	text?: string;
	/** A screen reader speaks it as it appears. Errors always are, unless this is false. */
	isAnnounced?: boolean;
	children?: ReactNode;
};

/** A boxed message: a hint, a result, a warning or an error. */
export function Callout({
	tone,
	title,
	text,
	isAnnounced,
	children,
}: CalloutProps) {
	const styles = useStyles();
	const isAlert = isAnnounced ?? tone === 'danger';
	useAnnouncement(isAlert && [title, text].filter(Boolean).join('. '));
	return (
		<View role={isAlert ? 'alert' : 'none'} style={styles.callout}>
			<Icon name={ICONS[tone]} tone={tone} size={20} />
			<Column grow gap={2}>
				{!!title && (
					<ThemedText kind="action" tone={tone === 'soft' ? 'strong' : tone}>
						{title}
					</ThemedText>
				)}
				{!!text && <ThemedText>{text}</ThemedText>}
			</Column>
			{children}
		</View>
	);
}

const useStyles = themedStyles((palette) => ({
	callout: {
		flexDirection: 'row',
		alignItems: 'flex-start',
		gap: 8,
		padding: 12,
		borderRadius: measures.radius,
		backgroundColor: palette.pressed,
	},
}));
