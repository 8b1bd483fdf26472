import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '#/i18n';
import { measures } from '#/styles/measures';
import { Button } from './Button';
import { BarText, ThemedText } from './ThemedText';

export type TitleBarProps = {
	title: string;
	/** A tab's first screen has a large title and no way back. */
	isRoot?: boolean;
	actions?: ReactNode;
};

/** A screen's title, with Back before it and its actions after it. */
export function TitleBar({ title, isRoot, actions }: TitleBarProps) {
	return (
		<BarText>
			<View style={[styles.bar, isRoot && styles.rootBar]}>
				{!isRoot && (
					<Button
						iconOnly
						icon="chevron-back"
						label={t('common.back')}
						onPress={router.back}
					/>
				)}
				<ThemedText
					role="heading"
					aria-level={1}
					kind={isRoot ? 'tabTitle' : 'rowTitle'}
					numberOfLines={2}
					style={[styles.title, !isRoot && styles.stackTitle]}
				>
					{title}
				</ThemedText>
				<View style={styles.actions}>{actions}</View>
			</View>
		</BarText>
	);
}

const styles = StyleSheet.create({
	bar: {
		minHeight: measures.stackHeader,
		width: '100%',
		maxWidth: measures.pageWidth,
		alignSelf: 'center',
		flexDirection: 'row',
		alignItems: 'center',
	},
	rootBar: { minHeight: measures.tabHeader, paddingLeft: measures.gutter },
	title: { flex: 1 },
	stackTitle: { textAlign: 'center' },
	actions: { minWidth: measures.touch, flexDirection: 'row' },
});
