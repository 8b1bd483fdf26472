import { statusSource, type Target } from '@plc/link';
import { useLiveFeed } from '#/states/feed-hooks';

const PERIOD_SEC = 1;

export const useStatusFeed = (target: Target) =>
	useLiveFeed(target, statusSource, PERIOD_SEC);
