import { StyleSheet } from 'react-native';
import type { Tone } from '#/styles/palette';
import { Glyph, type GlyphName } from './Glyph';
import { Row } from './Layout';
import { Txt } from './Txt';

export type BadgeProps = { icon: GlyphName; tone: Tone; text: string };

/** A state, as a word and an icon as well as a colour. */
export function Badge({ icon, tone, text }: BadgeProps) {
	return (
		<Row gap={4} style={styles.badge}>
			<Glyph name={icon} tone={tone} size={16} />
			<Txt kind="label" tone={tone}>
				{text}
			</Txt>
		</Row>
	);
}

const styles = StyleSheet.create({
	badge: { flexShrink: 1, maxWidth: '100%' },
});
