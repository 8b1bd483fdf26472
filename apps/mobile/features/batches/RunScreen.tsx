import { isUnderWay, type RunStep, type StepReport } from '@plc/link';
import { format } from 'date-fns/format';
import { memo, useEffect } from 'react';
import { PlcHeader } from '#/features/plc/PlcHeader';
import { message, t } from '#/i18n';
import { outcomeMessage } from '#/i18n/change-text';
import {
	changesMadeText,
	haltMessage,
	numberedStepText,
	sawText,
} from '#/i18n/run-text';
import { useIsInView } from '#/states/in-view';
import { useRuntime } from '#/states/RuntimeProvider';
import { useConsoleState } from '#/states/selectors';
import { Badge } from '#/ui/Badge';
import { Callout } from '#/ui/Callout';
import { Card } from '#/ui/Card';
import { EmptyState } from '#/ui/EmptyState';
import { Column } from '#/ui/Layout';
import { LEAST_DRAW_DISTANCE, LongList } from '#/ui/LongList';
import { ProgressBar } from '#/ui/ProgressBar';
import { Screen } from '#/ui/Screen';
import { ThemedText } from '#/ui/ThemedText';

const LOOKS = {
	pending: { icon: 'ellipse-outline', tone: 'muted' },
	skipped: { icon: 'remove-circle-outline', tone: 'muted' },
	active: { icon: 'play-circle', tone: 'accent' },
	done: { icon: 'checkmark-circle', tone: 'ok' },
	halted: { icon: 'alert-circle', tone: 'danger' },
} as const;

/** The title, the PLC's header, the summary, the run bar and the tabs. */
const BARS_HEIGHT = 312;

type StepProps = {
	step: RunStep;
	index: number;
	report: StepReport;
	isOver: boolean;
};

const StepCard = memo(function StepCard({
	step,
	index,
	report,
	isOver,
}: StepProps) {
	const { raw, until, record, wasAlreadyRunning } = report;
	const state = isOver && report.state === 'pending' ? 'skipped' : report.state;
	return (
		<Card selected={state === 'active'}>
			<ThemedText kind="action">{numberedStepText(step, index)}</ThemedText>
			<Badge {...LOOKS[state]} text={t(`run.stepStates.${state}`)} />
			{until !== undefined && state === 'active' && (
				<ThemedText>
					{t('run.until', { time: format(until, 'EEE d MMM yyyy, HH:mm:ss') })}
				</ThemedText>
			)}
			{raw !== undefined && 'ref' in step && (
				<ThemedText>
					{sawText(step.ref, raw, step.kind === 'waitFor' && step.signed)}
				</ThemedText>
			)}
			{record && <ThemedText>{outcomeMessage(record).title}</ThemedText>}
			{wasAlreadyRunning && <ThemedText>{t('run.alreadyRunning')}</ThemedText>}
		</Card>
	);
});

const renderStep = (props: StepProps) => <StepCard {...props} />;

export default function RunScreen() {
	const { dismissNotice } = useRuntime();
	const run = useConsoleState((state) => state.run);
	const isInView = useIsInView();
	const noticeId = run?.noticeId;
	// This screen says all that the notice does.
	useEffect(() => {
		if (isInView && noticeId) dismissNotice(noticeId);
	}, [isInView, noticeId, dismissNotice]);
	if (!run)
		return (
			<Screen title={t('run.title')}>
				<EmptyState icon="layers-outline" {...message('run.empty')} />
			</Screen>
		);
	const { name, target, steps, progress } = run;
	const isOver = !isUnderWay(progress);
	const halt = haltMessage(progress);
	const summary = (
		<Column gap={6}>
			<ThemedText role="heading" aria-level={2} kind="title">
				{t(`run.states.${progress.state}`)}
			</ThemedText>
			<ProgressBar
				name={t('batches.steps')}
				done={progress.reports.filter(({ state }) => state === 'done').length}
				total={steps.length}
			/>
			<ThemedText tone={isOver ? 'strong' : 'muted'}>
				{isOver ? changesMadeText(steps, progress) : t('run.keepOpen')}
			</ThemedText>
		</Column>
	);
	return (
		<Screen
			isForm
			ownScroll
			title={name}
			pinned={<PlcHeader target={target} />}
			feedback={halt && <Callout tone="danger" {...halt} />}
			footer={summary}
		>
			<LongList
				items={steps.map((step, index) => ({
					step,
					index,
					report: progress.reports[index] as StepReport,
					isOver,
				}))}
				keyOf={({ index }) => String(index)}
				render={renderStep}
				rowHeight={64}
				barsHeight={BARS_HEIGHT}
				drawDistance={LEAST_DRAW_DISTANCE}
				leastColumn={Infinity}
				followedIndex={progress.stepIndex}
			/>
		</Screen>
	);
}
