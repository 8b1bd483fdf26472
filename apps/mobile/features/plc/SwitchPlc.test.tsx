import { copiesOf } from '@plc/records/testing';
import { fireEvent, screen } from '@testing-library/react-native';
import { LINE_1, LINE_2, startHarness } from '#/testing/harness';
import { SwitchPlc } from './SwitchPlc';

test('the last of many profiles is drawn on scrolling, and can be made active', async () => {
	const others = copiesOf(LINE_2, 49).map((profile, number) => ({
		...profile,
		name: `Press ${number}`,
	}));
	const { render, pass, runtime } = await startHarness({
		records: { profiles: [LINE_1, ...others] },
	});
	render(<SwitchPlc />);
	fireEvent.press(screen.getByLabelText('Switch PLC'));
	expect(screen.queryByText('Press 48')).toBeNull();
	fireEvent.scroll(screen.getByText('Press 0'), {
		nativeEvent: { contentOffset: { y: 1 } },
	});
	fireEvent.press(screen.getByText('Press 48'));
	await pass(100);
	expect(runtime.getRecordStore().records.profiles.at(-1)).toMatchObject({
		isActive: true,
	});
});
