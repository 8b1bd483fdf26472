import { setPreferences } from '@plc/records';
import { useState } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useSingleFlight } from '#/hooks/useSingleFlight';
import { t } from '#/i18n';
import { useRuntime } from '#/states/RuntimeProvider';
import { Button } from '#/ui/Button';
import { Callout } from '#/ui/Callout';
import { Screen } from '#/ui/Screen';

export function SafetyPoints() {
	return (['moves', 'check', 'stop'] as const).map((point) => (
		<Callout
			key={point}
			tone="soft"
			title={t(`safety.${point}Title`)}
			text={t(`safety.${point}`)}
		/>
	));
}

export function FirstLaunch() {
	const { saveRecords } = useRuntime();
	const [error, setError] = useState<string | null>(null);
	const [accept, isSaving] = useSingleFlight(async () =>
		setError(
			await saveRecords((records) =>
				setPreferences(records, { safetyAck: true }),
			),
		),
	);
	return (
		<SafeAreaView edges={['bottom']} style={{ flex: 1 }}>
			<Screen
				isRoot
				title={t('safety.title')}
				feedback={error && <Callout tone="danger" text={error} />}
				footer={
					<Button
						look="main"
						label={t('safety.accept')}
						busy={isSaving}
						onPress={accept}
					/>
				}
			>
				<SafetyPoints />
			</Screen>
		</SafeAreaView>
	);
}
