import type { z } from 'zod';
import { presetSchema, stepSchema, type BatchStep } from '../model/batch';
import {
	checkActionProfiles,
	checkStepLinks,
	findDuplicate,
} from '../model/references';
import { findById, type Records } from '../model/records';
import type { Device } from '../model/site';
import {
	change,
	keepIfEqual,
	revise,
	upsert,
	without,
	withoutId,
	withValid,
	type Draft,
	type EditResult,
} from './edit';

const stepListSchema = stepSchema.array();

function replaceSteps(all: BatchStep[], presetId: string, steps: BatchStep[]) {
	const old = all.filter((step) => step.presetId === presetId);
	if (keepIfEqual(old, steps) === old) return all;
	return [
		...all.filter((step) => step.presetId !== presetId),
		...steps.map((step) => keepIfEqual(findById(old, step.id) ?? step, step)),
	];
}

/** `drafts` become the preset's only steps, in the order given. */
export const savePreset = (
	records: Records,
	draft: z.input<typeof presetSchema>,
	drafts: readonly Draft<z.input<typeof stepSchema>, 'presetId' | 'position'>[],
): EditResult =>
	withValid(presetSchema, draft, (preset) => {
		const placed = drafts.map((step, position) => ({
			...step,
			presetId: preset.id,
			position,
		}));
		return withValid(stepListSchema, placed, (steps) =>
			change(
				records,
				{
					presets: upsert(records.presets, preset),
					steps: replaceSteps(records.steps, preset.id, steps),
				},
				(changed) =>
					findDuplicate('steps', changed.steps) ??
					checkStepLinks({ ...changed, steps }) ??
					checkActionProfiles(changed),
			),
		);
	});

export const deletePreset = (records: Records, id: string): EditResult =>
	change(records, {
		presets: withoutId(records.presets, id),
		steps: without(records.steps, (step) => step.presetId === id),
		devices: revise(records.devices, (device) =>
			device.presetId === id ? { ...device, presetId: null } : device,
		),
	});

/** The actions that have to move if the batch is tied to `profileId`. */
export const actionsToMove = (
	records: Records,
	presetId: string,
	profileId: string | null,
) =>
	records.devices.filter(
		(device) =>
			device.presetId === presetId &&
			profileId !== null &&
			device.profileId !== profileId,
	);

/** The batch that has to move if `action` is saved, with its other actions, or null. */
export function batchToMove(
	records: Records,
	action: Pick<Device, 'id' | 'presetId' | 'profileId'>,
) {
	const preset = findById(records.presets, action.presetId);
	if (!preset?.profileId || preset.profileId === action.profileId) return null;
	const actions = actionsToMove(records, preset.id, action.profileId);
	return { preset, otherActions: withoutId(actions, action.id) };
}

/**
 * Ties a batch and all its actions to one profile. An editor passes the result
 * to `savePreset` or `saveDevice`, so that one save does both.
 */
export const moveBatch = (
	records: Records,
	presetId: string,
	profileId: string,
): Records => ({
	...records,
	presets: revise(records.presets, (preset) =>
		preset.id === presetId ? { ...preset, profileId } : preset,
	),
	devices: revise(records.devices, (device) =>
		device.presetId === presetId ? { ...device, profileId } : device,
	),
});
