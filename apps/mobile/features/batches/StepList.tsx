import { LIMITS, type BatchStep } from '@plc/records';
import type { ReactNode } from 'react';
import { t } from '#/i18n';
import { problemText } from '#/i18n/problem-text';
import { numberedStepText } from '#/i18n/run-text';
import { measures } from '#/styles/measures';
import { Button } from '#/ui/Button';
import { Card } from '#/ui/Card';
import { Heading } from '#/ui/Heading';
import { Column, Row } from '#/ui/Layout';
import { LongList } from '#/ui/LongList';
import { ThemedText } from '#/ui/ThemedText';
import { toRunStep } from './run-plan';

/** Two fields and a heading. */
const HEADER_HEIGHT = 226;

type Props = {
	steps: BatchStep[];
	/** The step that was just added, which is brought into view. */
	addedIndex?: number;
	/** With no step, a new one is wanted. */
	onEdit(step?: BatchStep): void;
	onDelete(step: BatchStep): void;
	onReorder(): void;
	/** The batch's own fields, above the steps. */
	children: ReactNode;
};

function StepRow({
	step,
	index,
	onEdit,
	onDelete,
}: Pick<Props, 'onEdit' | 'onDelete'> & { step: BatchStep; index: number }) {
	const name = numberedStepText(toRunStep(step), index);
	return (
		<Row gap={0}>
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
}

export function StepList({
	steps,
	addedIndex,
	onEdit,
	onDelete,
	onReorder,
	children,
}: Props) {
	const max = LIMITS.stepsPerPreset;
	const isFull = steps.length >= max;
	return (
		<LongList
			items={steps}
			keyOf={({ id }) => id}
			render={(step) => (
				<StepRow
					step={step}
					index={steps.indexOf(step)}
					onEdit={onEdit}
					onDelete={onDelete}
				/>
			)}
			rowHeight={measures.touch}
			leastColumn={Infinity}
			followedIndex={addedIndex}
			headerHeight={HEADER_HEIGHT}
			header={
				<>
					{children}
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
				</>
			}
			footer={
				<>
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
			}
		/>
	);
}
