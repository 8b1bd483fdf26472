import { LIMITS, type BatchStep } from '@plc/records';
import { t } from '#/i18n';
import { problemText } from '#/i18n/problem-text';
import { numberedStepText } from '#/i18n/run-text';
import { Button } from '#/ui/Button';
import { Card } from '#/ui/Card';
import { Heading } from '#/ui/Heading';
import { Column, Row } from '#/ui/Layout';
import { ThemedText } from '#/ui/ThemedText';
import { toRunStep } from './run-plan';

type Props = {
	steps: BatchStep[];
	/** With no step, a new one is wanted. */
	onEdit(step?: BatchStep): void;
	onDelete(step: BatchStep): void;
	onReorder(): void;
};

export function StepList({ steps, onEdit, onDelete, onReorder }: Props) {
	const max = LIMITS.stepsPerPreset;
	const isFull = steps.length >= max;
	return (
		<>
			<Heading text={t('batches.steps')}>
				{steps.length > 1 && (
					<Button
						look="quiet"
						icon="swap-vertical"
						label={t('reorder.start')}
						onPress={onReorder}
					/>
				)}
			</Heading>
			{steps.length === 0 && (
				<ThemedText tone="muted">{t('batches.noSteps')}</ThemedText>
			)}
			{steps.map((step, index) => {
				const name = numberedStepText(toRunStep(step), index);
				return (
					<Row key={step.id} gap={0}>
						<Column grow>
							<Card name={name} onPress={() => onEdit(step)}>
								<ThemedText tone="strong">{name}</ThemedText>
							</Card>
						</Column>
						<Button
							iconOnly
							icon="trash-outline"
							label={t('common.deleteNamed', { name })}
							onPress={() => onDelete(step)}
						/>
					</Row>
				);
			})}
			{isFull && (
				<ThemedText tone="muted">
					{problemText({ code: 'tooManySteps', max })}
				</ThemedText>
			)}
			<Button
				icon="add"
				label={t('batches.addStep')}
				disabled={isFull}
				onPress={() => onEdit()}
			/>
		</>
	);
}
