import { statusSource, type Target } from '@plc/link';
import { usePoller } from '#/states/poller-hooks';

const PERIOD_SEC = 1;

export const useStatusPoller = (target: Target) =>
	usePoller(target, statusSource, PERIOD_SEC);
