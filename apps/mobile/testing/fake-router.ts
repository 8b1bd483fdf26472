// Stands in for expo-router, so that a screen is tested without the navigators.

let params: Record<string, string> = {};

/** What the next screen is opened with. A route's parameters are text. */
export function setParams(next: object = {}): void {
	params = Object.fromEntries(
		Object.entries(next).map(([key, value]) => [key, String(value)]),
	);
}

export const router = {
	navigate: jest.fn((to) => setParams(to.params)),
	back: jest.fn(),
	dismissAll: jest.fn(),
};
export const navigation = { dispatch: jest.fn() };
export const usePreventRemove = jest.fn();
export const useLocalSearchParams = () => params;
export const useNavigation = () => navigation;

export function resetRouter(): void {
	setParams();
	const mocks = [
		...Object.values(router),
		navigation.dispatch,
		usePreventRemove,
	];
	for (const mock of mocks) mock.mockClear();
}
