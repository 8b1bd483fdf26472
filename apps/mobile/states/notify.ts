import { haptics } from '#/services/haptics';
import { noticesSlice, type Notice } from './slices/notices';
import { store } from './store';

/** Shows a message on whichever screen is open, and gives its id. */
export function notify(notice: Notice): string {
	if (notice.tone !== 'ok') haptics.failure();
	return store.dispatch(noticesSlice.actions.raised(notice)).payload.id;
}

export function dismissNotice(id: string): void {
	store.dispatch(noticesSlice.actions.dismissed(id));
}
