import type { Watchlist } from '@plc/records';
import { newId } from '#/services/ids';

export const newWatchlist = (profileId: string | null): Watchlist => ({
	id: newId(),
	name: '',
	profileId,
	refreshSec: 1,
	createdAt: new Date().toISOString(),
});
