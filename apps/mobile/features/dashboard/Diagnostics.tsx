import {
	hasFault,
	type PlcDetail,
	type PlcStatus,
	type StationAddress,
} from '@plc/fatek';
import { STATUS_KEY, type Target } from '@plc/link';
import type { ReactNode } from 'react';
import { t } from '#/i18n';
import { useDetail, useReadings, useSampled } from '#/states/readings';
import { useRuntime } from '#/states/RuntimeProvider';
import { useStation } from '#/states/selectors';
import { usePolling } from '#/states/usePolling';
import { measures } from '#/styles/measures';
import { Button } from '#/ui/Button';
import { Heading } from '#/ui/Heading';
import type { IconName } from '#/ui/Icon';
import { EqualColumns, Grid, useColumns } from '#/ui/Layout';
import { ThemedText } from '#/ui/ThemedText';
import { Tile, tileText, type TileText } from './Tile';

const DETAIL_PERIOD_MS = 10_000;

const Tiles = ({ children }: { children: ReactNode }) => (
	<Grid least={measures.tileColumn} gap={measures.tileGap}>
		{children}
	</Grid>
);

const errorText = (isProblem: boolean): TileText => ({
	isProblem,
	text: t(isProblem ? 'dashboard.raised' : 'dashboard.clear'),
});

/** Redraws when its own text changes, not with each round trip. */
function StatusTile({
	target,
	show,
	...tile
}: {
	target: StationAddress;
	label: string;
	icon: IconName;
	show(status: PlcStatus): TileText;
}) {
	const text = useReadings(target, STATUS_KEY, (readings) =>
		tileText(readings.status(), show),
	);
	return text && <Tile {...tile} {...text} />;
}

function Faults({ target }: { target: Target }) {
	return (
		<>
			<Heading text={t('dashboard.faults')} />
			<Tiles>
				<StatusTile
					target={target}
					label={t('dashboard.errorFlag')}
					icon="flag"
					show={(status) => errorText(hasFault(status))}
				/>
				<StatusTile
					target={target}
					label={t('dashboard.ladderChecksumError')}
					icon="git-network"
					show={(status) => errorText(status.ladderChecksumError)}
				/>
				<StatusTile
					target={target}
					label={t('dashboard.watchdogError')}
					icon="timer"
					show={(status) => errorText(status.watchdogError)}
				/>
				<StatusTile
					target={target}
					label={t('dashboard.emergencyStop')}
					icon="hardware-chip"
					show={({ emergencyStop }) => ({
						isProblem: emergencyStop,
						text: t(emergencyStop ? 'dashboard.isSet' : 'dashboard.notSet'),
						note: t('dashboard.emergencyStopNote'),
					})}
				/>
			</Tiles>
		</>
	);
}

const modelName = ({ points, pointsCode, unitType: unit }: PlcDetail) =>
	points !== null && unit.startsWith('M')
		? t('dashboard.modelName', { points, unit })
		: t('dashboard.modelCodes', { unit, points: pointsCode });

const batteryText = ({ batteryLow }: PlcDetail): TileText => ({
	isProblem: batteryLow,
	text: t(batteryLow ? 'dashboard.batteryLow' : 'dashboard.unreported'),
	note: t(batteryLow ? 'dashboard.batteryLowNote' : 'dashboard.unreportedNote'),
});

function Unit({ target }: { target: Target }) {
	usePolling([{ target, reads: 'detail' }], DETAIL_PERIOD_MS);
	const detail = useDetail(target);
	return (
		<>
			<Heading text={t('dashboard.unit')} />
			<EqualColumns least={measures.tileColumn}>
				<Tile
					label={t('dashboard.model')}
					icon="cube"
					{...tileText(detail, (value) => ({ text: modelName(value) }))}
				/>
				<Tile
					label={t('dashboard.os')}
					icon="code-slash"
					{...tileText(detail, (value) => ({ text: value.osVersion }))}
				/>
				<Tile
					label={t('dashboard.battery')}
					icon="battery-half"
					{...tileText(detail, batteryText)}
				/>
			</EqualColumns>
		</>
	);
}

const COUNT_ICONS = {
	requests: 'arrow-up',
	timeouts: 'hourglass',
	badFrames: 'warning',
	reconnects: 'sync',
} as const;
const COUNTS = Object.keys(COUNT_ICONS) as (keyof typeof COUNT_ICONS)[];

function Connection({ target }: { target: Target }) {
	const { link } = useRuntime();
	const isDisconnected = useStation(target, 'disconnected');
	const counts = useSampled(() => link.traffic(target).report().counts);
	const hasRoomForTiles = useColumns(measures.tileColumn) >= COUNTS.length;
	return (
		<>
			<Heading text={t('dashboard.connection')}>
				{!isDisconnected && (
					<Button
						look="quiet"
						icon="unlink"
						label={t('link.disconnect')}
						onPress={() => link.disconnect(target)}
					/>
				)}
			</Heading>
			{hasRoomForTiles ? (
				<Tiles>
					{COUNTS.map((count) => (
						<Tile
							key={count}
							label={t(`dashboard.counts.${count}`)}
							icon={COUNT_ICONS[count]}
							text={String(counts[count])}
						/>
					))}
				</Tiles>
			) : (
				<ThemedText tone="soft">{t('traffic.counts', counts)}</ThemedText>
			)}
		</>
	);
}

/** The PLC's fault flags, what it is, and how the connection has fared. */
export const Diagnostics = ({ target }: { target: Target }) => (
	<>
		<Faults target={target} />
		<Unit target={target} />
		<Connection target={target} />
	</>
);
