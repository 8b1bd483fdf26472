import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from './Layout';
import { ThemedText } from './ThemedText';

/** A section's heading, with its actions at the far end. */
export function Heading({
	text,
	children,
}: {
	text: string;
	children?: ReactNode;
}) {
	return (
		<Row spread wrap style={styles.heading}>
			<ThemedText role="heading" aria-level={2} kind="section" tone="soft">
				{text}
			</ThemedText>
			{children}
		</Row>
	);
}

const styles = StyleSheet.create({ heading: { marginTop: 4 } });
