import { makeRef } from '@plc/fatek';
import type { Target } from '@plc/link';
import { t } from '#/i18n';
import { useReading, useStatus } from '#/states/readings';
import { usePolling } from '#/states/usePolling';
import { Tile, tileText } from './Tile';

const SCAN_NOW = makeRef('R', 4136);
const SCAN_LONGEST = makeRef('R', 4137);
const SCAN_PERIOD_MS = 2000;

const msText = (ms: number) => t('common.ms', { ms });

/** The ladder's scan time, now and longest. A PLC that refuses these registers just shows none. */
export function ScanTimeTile({ target }: { target: Target }) {
	usePolling([{ target, reads: [SCAN_NOW, SCAN_LONGEST] }], SCAN_PERIOD_MS);
	const now = useReading(target, SCAN_NOW);
	const longest = tileText(useReading(target, SCAN_LONGEST), (ms) => ({
		text: msText(ms),
	}));
	return (
		<Tile
			label={t('dashboard.scanTime')}
			icon="repeat"
			{...tileText(now, (ms) => ({
				text: msText(ms),
				note: t('dashboard.longestScan', { time: longest.text }),
			}))}
		/>
	);
}

export function RoundTripTile({ target }: { target: Target }) {
	const status = useStatus(target);
	return (
		<Tile
			label={t('dashboard.roundTrip')}
			icon="swap-vertical"
			{...tileText(status, ({ roundTripMs }) => ({
				text: msText(roundTripMs),
			}))}
		/>
	);
}
