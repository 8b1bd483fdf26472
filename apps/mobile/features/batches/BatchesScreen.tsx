import type { BatchPreset } from '@plc/records';
import { router } from 'expo-router';
import { useState } from 'react';
import { profileName } from '#/features/plc/profile-text';
import { message, t } from '#/i18n';
import { withDots } from '#/i18n/join';
import { useRuntime } from '#/states/RuntimeProvider';
import { useCountOf } from '#/states/counts';
import { resolveProfile, useCollection } from '#/states/selectors';
import type { RunPlan } from '#/states/slices/run';
import { Badge } from '#/ui/Badge';
import { Button } from '#/ui/Button';
import { Card } from '#/ui/Card';
import { EmptyState } from '#/ui/EmptyState';
import { Row } from '#/ui/Layout';
import { LongList } from '#/ui/LongList';
import { Screen } from '#/ui/Screen';
import { ThemedText } from '#/ui/ThemedText';
import { planRun } from './run-plan';
import { StartSheet } from './StartSheet';
import { useRunBlock } from './useRunBlock';

function BatchCard({
	preset,
	onPlan,
}: {
	preset: BatchPreset;
	onPlan(plan: RunPlan | null): void;
}) {
	const runtime = useRuntime();
	const { id, name, profileId } = preset;
	const profiles = useCollection('profiles');
	const count = useCountOf('steps')(id);
	const block = useRunBlock(id, profileId);
	return (
		<Card>
			<ThemedText kind="rowTitle">{name}</ThemedText>
			<ThemedText tone="soft">
				{withDots(
					t('batches.stepCount', { count }),
					resolveProfile(profiles, profileId) &&
						profileName(profiles, profileId),
				)}
			</ThemedText>
			{block && <Badge icon="alert-circle" tone="warning" text={block} />}
			<Row wrap style={{ marginTop: 6 }}>
				<Button
					icon="play"
					label={t('batches.run')}
					name={t('common.runNamed', { name })}
					disabled={block !== null}
					onPress={() => onPlan(planRun(runtime, preset))}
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
}

export default function BatchesScreen() {
	const presets = useCollection('presets');
	const [plan, setPlan] = useState<RunPlan | null>(null);
	const hasPresets = presets.length > 0;
	return (
		<Screen
			ownScroll={hasPresets}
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
			{hasPresets ? (
				<LongList
					items={presets}
					keyOf={({ id }) => id}
					render={(preset) => <BatchCard preset={preset} onPlan={setPlan} />}
					rowHeight={120}
				/>
			) : (
				<EmptyState icon="layers-outline" {...message('batches.empty')} />
			)}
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
