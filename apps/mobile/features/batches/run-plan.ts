import { toRaw } from '@plc/fatek';
import type { RunStep } from '@plc/link';
import { inOrder, type BatchPreset, type BatchStep } from '@plc/records';
import type { Runtime } from '#/states/runtime';
import type { RunPlan } from '#/states/slices/run';

export function toRunStep(step: BatchStep): RunStep {
	if (step.kind !== 'write') return step;
	const { kind, ref, value } = step;
	return {
		kind,
		ref,
		raw: toRaw(value, ref.is32 ? 32 : 16),
		format: value < 0 ? 'SDEC' : 'DEC',
	};
}

export const stepsOf = (steps: BatchStep[], id: string | undefined) =>
	inOrder(steps.filter(({ presetId }) => presetId === id));

/** Freezes the steps and the target. An action gives its own profile. */
export function planRun(
	{ link, store }: Runtime,
	preset: BatchPreset,
	profileId = preset.profileId,
): RunPlan | null {
	const target = link.pinTarget(profileId);
	return (
		target && {
			name: preset.name,
			target,
			steps: stepsOf(store.getState().records.steps, preset.id).map(toRunStep),
		}
	);
}
