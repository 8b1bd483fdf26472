import { AppState } from 'react-native';

/** Calls `listener` on each change. Only iOS has `inactive`. */
export function watchAppState(
	listener: (state: 'active' | 'inactive' | 'background') => void,
): () => void {
	const subscription = AppState.addEventListener('change', (state) => {
		if (state !== 'unknown' && state !== 'extension') listener(state);
	});
	return () => subscription.remove();
}

export const isInBackground = () => AppState.currentState === 'background';
