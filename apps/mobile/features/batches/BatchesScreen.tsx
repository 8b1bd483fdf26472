import { router } from 'expo-router';
import { useState } from 'react';
import { profileName } from '#/features/plc/profile-text';
import { t } from '#/i18n';
import { resolveProfile, useCollection } from '#/states/selectors';
import type { RunPlan } from '#/states/slices/run';
import { measures } from '#/styles/measures';
import { Button } from '#/ui/Button';
import { Card } from '#/ui/Card';
import { EmptyState } from '#/ui/EmptyState';
import { Grid, Row } from '#/ui/Layout';
import { Screen } from '#/ui/Screen';
import { Txt } from '#/ui/Txt';
import { planRun, stepsOf } from './run-plan';
import { StartSheet } from './StartSheet';

export default function BatchesScreen() {
	const presets = useCollection('presets');
	const allSteps = useCollection('steps');
	const profiles = useCollection('profiles');
	const [plan, setPlan] = useState<RunPlan | null>(null);
	return (
		<Screen
			title={t('batches.title')}
			footer={
				<Button
					look="main"
					icon="add"
					label={t('batches.create')}
					onPress={() => router.navigate('/more/batch')}
				/>
			}
		>
			{presets.length === 0 && (
				<EmptyState
					icon="layers-outline"
					title={t('batches.emptyTitle')}
					text={t('batches.emptyText')}
				/>
			)}
			<Grid least={measures.cardColumn} gap={measures.rowGap}>
				{presets.map((preset) => {
					const { id, name, profileId } = preset;
					const steps = stepsOf(allSteps, id).length;
					return (
						<Card key={id}>
							<Txt kind="rowTitle" tone="strong">
								{name}
							</Txt>
							<Txt tone="soft">
								{t('batches.detail', {
									steps,
									profile: profileName(profiles, profileId),
								})}
							</Txt>
							<Row wrap style={{ marginTop: 6 }}>
								<Button
									icon="play"
									label={t('batches.run')}
									name={t('common.runNamed', { name })}
									disabled={steps === 0 || !resolveProfile(profiles, profileId)}
									onPress={() => setPlan(planRun(preset))}
								/>
								<Button
									icon="create-outline"
									label={t('common.edit')}
									name={t('common.editNamed', { name })}
									onPress={() =>
										router.navigate({ pathname: '/more/batch', params: { id } })
									}
								/>
							</Row>
						</Card>
					);
				})}
			</Grid>
			{plan && (
				<StartSheet
					plan={plan}
					onStarted={() => router.navigate('/more/run')}
					onClose={() => setPlan(null)}
				/>
			)}
		</Screen>
	);
}
