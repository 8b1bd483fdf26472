import { isChange } from '@plc/link';
import { createSelector } from '@reduxjs/toolkit';
import { t } from '#/i18n';
import { useCountOf } from '#/states/counts';
import { useConsoleState, useProfileFor } from '#/states/selectors';
import type { ConsoleState } from '#/states/store';
import { toRunStep } from './run-plan';

const selectBatchesWithChanges = createSelector(
	[(state: ConsoleState) => state.records.steps],
	(steps) =>
		new Set(
			steps
				.filter((step) => isChange(toRunStep(step)))
				.map(({ presetId }) => presetId),
		),
);

/** Why this batch cannot be run on this profile, if so. The link's state is left to the start sheet, which tries the PLC. */
export function useRunBlock(
	presetId: string | null,
	profileId: string | null,
): string | null {
	const profile = useProfileFor(profileId);
	const countSteps = useCountOf('steps');
	const withChanges = useConsoleState(selectBatchesWithChanges);
	if (!profile)
		return t(profileId === null ? 'link.noActive' : 'link.noConnection');
	if (presetId === null) return t('devices.noBatch');
	if (countSteps(presetId) === 0) return t('batches.isEmpty');
	return profile.readOnly && withChanges.has(presetId)
		? t('batches.isReadOnly', { name: profile.name })
		: null;
}
