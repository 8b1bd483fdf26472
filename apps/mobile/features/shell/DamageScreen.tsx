import type { Damage } from '@plc/records';
import { useState } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useSingleFlight } from '#/hooks/useSingleFlight';
import { t } from '#/i18n';
import { kindCountTexts } from '#/i18n/import-text';
import { useRuntime } from '#/states/RuntimeProvider';
import { Button } from '#/ui/Button';
import { Callout } from '#/ui/Callout';
import { Screen } from '#/ui/Screen';

function missingLines({ missing, unreadablePages }: Damage): string[] {
	const { preferences, ...records } = missing;
	return [
		...kindCountTexts(records),
		...(unreadablePages > 0
			? [t('dataLoss.unreadablePages', { count: unreadablePages })]
			: []),
		...(preferences ? [t('dataLoss.settings')] : []),
	];
}

type Props = {
	damage: Damage;
	/** Opens the records again, whether they have been recovered or not. */
	onReopen(): Promise<void>;
};

/** Shown at launch in place of the app, until the user accepts what was lost. */
export function DamageScreen({ damage, onReopen }: Props) {
	const { recoverRecords } = useRuntime();
	const [error, setError] = useState<string | null>(null);
	const [open, isBusy] = useSingleFlight(async (mayRecover: boolean) => {
		const reason = mayRecover ? await recoverRecords(damage) : null;
		setError(reason);
		if (!reason) await onReopen();
	});
	const lines = missingLines(damage);
	const isWhole = lines.length === 0;
	const { watchlists, presets, sites, zones } = damage.missing;
	const hasOrphans = !!(watchlists || presets || sites || zones);
	return (
		<SafeAreaView edges={['bottom']} style={{ flex: 1 }}>
			<Screen
				isRoot
				isForm
				title={t(isWhole ? 'dataLoss.repairTitle' : 'dataLoss.title')}
				feedback={error && <Callout tone="danger" text={error} />}
				footer={
					<>
						<Button
							look="main"
							label={t('dataLoss.continue')}
							busy={isBusy}
							onPress={() => open(true)}
						/>
						{!isWhole && (
							<Button
								label={t('common.tryAgain')}
								disabled={isBusy}
								onPress={() => open(false)}
							/>
						)}
					</>
				}
			>
				{damage.isManifestLost && (
					<Callout
						tone="warning"
						title={t('dataLoss.manifestTitle')}
						text={t(isWhole ? 'dataLoss.nothingMissing' : 'dataLoss.rebuilt')}
					/>
				)}
				{!isWhole && (
					<Callout
						tone="danger"
						title={t('dataLoss.missingTitle')}
						text={lines.join('\n')}
					/>
				)}
				{damage.emptyBatches.length > 0 && (
					<Callout
						tone="warning"
						title={t('dataLoss.emptyBatchesTitle')}
						text={damage.emptyBatches.join('\n')}
					/>
				)}
				{!isWhole && (
					<Callout
						tone="soft"
						title={t('dataLoss.nextTitle')}
						text={t('dataLoss.next')}
					/>
				)}
				{hasOrphans && <Callout tone="soft" text={t('dataLoss.orphans')} />}
			</Screen>
		</SafeAreaView>
	);
}
