import { parseInteger } from '@plc/fatek';
import { formatSubnet, HOSTS_IN_SUBNET, parseSubnet } from '@plc/link';
import { LIMITS } from '@plc/records';
import { format } from 'date-fns/format';
import { useEffect, useState } from 'react';
import { message, t } from '#/i18n';
import { localAccessSteps } from '#/i18n/failure-text';
import { problemText } from '#/i18n/problem-text';
import { discoveryPort } from '#/services/network';
import { prefixLength } from '#/services/subnet';
import { useRuntime } from '#/states/RuntimeProvider';
import { useConsoleState } from '#/states/selectors';
import { Button } from '#/ui/Button';
import { Callout } from '#/ui/Callout';
import { EmptyState } from '#/ui/EmptyState';
import { EqualColumns } from '#/ui/Layout';
import { ProgressBar } from '#/ui/ProgressBar';
import { Screen } from '#/ui/Screen';
import { TextField } from '#/ui/TextField';
import { ThemedText } from '#/ui/ThemedText';
import { ScanResults } from './ScanResults';
import { useScan } from './useScan';

const SCANNED_PREFIX = 24;

/** The only part that redraws for each address. */
function ScanProgress({ isScanning }: { isScanning: boolean }) {
	const scan = useConsoleState(({ discovery }) => discovery);
	if (!scan) return <ThemedText tone="muted">{t('discover.hint')}</ThemedText>;
	const isComplete = scan.checked === HOSTS_IN_SUBNET;
	const progress = { done: scan.checked, total: HOSTS_IN_SUBNET };
	return (
		<>
			<ProgressBar name={t('discover.progressName')} {...progress} />
			<ThemedText tone="muted">
				{t(
					isScanning || isComplete ? 'discover.progress' : 'discover.cancelled',
					progress,
				)}
			</ThemedText>
			<ThemedText kind="caption">
				{t('discover.scannedAt', {
					subnet: formatSubnet(scan.subnet),
					port: scan.port,
					time: format(scan.startedAt, 'HH:mm'),
				})}
			</ThemedText>
			{isComplete && scan.results.length === 0 && (
				<Callout
					isAnnounced
					tone="warning"
					{...message('discover.nothing', { access: localAccessSteps() })}
				/>
			)}
		</>
	);
}

type Props = { wifiAddress: string; prefix: number; usualPort: number };

function Scanner({ wifiAddress, prefix, usualPort }: Props) {
	const { store } = useRuntime();
	const [typed, setTyped] = useState(() => {
		const last = store.getState().discovery;
		const subnet = parseSubnet(last?.subnet ?? wifiAddress);
		return {
			subnet: subnet.ok ? formatSubnet(subnet.value) : '',
			port: String(last?.port ?? usualPort),
		};
	});
	const [isTried, setIsTried] = useState(false);
	const { sweep, isBusy, scan, find, cancel } = useScan();
	const subnet = parseSubnet(typed.subnet);
	const port = parseInteger(typed.port, LIMITS.port.min, LIMITS.port.max);

	function start() {
		setIsTried(true);
		if (subnet.ok && port.ok) void scan(subnet.value, port.value);
	}

	return (
		<Screen
			isForm
			title={t('connections.discover')}
			footer={
				// Scan keeps its place, so that a second tap cannot land on Cancel.
				<>
					{isBusy && <Button label={t('discover.cancel')} onPress={cancel} />}
					<Button
						look="main"
						icon="search"
						label={t('discover.scan')}
						busy={isBusy}
						onPress={start}
					/>
				</>
			}
		>
			<EqualColumns least={140}>
				<TextField
					label={t('discover.subnet')}
					keypad="symbols"
					value={typed.subnet}
					onChange={(text) => setTyped({ ...typed, subnet: text })}
					error={isTried && !subnet.ok ? problemText(subnet.error) : undefined}
				/>
				<TextField
					label={t('profile.port')}
					keypad="digits"
					value={typed.port}
					onChange={(text) => setTyped({ ...typed, port: text })}
					error={isTried && !port.ok ? problemText(port.error) : undefined}
				/>
			</EqualColumns>
			{prefix < SCANNED_PREFIX && (
				<Callout tone="soft" {...message('discover.wider', { prefix })} />
			)}
			<ScanProgress isScanning={isBusy && !sweep?.station} />
			<ScanResults sweep={sweep} isBusy={isBusy} onFind={find} />
		</Screen>
	);
}

export default function ScanScreen() {
	const network = useConsoleState((state) => state.network);
	const [usualPort, setUsualPort] = useState<number | null>(null);
	useEffect(() => void discoveryPort().then(setUsualPort), []);
	if (network?.wifiAddress && network.wifiMask && usualPort)
		return (
			<Scanner
				key={network.wifiAddress}
				wifiAddress={network.wifiAddress}
				prefix={prefixLength(network.wifiMask)}
				usualPort={usualPort}
			/>
		);
	return (
		<Screen title={t('connections.discover')}>
			{network && !network.wifiAddress && (
				<EmptyState icon="wifi-outline" {...message('discover.noWifi')} />
			)}
		</Screen>
	);
}
