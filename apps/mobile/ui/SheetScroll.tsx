import { useRef, type ReactNode, type RefObject } from 'react';
import {
	Platform,
	StyleSheet,
	TextInput,
	type LayoutChangeEvent,
	type ScrollView,
	type View,
} from 'react-native';
import { measures } from '#/styles/measures';
import { HintedScroll } from './HintedScroll';

const ROOM_FOR_ERROR = 28;

/** A part of a sheet that scrolls when the sheet is short of room. */
export function SheetScroll({
	onScroll,
	children,
}: {
	onScroll?: () => void;
	children: ReactNode;
}) {
	const scroller = useRef<ScrollView>(null);
	const content = useRef<View>(null);

	// When the keyboard shrinks the sheet, only Android keeps the focused field in view by itself.
	function showFocusedField(event: LayoutChangeEvent) {
		const room = event.nativeEvent.layout.height;
		if (!content.current) return;
		TextInput.State.currentlyFocusedInput()?.measureLayout(
			content.current,
			(_x, top, _width, height) =>
				scroller.current?.scrollTo({
					y: Math.max(0, top + height + ROOM_FOR_ERROR - room),
					animated: false,
				}),
		);
	}
	const isIos = Platform.OS === 'ios';

	return (
		<HintedScroll
			ref={scroller}
			innerViewRef={isIos ? (content as RefObject<View>) : undefined}
			onLayout={isIos ? showFocusedField : undefined}
			onScroll={onScroll}
			style={styles.scroll}
			contentContainerStyle={styles.content}
		>
			{children}
		</HintedScroll>
	);
}

const styles = StyleSheet.create({
	// It gives up height before the sheet's other parts do, but keeps room for one control.
	scroll: { flexShrink: 10_000, minHeight: measures.touch + measures.rowGap },
	content: {
		gap: measures.tileGap,
		paddingHorizontal: measures.gutter,
		paddingTop: measures.rowGap,
		paddingBottom: 4,
	},
});
