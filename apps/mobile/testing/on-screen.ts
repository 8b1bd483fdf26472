import { act, fireEvent, screen } from '@testing-library/react-native';
import { ActionSheetIOS } from 'react-native';

type Name = string | RegExp;

export const button = (name: Name) => screen.queryByRole('button', { name });
export const toggle = (name: Name) => screen.queryByRole('switch', { name });
export const row = (name: Name) => screen.queryByLabelText(name);

export const flip = (name: Name) =>
	fireEvent.press(screen.getByRole('switch', { name, disabled: false }));

export const type = (label: string, text: string) =>
	fireEvent.changeText(screen.getByLabelText(label), text);

export const expectText = (text: Name) =>
	expect(screen.getAllByText(text)[0]).toBeOnTheScreen();

export const expectRow = (name: Name) =>
	expect(screen.getByLabelText(name)).toBeOnTheScreen();

/** Picks by its text from an iOS picker, which is an action sheet or a wheel. */
export function choose(label: string, option: string): void {
	const actionSheet = jest
		.spyOn(ActionSheetIOS, 'showActionSheetWithOptions')
		.mockReset()
		.mockImplementation(() => undefined);
	fireEvent.press(screen.getByRole('button', { name: label }));
	const [sheet, onPick] = actionSheet.mock.lastCall ?? [];
	const wheel = sheet
		? null
		: screen.UNSAFE_getAllByProps({ 'aria-label': label, mode: 'dropdown' })[0];
	const options =
		sheet?.options ?? wheel?.props.children.map(({ props }) => props.label);
	expect(options).toContain(option);
	const index = options.indexOf(option);
	act(() =>
		onPick ? onPick(index) : wheel?.props.onValueChange(option, index),
	);
}
