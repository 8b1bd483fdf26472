import { router } from 'expo-router';
import { useEffect } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { t } from '#/i18n';
import { useRuntime } from '#/states/RuntimeProvider';
import { isBatchRunning, useConsoleState } from '#/states/selectors';
import { measures } from '#/styles/measures';
import { Button } from '#/ui/Button';
import { Card } from '#/ui/Card';
import { Column, Row } from '#/ui/Layout';
import { BarText, ThemedText } from '#/ui/ThemedText';

/** Above the tabs, and so on every screen, for as long as a batch runs. At launch it reports a run that was cut off. */
export function RunBar() {
	const { stopBatch, reportInterruptedRun } = useRuntime();
	useEffect(() => void reportInterruptedRun(), [reportInterruptedRun]);
	const run = useConsoleState((state) =>
		isBatchRunning(state) ? state.run : null,
	);
	const { left, right } = useSafeAreaInsets();
	if (!run) return null;
	const { name, steps, progress } = run;
	return (
		<BarText>
			<Row
				style={{
					paddingLeft: left + measures.gutter,
					paddingRight: right + measures.gutter,
					paddingVertical: 4,
				}}
			>
				<Column grow>
					<Card
						selected
						name={t('run.open', { name })}
						onPress={() => router.navigate('/more/run', { withAnchor: true })}
					>
						<ThemedText kind="label" tone="strong" numberOfLines={1}>
							{name}
						</ThemedText>
						<ThemedText kind="caption" numberOfLines={1}>
							{t('run.position', {
								number: progress.stepIndex + 1,
								total: steps.length,
							})}
						</ThemedText>
					</Card>
				</Column>
				<Button
					look="main"
					icon="stop"
					label={t('run.stop')}
					busy={progress.state === 'stopping'}
					onPress={stopBatch}
				/>
			</Row>
		</BarText>
	);
}
