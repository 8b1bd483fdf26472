import { isChange, type RunProgress, type RunStep } from '@plc/link';
import { changeSummary, outcomeMessage } from './change-text';
import { failureMessage, type Message } from './failure-text';
import { t } from './index';
import { refText } from './value-text';

export function stepText(step: RunStep): string {
	switch (step.kind) {
		case 'read':
			return t('step.reads', { address: refText(step.ref) });
		case 'delay':
			return t('step.delays', { ms: step.ms });
		case 'waitUntil':
			return t('step.waitsUntil', { time: step.time });
		case 'waitFor':
			return t('step.waitsFor', {
				address: refText(step.ref),
				op: step.op,
				value: step.value,
				ms: step.timeoutMs,
			});
		default:
			return changeSummary(step);
	}
}

export const numberedStepText = (step: RunStep, index: number) =>
	t('batches.stepName', { number: index + 1, text: stepText(step) });

const LISTED_STEPS = 6;

function stepNumbers(numbers: number[]): string {
	const [first, ...rest] = numbers;
	if (first === undefined) return t('run.noSteps');
	if (rest.length === 0) return t('run.oneStep', { number: first });
	if (numbers.length <= LISTED_STEPS)
		return t('run.someSteps', { numbers: numbers.join(', ') });
	return t('run.manySteps', {
		total: numbers.length,
		first,
		last: Math.max(...rest),
	});
}

/** Which changes a run made, may have made, and did not make. */
export function changesMadeText(
	steps: readonly RunStep[],
	{ reports }: RunProgress,
): string {
	const numbers = {
		made: [] as number[],
		unsure: [] as number[],
		notMade: [] as number[],
	};
	for (const [index, step] of steps.entries()) {
		if (!isChange(step)) continue;
		const record = reports[index]?.record;
		const isUnsure =
			record?.outcome === 'unknown' ||
			(record?.outcome === 'accepted' && record.after === null);
		numbers[record?.ok ? 'made' : isUnsure ? 'unsure' : 'notMade'].push(
			index + 1,
		);
	}
	return (['made', 'unsure', 'notMade'] as const)
		.filter((group) => group === 'made' || numbers[group].length > 0)
		.map((group) => t(`run.${group}`, { steps: stepNumbers(numbers[group]) }))
		.join(' ');
}

/** Why a run ended early, if it did. */
export function haltMessage({
	failure,
	reports,
	stepIndex,
}: RunProgress): Message | null {
	const record = reports[stepIndex]?.record;
	if (failure?.code === 'changeFailed' && record) return outcomeMessage(record);
	return failure && failureMessage(failure);
}
