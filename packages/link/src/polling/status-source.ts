import { DETAIL_KEY, STATUS_KEY } from '../reading/readings';
import type { PollSource } from './poll-source';

export const statusSource: PollSource = {
	keys: [STATUS_KEY],
	refresh: (station, target, options) => station.readStatus(target, options),
};

export const detailSource: PollSource = {
	keys: [DETAIL_KEY],
	refresh: (station, target, options) => station.readDetail(target, options),
};
