import { StyleSheet } from 'react-native';
import type { Tone } from '#/styles/palette';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { ThemedText } from './ThemedText';

export type BadgeProps = { icon: IconName; tone: Tone; text: string };

/** A state, as a word and an icon as well as a colour. */
export function Badge({ icon, tone, text }: BadgeProps) {
	return (
		<Row gap={4} style={styles.badge}>
			<Icon name={icon} tone={tone} size={16} />
			<ThemedText kind="label" tone={tone}>
				{text}
			</ThemedText>
		</Row>
	);
}

const styles = StyleSheet.create({
	badge: { flexShrink: 1, maxWidth: '100%' },
});
