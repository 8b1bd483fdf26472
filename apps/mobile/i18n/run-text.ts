import { numberAt, widthOf, type RegisterRef } from '@plc/fatek';
import {
	isChange,
	type RunProgress,
	type RunStep,
	type StepReport,
} from '@plc/link';
import { changeSummary, outcomeMessage, sentences } from './change-text';
import { failureMessage, type Message } from './failure-text';
import { t } from './index';
import { refText, valueText } from './value-text';

export function stepText(step: RunStep): string {
	switch (step.kind) {
		case 'read':
			return t('step.reads', { address: refText(step.ref) });
		case 'delay':
			return t('step.delays', { ms: step.ms });
		case 'waitUntil':
			return t('step.waitsUntil', { time: step.time });
		case 'waitFor': {
			const { ref, op, value, signed, timeoutMs: ms } = step;
			const key =
				widthOf(ref) === 1
					? 'waitsFor'
					: signed
						? 'waitsForSigned'
						: 'waitsForUnsigned';
			return t(`step.${key}`, { address: refText(ref), op, value, ms });
		}
		default:
			return changeSummary(step);
	}
}

export const numberedStepText = (step: RunStep, index: number) =>
	t('batches.stepName', { number: index + 1, text: stepText(step) });

/** A Read step's History entry. */
export function readStepText(
	ref: RegisterRef,
	raw: number | undefined,
): string {
	const address = refText(ref);
	return raw === undefined
		? t('step.reads', { address })
		: t('step.readValue', { address, value: valueText(raw, ref, 'DEC') });
}

/** What a read or a condition last saw. A negative value gives both of its readings. */
export function sawText(
	ref: RegisterRef,
	raw: number,
	isSigned: boolean,
): string {
	const value = valueText(raw, ref, 'DEC');
	return isSigned && numberAt(ref, raw, true) < 0
		? t('run.sawSigned', { signed: valueText(raw, ref, 'SDEC'), value })
		: t('run.saw', { value });
}

/** "1, 3 and 5" */
export function listText(items: readonly (string | number)[]): string {
	const last = String(items.at(-1));
	return items.length < 2
		? last
		: t('run.list', { first: items.slice(0, -1).join(', '), last });
}

const LISTED_STEPS = 6;

export const stepNumbersText = (numbers: readonly number[]) =>
	numbers.length > LISTED_STEPS
		? t('run.manySteps', { count: numbers.length, first: numbers[0] })
		: t('run.steps', { count: numbers.length, numbers: listText(numbers) });

/** A change that is under way may already have left. */
function fateOf({ state, record, wasAlreadyRunning }: StepReport) {
	if (wasAlreadyRunning) return 'notNeeded';
	if (!record) return state === 'active' ? 'unsure' : 'notMade';
	if (record.ok) return 'made';
	const { outcome, after } = record;
	return outcome === 'unknown' || (outcome === 'accepted' && after === null)
		? 'unsure'
		: 'notMade';
}

/** Which changes a run made, may have made, and did not make. A run goes in order, so those made come first. */
export function changesMadeText(
	steps: readonly RunStep[],
	{ reports }: RunProgress,
): string {
	const numbersOf = (fate: ReturnType<typeof fateOf>) =>
		steps.flatMap((step, index) =>
			isChange(step) && fateOf(reports[index] as StepReport) === fate
				? index + 1
				: [],
		);
	const [made, unsure, notMade] = [
		numbersOf('made'),
		numbersOf('unsure'),
		numbersOf('notMade'),
	];
	const count = made.length;
	if (count > LISTED_STEPS && unsure.length + notMade.length === 0)
		return t('run.madeAll', { count });
	return sentences(
		count > LISTED_STEPS
			? t('run.madeMany', { count, last: made.at(-1) })
			: count > 0 && t('run.made', { steps: stepNumbersText(made) }),
		count + unsure.length === 0 && t('run.madeNone'),
		unsure.length > 0 && t('run.unsure', { steps: stepNumbersText(unsure) }),
		notMade.length > LISTED_STEPS
			? t('run.notMadeMany', { count: notMade.length, first: notMade[0] })
			: notMade.length > 0 &&
					t('run.notMade', { steps: stepNumbersText(notMade) }),
	);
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
