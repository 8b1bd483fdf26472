import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useLatest } from '#/hooks/useLatest';
import { t } from '#/i18n';
import { measures } from '#/styles/measures';
import { Button } from './Button';
import { Card } from './Card';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { ThemedText } from './ThemedText';

type Props = {
	text: string;
	isFirst: boolean;
	isLast: boolean;
	isDragged: boolean;
	onStep(by: 1 | -1): void;
	/** `distance` is how far the finger is from where it began. */
	onDrag(distance: number): void;
	onDrop(isReleased: boolean): void;
};

/** One row of a `ReorderList`: a drag handle, its text and two arrows. */
export function ReorderRow(props: Props) {
	const { text: name, isFirst, isLast, isDragged, onStep } = props;
	const latest = useLatest(props);
	const drag = useMemo(
		() =>
			Gesture.Pan()
				.runOnJS(true)
				// Less than the list needs to start scrolling.
				.minDistance(1)
				.onUpdate(({ translationY }) => latest.current.onDrag(translationY))
				.onEnd((_, isReleased) => latest.current.onDrop(isReleased)),
		[latest],
	);
	return (
		<Card selected={isDragged}>
			<Row gap={0}>
				<GestureDetector gesture={drag}>
					<View
						testID={`drag ${name}`}
						collapsable={false}
						style={styles.handle}
					>
						<Icon isFixed name="reorder-three" size={28} />
					</View>
				</GestureDetector>
				<Column grow>
					<ThemedText tone="strong" numberOfLines={2}>
						{name}
					</ThemedText>
				</Column>
				<Button
					iconOnly
					repeatable
					icon="arrow-up"
					label={t('reorder.up', { name })}
					disabled={isFirst}
					onPress={() => onStep(-1)}
				/>
				<Button
					iconOnly
					repeatable
					icon="arrow-down"
					label={t('reorder.down', { name })}
					disabled={isLast}
					onPress={() => onStep(1)}
				/>
			</Row>
		</Card>
	);
}

const styles = StyleSheet.create({
	handle: {
		width: measures.touch,
		height: measures.touch,
		justifyContent: 'center',
	},
});
