import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Column } from './Layout';
import { ThemedText } from './ThemedText';

type Props = {
	icon: IconName;
	title: string;
	text: string;
	children?: ReactNode;
};

/** Says why there is nothing to show, and offers the next step. */
export function EmptyState({ icon, title, text, children }: Props) {
	return (
		<Column gap={12} style={styles.state}>
			<Icon name={icon} size={56} tone="muted" style={styles.centred} />
			<ThemedText
				role="heading"
				aria-level={2}
				kind="emptyTitle"
				style={styles.centred}
			>
				{title}
			</ThemedText>
			<ThemedText tone="muted" style={styles.centred}>
				{text}
			</ThemedText>
			{children && <Column style={styles.actions}>{children}</Column>}
		</Column>
	);
}

const styles = StyleSheet.create({
	state: {
		flexGrow: 1,
		alignSelf: 'center',
		justifyContent: 'center',
		width: '100%',
		maxWidth: 400,
		paddingHorizontal: 12,
		paddingVertical: 24,
	},
	centred: { textAlign: 'center' },
	actions: { marginTop: 12 },
});
