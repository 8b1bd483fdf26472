import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '#/hooks/useAnnouncement';
import { measures } from '#/styles/measures';
import { themedStyles } from '#/styles/theme';
import { Glyph } from './Glyph';
import { Column } from './Layout';
import { Txt } from './Txt';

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
	/** News, which a screen reader speaks as it appears. */
	isNews?: boolean;
	/** Two lines then fit in a title bar. */
	isSlim?: boolean;
	children?: ReactNode;
};

export function Callout({
	tone,
	title,
	text,
	isNews,
	isSlim,
	children,
}: CalloutProps) {
	const styles = useStyles();
	const isAlert = isNews ?? tone === 'danger';
	useAnnouncement(isAlert && [title, text].filter(Boolean).join('. '));
	return (
		<View
			role={isAlert ? 'alert' : undefined}
			style={[styles.callout, isSlim && styles.slim]}
		>
			<Glyph name={ICONS[tone]} tone={tone} size={20} />
			<Column grow gap={2}>
				{!!title && (
					<Txt kind="action" tone={tone === 'soft' ? 'strong' : tone}>
						{title}
					</Txt>
				)}
				{!!text && <Txt>{text}</Txt>}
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
	slim: { paddingVertical: 4 },
}));
