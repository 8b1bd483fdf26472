import { parseInteger } from '@plc/fatek';
import {
	formatSubnet,
	HOSTS_IN_SUBNET,
	LAST_STATION,
	parseSubnet,
	type ScanResult,
} from '@plc/link';
import { LIMITS } from '@plc/records';
import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { t } from '#/i18n';
import { localAccessSteps } from '#/i18n/failure-text';
import { problemText } from '#/i18n/problem-text';
import { runStateText } from '#/i18n/value-text';
import { discoveryPort } from '#/services/network';
import { useConsoleState } from '#/states/selectors';
import { Button } from '#/ui/Button';
import { Callout } from '#/ui/Callout';
import { Card } from '#/ui/Card';
import { EmptyState } from '#/ui/EmptyState';
import { Heading } from '#/ui/Heading';
import { EqualColumns } from '#/ui/Layout';
import { OpenRow } from '#/ui/OpenRow';
import { ProgressBar } from '#/ui/ProgressBar';
import { Screen } from '#/ui/Screen';
import { TextField } from '#/ui/TextField';
import { ThemedText } from '#/ui/ThemedText';
import { useScan } from './useScan';

function FoundPlc({
	host,
	port,
	station,
	running,
}: Extract<ScanResult, { kind: 'plc' }>) {
	const detail = [
		station === null
			? t('discover.stationUnknown')
			: t('discover.station', { station }),
		running === null ? t('discover.stateUnknown') : runStateText(running),
	].join(' · ');
	const params = { host, port, ...(station !== null && { station }) };
	return (
		<OpenRow
			icon="hardware-chip-outline"
			title={host}
			detail={detail}
			onPress={() => router.navigate({ pathname: '/profile', params })}
		/>
	);
}

function Scanner({
	wifiAddress,
	usualPort,
}: {
	wifiAddress: string;
	usualPort: number;
}) {
	const own = parseSubnet(wifiAddress);
	const [subnetText, setSubnetText] = useState(
		own.ok ? formatSubnet(own.value) : '',
	);
	const [portText, setPortText] = useState(String(usualPort));
	const [isTried, setIsTried] = useState(false);
	const { scanResults, checked, sweep, isBusy, scan, find, cancel } = useScan();
	const subnet = parseSubnet(subnetText);
	const port = parseInteger(portText, LIMITS.port.min, LIMITS.port.max);
	const plcs = scanResults.filter((scanResult) => scanResult.kind === 'plc');
	const silent = scanResults.filter(({ kind }) => kind === 'silent');

	function start() {
		setIsTried(true);
		if (subnet.ok && port.ok) void scan(subnet.value, port.value);
	}

	return (
		<Screen
			isForm
			title={t('connections.discover')}
			footer={
				isBusy ? (
					<Button label={t('discover.cancel')} onPress={cancel} />
				) : (
					<Button
						look="main"
						icon="search"
						label={t('discover.scan')}
						onPress={start}
					/>
				)
			}
		>
			<EqualColumns>
				<TextField
					label={t('discover.subnet')}
					keypad="symbols"
					value={subnetText}
					onChange={setSubnetText}
					error={isTried && !subnet.ok ? problemText(subnet.error) : undefined}
				/>
				<TextField
					label={t('profile.port')}
					keypad="digits"
					value={portText}
					onChange={setPortText}
					error={isTried && !port.ok ? problemText(port.error) : undefined}
				/>
			</EqualColumns>
			{checked !== null && (
				<ProgressBar
					name={t('discover.progressName')}
					done={checked}
					total={HOSTS_IN_SUBNET}
				/>
			)}
			<ThemedText tone="muted">
				{checked === null
					? t('discover.hint')
					: t(
							isBusy || checked === HOSTS_IN_SUBNET
								? 'discover.progress'
								: 'discover.cancelled',
							{ done: checked, total: HOSTS_IN_SUBNET },
						)}
			</ThemedText>
			{checked === HOSTS_IN_SUBNET && scanResults.length === 0 && (
				<Callout
					isAnnounced
					tone="warning"
					title={t('discover.nothingTitle')}
					text={t('discover.nothingText', { access: localAccessSteps() })}
				/>
			)}
			{plcs.length > 0 && <Heading text={t('discover.found')} />}
			{plcs.map((plc) => (
				<FoundPlc key={plc.host} {...plc} />
			))}
			{silent.length > 0 && (
				<>
					<Heading text={t('discover.silent')} />
					<ThemedText tone="muted">{t('discover.silentText')}</ThemedText>
				</>
			)}
			{silent.map((scanResult) => (
				<Card key={scanResult.host}>
					<ThemedText kind="rowTitle" tone="address">
						{scanResult.host}
					</ThemedText>
					{sweep?.host === scanResult.host && (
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
						name={t('discover.findNamed', { host: scanResult.host })}
						disabled={isBusy}
						onPress={() => find(scanResult)}
					/>
				</Card>
			))}
		</Screen>
	);
}

export default function ScanScreen() {
	const network = useConsoleState((state) => state.network);
	const [usualPort, setUsualPort] = useState<number | null>(null);
	useEffect(() => void discoveryPort().then(setUsualPort), []);
	const wifiAddress = network?.wifiAddress;
	if (wifiAddress && usualPort)
		return (
			<Scanner
				key={wifiAddress}
				wifiAddress={wifiAddress}
				usualPort={usualPort}
			/>
		);
	return (
		<Screen title={t('connections.discover')}>
			{network && !wifiAddress && (
				<EmptyState
					icon="wifi-outline"
					title={t('discover.noWifiTitle')}
					text={t('discover.noWifiText')}
				/>
			)}
		</Screen>
	);
}
