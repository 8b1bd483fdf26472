import type { ViewState } from '@plc/records';
import { useState } from 'react';
import { useRuntime } from '#/states/RuntimeProvider';

/** State that survives a restart. */
export function useSavedView<Key extends keyof ViewState>(key: Key) {
	const { getRecordStore } = useRuntime();
	const [value, setValue] = useState(() => getRecordStore().viewState[key]);
	function save(next: ViewState[Key]) {
		setValue(next);
		getRecordStore().saveViewState({ [key]: next });
	}
	return [value, save] as const;
}
