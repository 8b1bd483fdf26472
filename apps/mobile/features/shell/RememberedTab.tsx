import { router, useSegments } from 'expo-router';
import { useEffect, useRef } from 'react';
import { useRuntime } from '#/states/RuntimeProvider';
import { TABS } from './TabBar';

const [FIRST_TAB] = TABS;

/** Stores which tab is open, and returns to it after a launch that named no screen. */
export function RememberedTab() {
	const { getRecordStore } = useRuntime();
	const segments: string[] = useSegments();
	const [, route, screen] = segments;
	const isLaunch = useRef(true);
	useEffect(() => {
		const store = getRecordStore();
		const open = TABS.find((tab) => tab.route === route);
		const last = TABS.find((tab) => tab.key === store.viewState.tab);
		const isBareLaunch = isLaunch.current && open === FIRST_TAB && !screen;
		isLaunch.current = false;
		if (isBareLaunch && last && last.key !== FIRST_TAB.key)
			router.navigate(`/${last.key}`);
		else if (open) store.saveViewState({ tab: open.key });
	}, [getRecordStore, route, screen]);
	return null;
}
