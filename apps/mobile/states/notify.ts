import { haptics } from '#/services/haptics';
import { noticesSlice, type Notice } from './slices/notices';
import { store } from './store';

/** Shows a message over whichever screen is open. */
export function notify(notice: Notice): void {
	if (notice.tone !== 'ok') haptics.failure();
	store.dispatch(noticesSlice.actions.raised(notice));
}

export function dismissNotice(id: string): void {
	store.dispatch(noticesSlice.actions.dismissed(id));
}
