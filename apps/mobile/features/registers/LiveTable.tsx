import { isBitType, type RegisterRef, type ValueFormat } from '@plc/fatek';
import type { Target } from '@plc/link';
import type { RegisterQuery } from '@plc/records';
import { useEffect, useMemo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { t } from '#/i18n';
import { keepAwake } from '#/services/keep-awake';
import { useScreenReader } from '#/services/screen-reader';
import { useAddressNames } from '#/states/address-names';
import { useIsInView } from '#/states/in-view';
import { useRuntime } from '#/states/RuntimeProvider';
import { usePolling } from '#/states/usePolling';
import { measures } from '#/styles/measures';
import { Chip } from '#/ui/Chip';
import { Row } from '#/ui/Layout';
import { BAR_GROWTH, BarText, ThemedText } from '#/ui/ThemedText';
import { Toggle } from '#/ui/Toggle';
import { FlagPolling } from './FlagPolling';
import { LampGrid } from './LampGrid';
import { rangeKey, rangeLabel, refsOf } from './query';
import { RefreshLine } from './RefreshLine';
import { TableNotes } from './TableNotes';
import { useMarks } from './useMarks';
import { useSavedView } from './useSavedView';
import { useTableState } from './useTableState';
import { WordList } from './WordList';

const POINT_PERIOD_MS = 50;
const WORD_PERIOD_MS = 250;
const STATUS_WIDTH = 150;

type Props = {
	target: Target;
	query: RegisterQuery;
	isLive: boolean;
	/** Goes up with each Read. */
	readCount: number;
	writeFormats?: Record<string, ValueFormat>;
	onOpen(ref: RegisterRef): void;
};

function captionOf(query: RegisterQuery, isLive: boolean): string {
	const { start, format } = query;
	if (isBitType(start.type))
		return t(isLive ? 'registers.shortPulses' : 'registers.notCounting');
	if (format === 'SDEC') return t('registers.signed');
	return format === 'FLOAT' && !start.is32
		? t('registers.floatNeeds32')
		: rangeLabel(query);
}

/** One PLC's values for a query. Mount it anew for another PLC, whose marks must start empty. */
export function LiveTable(props: Props) {
	const { target, query, isLive, readCount, writeFormats, onOpen } = props;
	const { start, count, format } = query;
	const refs = useMemo(() => refsOf({ start, count }), [start, count]);
	const hasPoints = isBitType(start.type);
	const table = useTableState(target, refs);
	const { refreshMs } = usePolling(
		[{ target, reads: refs }],
		hasPoints ? POINT_PERIOD_MS : WORD_PERIOD_MS,
		// With Live off, another PLC or a restart still gets its first values.
		{ isPaused: !isLive && table.isRead },
	);
	const isWatched = useIsInView() && isLive;
	useEffect(() => (isWatched ? keepAwake() : undefined), [isWatched]);

	const [ticks, setTicks] = useSavedView('ticksOnPulse');
	const readings = useRuntime().link.readings(target);
	const marks = useMarks(readings, refs, ticks);
	const names = useAddressNames(target);
	const hasScreenReader = useScreenReader();
	const cells = { readings, refs, names, marks, hasScreenReader, onOpen };
	const growth = Math.min(useWindowDimensions().fontScale, BAR_GROWTH);

	return (
		<>
			<FlagPolling {...{ target, refs, isLive, readCount }} />
			<BarText>
				<Row wrap gap={6} style={styles.bar}>
					<View style={[styles.status, { flexBasis: STATUS_WIDTH * growth }]}>
						<RefreshLine
							{...{ target, table, isLive, refreshMs }}
							first={start}
						/>
						<ThemedText kind="caption">{captionOf(query, isLive)}</ThemedText>
					</View>
					{hasPoints && (
						<Toggle
							compact
							label={t('registers.tick')}
							value={ticks}
							onChange={setTicks}
						/>
					)}
					<Chip
						label={t('registers.clearMarks')}
						disabled={!hasPoints}
						onPress={() => marks.clearPulses()}
					/>
				</Row>
			</BarText>
			{hasPoints ? (
				<LampGrid range={rangeKey(query)} {...cells} />
			) : (
				<WordList
					key={rangeKey(query)}
					{...cells}
					{...{ format, writeFormats }}
				/>
			)}
			<TableNotes {...{ target, refs }} failure={table.failure} />
		</>
	);
}

const styles = StyleSheet.create({
	bar: { paddingHorizontal: measures.gutter },
	status: { flexGrow: 1, flexShrink: 1 },
});
