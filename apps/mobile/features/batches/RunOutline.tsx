import { cautionFor, refKey } from '@plc/fatek';
import { isChange, type RunStep } from '@plc/link';
import { t } from '#/i18n';
import { numberedStepText, stepNumbersText } from '#/i18n/run-text';
import { Badge } from '#/ui/Badge';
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
			<ThemedText kind="action" tone="strong">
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
