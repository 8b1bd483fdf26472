import { haptics } from '#/services/haptics';
import { noticesSlice, type Notice } from './slices/notices';
import type { ConsoleStore } from './store';

/** Shows messages on whichever screen is open. */
export type Notifier = ReturnType<typeof createNotifier>;

export const createNotifier = (store: ConsoleStore) => ({
	/** Gives the notice's id. */
	notify(notice: Notice): string {
		if (notice.tone !== 'ok') haptics.failure();
		return store.dispatch(noticesSlice.actions.raised(notice)).payload.id;
	},
	dismissNotice(id: string): void {
		store.dispatch(noticesSlice.actions.dismissed(id));
	},
});
