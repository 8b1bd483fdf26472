import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { InViewContext } from '#/hooks/useIsInView';
import { layOutLists } from '#/testing/lay-out-lists';
import { LongList } from './LongList';

it('leaves a hidden list alone, and is up to date as it returns', async () => {
	const list = (unit, isInView) => (
		<InViewContext value={isInView}>
			<LongList
				items={[1]}
				keyOf={String}
				rowHeight={60}
				render={(item) => <Text>{`${item} ${unit}`}</Text>}
			/>
		</InViewContext>
	);
	render(list('bar', true));
	layOutLists();
	await screen.findByText('1 bar');
	screen.rerender(list('psi', false));
	expect(screen.getByText('1 bar')).toBeOnTheScreen();
	screen.rerender(list('psi', true));
	expect(screen.getByText('1 psi')).toBeOnTheScreen();
});
