import { cautionFor, refKey } from '@plc/fatek';
import { isChange, type PinnedTarget, type RunStep } from '@plc/link';
import { useMemo } from 'react';
import {
	FORCED_PERIOD_MS,
	useForcedPoints,
} from '#/features/plc/useForcedPoints';
import { t } from '#/i18n';
import { numberedStepText, stepNumbersText } from '#/i18n/run-text';
import { useValidTarget } from '#/states/targets';
import { Badge } from '#/ui/Badge';
import { Callout } from '#/ui/Callout';
import { Column } from '#/ui/Layout';
import { ThemedText } from '#/ui/ThemedText';

type Props = { steps: readonly RunStep[] };

const cautionOf = (step: RunStep) =>
	step.kind === 'write' ? cautionFor(step.ref) : null;

const numbersWhere = (
	steps: readonly RunStep[],
	matches: (step: RunStep) => unknown,
) => steps.flatMap((step, index) => (matches(step) ? index + 1 : []));

/** What must stay in view however long the list is: the count, Run and Stop, and where the warnings are. */
export function RunSummary({ steps }: Props) {
	const count = steps.filter(isChange).length;
	const warnings = {
		stops: numbersWhere(steps, ({ kind }) => kind === 'stop'),
		runs: numbersWhere(steps, ({ kind }) => kind === 'run'),
		cautions: numbersWhere(steps, cautionOf),
	};
	return (
		<Column gap={2}>
			<ThemedText kind="action">
				{count === 0
					? t('run.noChanges')
					: t('run.changeCount', {
							count,
							steps: t('batches.stepCount', { count: steps.length }),
						})}
			</ThemedText>
			{(['stops', 'runs', 'cautions'] as const).map(
				(kind) =>
					warnings[kind].length > 0 && (
						<Badge
							key={kind}
							icon="warning"
							tone="warning"
							text={t(`run.${kind}`, {
								steps: stepNumbersText(warnings[kind]),
							})}
						/>
					),
			)}
		</Column>
	);
}

/** Names the written points that the programming software has disabled. */
export function ForcedWarning({
	target,
	steps,
}: Props & { target: PinnedTarget }) {
	const written = useMemo(
		() => steps.flatMap((step) => (step.kind === 'write' ? step.ref : [])),
		[steps],
	);
	const forced = useForcedPoints(
		useValidTarget(target),
		written,
		FORCED_PERIOD_MS,
	);
	return (
		forced.length > 0 && (
			<Callout
				isAnnounced
				tone="warning"
				title={t('run.forced', { addresses: forced.join(', ') })}
				text={t('valueSheet.forcedHolds')}
			/>
		)
	);
}

/** Every step in order, with each system address explained where it is first written. */
export function RunSteps({ steps }: Props) {
	const keys = steps.map((step) => step.kind === 'write' && refKey(step.ref));
	return (
		<Column gap={6}>
			{steps.flatMap((step, index) => {
				const caution =
					keys.indexOf(keys[index] as string) === index && cautionOf(step);
				return [
					<ThemedText
						key={index}
						kind={isChange(step) ? 'action' : 'body'}
						tone={isChange(step) ? 'strong' : 'muted'}
					>
						{numberedStepText(step, index)}
					</ThemedText>,
					caution && (
						<ThemedText key={`${index} caution`} kind="caption" tone="warning">
							{t(`caution.${caution}`)}
						</ThemedText>
					),
				];
			})}
		</Column>
	);
}
