import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from './Layout';
import { Txt } from './Txt';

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
			<Txt role="heading" aria-level={2} kind="section" tone="soft">
				{text}
			</Txt>
			{children}
		</Row>
	);
}

const styles = StyleSheet.create({ heading: { marginTop: 4 } });
