import { moduleKey } from '@plc/fatek';
import { LAST_STATION, type ScanResult } from '@plc/link';
import { router } from 'expo-router';
import { t } from '#/i18n';
import { withDots } from '#/i18n/join';
import { runStateText } from '#/i18n/value-text';
import { useCollection, useConsoleState } from '#/states/selectors';
import { Button } from '#/ui/Button';
import { Card } from '#/ui/Card';
import { Heading } from '#/ui/Heading';
import { Column } from '#/ui/Layout';
import { OpenRow } from '#/ui/OpenRow';
import { ThemedText } from '#/ui/ThemedText';
import type { Sweep } from './useScan';

function FoundPlc({ plc }: { plc: Extract<ScanResult, { kind: 'plc' }> }) {
	const { host, port, station, running } = plc;
	const names = useCollection('profiles')
		.filter(
			(profile) =>
				moduleKey(profile) === moduleKey(plc) &&
				(station === null || profile.station === station),
		)
		.map(({ name }) => name)
		.join(', ');
	const detail = withDots(
		station === null
			? t('discover.stationUnknown')
			: t('discover.station', { station }),
		running === null ? t('discover.stateUnknown') : runStateText(running),
		names && t('discover.saved', { names }),
	);
	const params = { host, port, ...(station !== null && { station }) };
	return (
		<OpenRow
			icon="hardware-chip-outline"
			title={host}
			detail={detail}
			endIcon={names ? 'checkmark-circle' : 'add-circle-outline'}
			onPress={() => router.navigate({ pathname: '/profile', params })}
		/>
	);
}

type Props = {
	sweep: Sweep | null;
	isBusy: boolean;
	onFind(silent: ScanResult): void;
};

/** The PLCs that the latest scan found, and apart from them the hosts that were open but silent. */
export function ScanResults({ sweep, isBusy, onFind }: Props) {
	const results = useConsoleState(({ discovery }) => discovery?.results) ?? [];
	const plcs = results.filter((result) => result.kind === 'plc');
	const silent = results.filter(({ kind }) => kind === 'silent');
	return (
		<>
			{plcs.length > 0 && <Heading text={t('discover.found')} />}
			{plcs.map((plc) => (
				<FoundPlc key={plc.host} plc={plc} />
			))}
			{silent.length > 0 && (
				<>
					<Heading text={t('discover.silent')} />
					<ThemedText tone="muted">{t('discover.silentText')}</ThemedText>
				</>
			)}
			{silent.map((result) => (
				<Column key={result.host}>
					<Card>
						<ThemedText kind="rowTitle" tone="address">
							{result.host}
						</ThemedText>
						{sweep?.host === result.host && (
							<ThemedText tone="muted">
								{sweep.station === null
									? t('discover.notFound')
									: t('discover.finding', {
											station: sweep.station,
											last: LAST_STATION,
										})}
							</ThemedText>
						)}
						<Button
							label={t('discover.find')}
							name={t('discover.findNamed', { host: result.host })}
							disabled={isBusy}
							onPress={() => onFind(result)}
						/>
					</Card>
				</Column>
			))}
		</>
	);
}
