import { useIsFocused } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable, { type SortableGridRenderItem } from 'react-native-sortables';
import { t } from '#/i18n';
import { measures } from '#/styles/measures';
import { Button } from './Button';
import { Card } from './Card';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { ThemedText } from './ThemedText';

type Item = { id: string; text: string };

export type SortableRowsProps = {
	items: Item[];
	onReorder(ids: string[]): void;
};

export default function SortableRows({ items, onReorder }: SortableRowsProps) {
	const isFocused = useIsFocused();
	const scroller = useAnimatedRef<Animated.ScrollView>();
	const renderItem: SortableGridRenderItem<Item> = ({
		item: { id, text: name },
		index,
	}) => {
		const move = (by: number) => {
			const ids = items.map((item) => item.id).filter((other) => other !== id);
			ids.splice(index + by, 0, id);
			onReorder(ids);
		};
		return (
			<Card>
				<Row gap={0}>
					<Sortable.Handle>
						<View testID={`drag ${name}`} style={styles.handle}>
							<Icon name="reorder-three" size={28} />
						</View>
					</Sortable.Handle>
					<Column grow>
						<ThemedText tone="strong">{name}</ThemedText>
					</Column>
					<Button
						iconOnly
						icon="arrow-up"
						label={t('reorder.up', { name })}
						disabled={index === 0}
						onPress={() => move(-1)}
					/>
					<Button
						iconOnly
						icon="arrow-down"
						label={t('reorder.down', { name })}
						disabled={index === items.length - 1}
						onPress={() => move(1)}
					/>
				</Row>
			</Card>
		);
	};
	return (
		<Animated.ScrollView ref={scroller} contentContainerStyle={styles.content}>
			<ThemedText tone="muted">{t('reorder.hint')}</ThemedText>
			<Sortable.Grid
				// On iOS a grid's gestures can be lost while another tab is open.
				key={String(isFocused)}
				customHandle
				data={items}
				renderItem={renderItem}
				rowGap={measures.rowGap}
				scrollableRef={scroller}
				dragActivationDelay={0}
				activeItemScale={1.02}
				activeItemShadowOpacity={0}
				onDragEnd={({ data }) => onReorder(data.map(({ id }) => id))}
			/>
		</Animated.ScrollView>
	);
}

const styles = StyleSheet.create({
	content: { gap: measures.tileGap, padding: measures.gutter },
	handle: {
		width: measures.touch,
		height: measures.touch,
		justifyContent: 'center',
	},
});
