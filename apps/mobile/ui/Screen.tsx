import { createContext, useContext, useState, type ReactNode } from 'react';
import { ScrollView, View, type ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { measures } from '#/styles/measures';
import { themedStyles } from '#/styles/theme';
import { CappedScroll } from './CappedScroll';
import { ScreenFooter } from './ScreenFooter';
import { TitleBar, type TitleBarProps } from './TitleBar';

/** Goes between every screen's content and its footer, where it moves no control. */
export const NoticeSlotContext = createContext<ReactNode>(null);

type Props = TitleBarProps & {
	/** Caps the width on tablets, and keeps the focused field clear of the keyboard. */
	isForm?: boolean;
	/** The content is a list that scrolls by itself. */
	ownScroll?: boolean;
	/** Stays under the title while the content scrolls. */
	pinned?: ReactNode;
	/** What has just happened, kept in view above the footer. */
	feedback?: ReactNode;
	footer?: ReactNode;
	children: ReactNode;
};

/** The frame of every screen: title bar, content, notices and footer. */
export function Screen({
	title,
	isRoot,
	actions,
	isForm,
	ownScroll,
	pinned,
	feedback,
	footer,
	children,
}: Props) {
	const styles = useStyles();
	const { top, left, right } = useSafeAreaInsets();
	const notices = useContext(NoticeSlotContext);
	const [footerHeight, setFooterHeight] = useState(0);
	const width = [
		styles.centred,
		{ maxWidth: isForm ? measures.formWidth : measures.pageWidth },
	];
	const scrolling: ScrollViewProps = {
		tabIndex: 0,
		style: styles.fill,
		contentContainerStyle: [width, styles.content],
		keyboardShouldPersistTaps: 'handled',
		children,
	};
	return (
		<View
			style={[
				styles.screen,
				{ paddingTop: top, paddingLeft: left, paddingRight: right },
			]}
		>
			<TitleBar title={title} isRoot={isRoot} actions={actions} />
			{pinned && (
				<View style={width}>
					<CappedScroll share={0.25}>{pinned}</CappedScroll>
				</View>
			)}
			{ownScroll ? (
				<View style={[width, styles.fill]}>{children}</View>
			) : isForm ? (
				<KeyboardAwareScrollView
					{...scrolling}
					bottomOffset={footerHeight + measures.touch}
				/>
			) : (
				<ScrollView {...scrolling} />
			)}
			<View style={width}>{notices}</View>
			{(feedback || footer) && (
				<ScreenFooter
					feedback={feedback}
					onHeight={isForm && !ownScroll ? setFooterHeight : undefined}
				>
					{footer}
				</ScreenFooter>
			)}
		</View>
	);
}

const useStyles = themedStyles((palette) => ({
	screen: { flex: 1, backgroundColor: palette.page },
	fill: { flex: 1 },
	centred: { width: '100%', alignSelf: 'center' },
	content: {
		flexGrow: 1,
		gap: measures.tileGap,
		padding: measures.gutter,
		paddingTop: 8,
	},
}));
