import { useRef, useState, type Ref } from 'react';
import { ScrollView, View, type ScrollViewProps } from 'react-native';
import { t } from '#/i18n';
import { themedStyles } from '#/styles/theme';
import { Icon } from './Icon';
import { BarText, ThemedText } from './ThemedText';

/** Padding that is out of view is not worth a hint. */
const SLACK = 8;

type Props = ScrollViewProps & { ref?: Ref<ScrollView> };

/** A scrolling area that says when its content goes on, because a cut between two rows looks like the end. */
export function HintedScroll({ style, onLayout, onScroll, ...rest }: Props) {
	const styles = useStyles();
	const sizes = useRef({ content: 0, room: Infinity, offset: 0 });
	const [hasMore, setHasMore] = useState(false);
	function update(change: Partial<typeof sizes.current>) {
		const { content, room, offset } = Object.assign(sizes.current, change);
		setHasMore(content - room - offset > SLACK);
	}
	return (
		<View style={style}>
			<ScrollView
				{...rest}
				persistentScrollbar
				tabIndex={0}
				keyboardShouldPersistTaps="handled"
				scrollEventThrottle={50}
				onLayout={(event) => {
					update({ room: event.nativeEvent.layout.height });
					onLayout?.(event);
				}}
				onContentSizeChange={(_, content) => update({ content })}
				onScroll={(event) => {
					update({ offset: event.nativeEvent.contentOffset.y });
					onScroll?.(event);
				}}
				style={styles.scroll}
			/>
			{hasMore && (
				<View aria-hidden style={styles.edge}>
					<View style={styles.hint}>
						<BarText>
							<Icon name="arrow-down" tone="onAccent" size={14} />
							<ThemedText kind="caption" tone="onAccent">
								{t('common.scrollOn')}
							</ThemedText>
						</BarText>
					</View>
				</View>
			)}
		</View>
	);
}

const useStyles = themedStyles((palette) => ({
	scroll: { flexGrow: 0, flexShrink: 1 },
	edge: {
		position: 'absolute',
		left: 0,
		right: 0,
		bottom: 0,
		alignItems: 'center',
		borderBottomWidth: 1,
		borderColor: palette.accent,
		pointerEvents: 'none',
	},
	hint: {
		flexDirection: 'row',
		alignItems: 'center',
		gap: 4,
		paddingHorizontal: 12,
		paddingVertical: 3,
		borderTopLeftRadius: 12,
		borderTopRightRadius: 12,
		backgroundColor: palette.accentFill,
	},
}));
