import type { ReactNode } from 'react';
import { useAnnouncement } from '#/hooks/useAnnouncement';
import { typeScale } from '#/styles/fonts';
import { measures } from '#/styles/measures';
import { themedStyles } from '#/styles/theme';
import { Column } from './Layout';
import { ThemedText } from './ThemedText';

export type FieldProps = { label: string; hint?: string; error?: string };

/** A control's label above it, and its error or hint below. */
export function FieldFrame({
	label,
	hint,
	error,
	children,
}: FieldProps & { children: ReactNode }) {
	useAnnouncement(error && `${label}. ${error}`);
	return (
		<Column gap={4}>
			<ThemedText aria-hidden kind="label" tone="soft">
				{label}
			</ThemedText>
			{children}
			{error ? (
				<ThemedText role="alert" kind="label" tone="danger">
					{error}
				</ThemedText>
			) : (
				!!hint && (
					<ThemedText kind="caption" tone="muted">
						{hint}
					</ThemedText>
				)
			)}
		</Column>
	);
}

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
	faulty: { borderColor: palette.danger },
}));
