import type { Records } from '@plc/records';
import { createSelector } from '@reduxjs/toolkit';
import { useConsoleState } from './selectors';
import type { ConsoleState } from './store';

const countedBy = <T>(
	pick: (records: Records) => readonly T[],
	parentOf: (child: T) => string,
) =>
	createSelector([(state: ConsoleState) => pick(state.records)], (children) => {
		const counts = new Map<string, number>();
		for (const parent of children.map(parentOf))
			counts.set(parent, (counts.get(parent) ?? 0) + 1);
		return (parentId: string) => counts.get(parentId) ?? 0;
	});

const COUNTERS = {
	watchItems: countedBy(
		(all) => all.watchItems,
		(item) => item.watchlistId,
	),
	steps: countedBy(
		(all) => all.steps,
		(step) => step.presetId,
	),
	zones: countedBy(
		(all) => all.zones,
		(zone) => zone.siteId,
	),
	devices: countedBy(
		(all) => all.devices,
		(device) => device.zoneId,
	),
};

/** How many of these records each parent has, counted in one pass. */
export const useCountOf = (children: keyof typeof COUNTERS) =>
	useConsoleState(COUNTERS[children]);
