import { router } from 'expo-router';
import { createContext, useContext, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import {
	KeyboardAwareScrollView,
	KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { t } from '#/i18n';
import { measures } from '#/styles/measures';
import { themedStyles } from '#/styles/theme';
import { Button } from './Button';
import { Txt } from './Txt';

/** How far above the window's bottom edge screens end. */
export const DockHeightContext = createContext(0);

type Props = {
	title: string;
	/** A tab's first screen has a large title and no way back. */
	isRoot?: boolean;
	/** Caps the width on tablets. */
	isForm?: boolean;
	/** The content is a list that scrolls by itself. */
	ownScroll?: boolean;
	actions?: ReactNode;
	/** Stays under the title while the content scrolls. */
	pinned?: ReactNode;
	footer?: ReactNode;
	children: ReactNode;
};

export function Screen({
	title,
	isRoot,
	isForm,
	ownScroll,
	actions,
	pinned,
	footer,
	children,
}: Props) {
	const styles = useStyles();
	const { top, left, right } = useSafeAreaInsets();
	const dockHeight = useContext(DockHeightContext);
	const [footerHeight, setFooterHeight] = useState(0);
	const width = [
		styles.centred,
		{ maxWidth: isForm ? measures.formWidth : measures.pageWidth },
	];
	return (
		<View
			style={[
				styles.screen,
				{ paddingTop: top, paddingLeft: left, paddingRight: right },
			]}
		>
			<View style={[styles.header, isRoot && styles.rootHeader]}>
				{!isRoot && (
					<Button
						iconOnly
						icon="chevron-back"
						label={t('common.back')}
						onPress={router.back}
					/>
				)}
				<Txt
					role="heading"
					aria-level={1}
					kind={isRoot ? 'tabTitle' : 'rowTitle'}
					tone="strong"
					numberOfLines={2}
					maxFontSizeMultiplier={1.3}
					style={[styles.title, !isRoot && styles.stackTitle]}
				>
					{title}
				</Txt>
				<View style={styles.actions}>{actions}</View>
			</View>
			{pinned && <View style={[width, styles.pinned]}>{pinned}</View>}
			{ownScroll ? (
				<View style={[width, styles.fill]}>{children}</View>
			) : (
				<KeyboardAwareScrollView
					tabIndex={0}
					bottomOffset={footerHeight + measures.touch}
					keyboardShouldPersistTaps="handled"
					style={styles.fill}
					contentContainerStyle={[width, styles.content]}
				>
					{children}
				</KeyboardAwareScrollView>
			)}
			{footer && (
				<KeyboardStickyView offset={{ opened: dockHeight }}>
					<View
						style={[width, styles.footer]}
						onLayout={(event) =>
							setFooterHeight(event.nativeEvent.layout.height)
						}
					>
						{footer}
					</View>
				</KeyboardStickyView>
			)}
		</View>
	);
}

const useStyles = themedStyles((palette) => ({
	screen: { flex: 1, backgroundColor: palette.page },
	fill: { flex: 1 },
	centred: { width: '100%', alignSelf: 'center' },
	header: {
		minHeight: measures.stackHeader,
		width: '100%',
		maxWidth: measures.pageWidth,
		alignSelf: 'center',
		flexDirection: 'row',
		alignItems: 'center',
	},
	rootHeader: { minHeight: measures.tabHeader, paddingLeft: measures.gutter },
	title: { flex: 1 },
	stackTitle: { textAlign: 'center' },
	actions: { minWidth: measures.touch, flexDirection: 'row' },
	pinned: { paddingHorizontal: measures.gutter, paddingBottom: 4 },
	content: {
		flexGrow: 1,
		gap: measures.tileGap,
		padding: measures.gutter,
		paddingTop: 8,
	},
	footer: {
		gap: measures.rowGap,
		paddingHorizontal: measures.gutter,
		paddingVertical: 8,
		backgroundColor: palette.page,
	},
}));
