import { toRaw } from '@plc/fatek';
import { inOrder, type BatchPreset, type BatchStep } from '@plc/records';
import type { ShownStep } from '#/i18n/run-text';
import { link } from '#/states/link';
import type { RunPlan } from '#/states/slices/run';
import { store } from '#/states/store';

export function toRunStep(step: BatchStep): ShownStep {
	if (step.kind !== 'write') return step;
	const { kind, ref, value } = step;
	return {
		kind,
		ref,
		raw: toRaw(value, ref.is32 ? 32 : 16),
		isNegative: value < 0,
	};
}

export const stepsOf = (steps: BatchStep[], id: string | undefined) =>
	inOrder(steps.filter(({ presetId }) => presetId === id));

/** Freezes the steps and the target. An action gives its own profile. */
export function planRun(
	preset: BatchPreset,
	profileId = preset.profileId,
): RunPlan | null {
	const target = link.fixTarget(profileId);
	return (
		target && {
			name: preset.name,
			target,
			steps: stepsOf(store.getState().records.steps, preset.id).map(toRunStep),
		}
	);
}
