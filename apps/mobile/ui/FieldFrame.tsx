import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useAnnouncement } from '#/hooks/useAnnouncement';
import { typeScale } from '#/styles/fonts';
import { measures } from '#/styles/measures';
import { themedStyles } from '#/styles/theme';
import { Column, Row } from './Layout';
import { BAR_GROWTH, BarText, ThemedText } from './ThemedText';

export type FieldProps = {
	label: string;
	hint?: string;
	error?: string;
	/** The compact form, for a `FieldRow`: its least width. The label goes inside the box. */
	compactWidth?: number;
};

type FrameProps = FieldProps & { children: ReactNode };

const FieldError = ({ text }: { text: string }) => (
	<ThemedText role="alert" kind="label" tone="danger">
		{text}
	</ThemedText>
);

/** A control's label above it, and its error or hint below. */
export function FieldFrame(props: FrameProps) {
	const { label, hint, error, compactWidth, children } = props;
	useAnnouncement(error && `${label}. ${error}`);
	if (compactWidth) return <CompactFrame {...props} width={compactWidth} />;
	return (
		<Column gap={4}>
			<ThemedText aria-hidden kind="label" tone="soft">
				{label}
			</ThemedText>
			{children}
			{error ? (
				<FieldError text={error} />
			) : (
				!!hint && <ThemedText kind="caption">{hint}</ThemedText>
			)}
		</Column>
	);
}

function CompactFrame({
	label,
	error,
	width,
	children,
}: FrameProps & { width: number }) {
	const growth = Math.min(useWindowDimensions().fontScale, BAR_GROWTH);
	return (
		<View style={{ flexGrow: width, flexShrink: 1, flexBasis: width * growth }}>
			<BarText>
				{children}
				<View aria-hidden style={styles.innerLabel}>
					<ThemedText
						kind="fieldLabel"
						tone={error ? 'danger' : 'muted'}
						numberOfLines={1}
					>
						{label}
					</ThemedText>
				</View>
			</BarText>
		</View>
	);
}

/** Compact fields, chips and buttons on one line. A compact field has no room for its error, so it shows here. */
export function FieldRow({
	error,
	children,
}: {
	error?: string;
	children: ReactNode;
}) {
	return (
		<Column gap={4}>
			<Row wrap gap={6}>
				{children}
			</Row>
			{!!error && <FieldError text={error} />}
		</Column>
	);
}

const styles = StyleSheet.create({
	innerLabel: {
		position: 'absolute',
		top: 4,
		left: 9,
		right: 4,
		pointerEvents: 'none',
	},
});

export const useFieldStyles = themedStyles((palette) => ({
	box: {
		minHeight: measures.touch,
		borderRadius: measures.radius,
		borderWidth: 1,
		borderColor: palette.outline,
		backgroundColor: palette.raised,
	},
	text: {
		...typeScale.input,
		color: palette.strong,
		paddingHorizontal: 12,
		width: '100%',
	},
	compact: { paddingHorizontal: 8, paddingTop: 16, paddingBottom: 0 },
	faulty: { borderColor: palette.danger },
}));
