import { Link } from '@plc/link';
import { t } from '#/i18n';
import { clock } from '#/services/clock';
import { newId } from '#/services/ids';
import { dial } from '#/services/socket';
import { logChange, logRequest } from './command-log';
import { stationsSlice } from './slices/stations';
import { store } from './store';

export const link = new Link({
	dial,
	clock,
	newId,
	random: Math.random,
	logChange: logChange,
	onStatus: (key, status) =>
		store.dispatch(stationsSlice.actions.changed({ key, status })),
	onReachability: (target, failure, durationMs) =>
		logRequest(
			target,
			'status',
			t(failure ? 'link.wentOffline' : 'link.cameBack'),
			failure,
			durationMs,
		),
});
