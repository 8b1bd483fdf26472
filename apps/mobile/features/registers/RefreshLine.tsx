import { readingKey, type RegisterRef, type StationAddress } from '@plc/fatek';
import { t } from '#/i18n';
import { ageText, roundAge } from '#/i18n/value-text';
import { useSampled } from '#/states/readings';
import { useRuntime } from '#/states/RuntimeProvider';
import { Icon } from '#/ui/Icon';
import { Row } from '#/ui/Layout';
import { ThemedText } from '#/ui/ThemedText';
import type { TableState } from './useTableState';

/** Timers wobble by a millisecond or two, so the time is shown in steps. */
const REFRESH_STEP_MS = 10;

const LOOKS = {
	live: { icon: 'pulse', tone: 'ok' },
	paused: { icon: 'pause', tone: 'soft' },
	stale: { icon: 'time', tone: 'warning' },
	failed: { icon: 'alert-circle', tone: 'danger' },
	reading: { icon: 'sync', tone: 'soft' },
} as const;

type Props = {
	target: StationAddress;
	first: RegisterRef;
	table: TableState;
	isLive: boolean;
	refreshMs(): number | null;
};

function stateOf({ table, isLive }: Props): keyof typeof LOOKS {
	if (!table.hasValues) return table.failure ? 'failed' : 'reading';
	if (table.isStale) return 'stale';
	return isLive ? 'live' : 'paused';
}

/** How often the table is really refreshed, or how old it is. Always one line, so the rows stay put. */
export function RefreshLine(props: Props) {
	const { target, first, refreshMs } = props;
	const { link } = useRuntime();
	const state = stateOf(props);
	const text = useSampled((now) => {
		if (state !== 'live') {
			const readAt = link.readings(target).readAt(readingKey(first)) ?? now;
			const age = ageText(roundAge(now - readAt));
			return t(`registers.states.${state}`, { age });
		}
		const steps = Math.round((refreshMs() ?? 0) / REFRESH_STEP_MS);
		return steps
			? t('registers.refreshTime', { ms: steps * REFRESH_STEP_MS })
			: t('registers.states.live');
	});
	const { icon, tone } = LOOKS[state];
	return (
		<Row gap={4}>
			<Icon name={icon} tone={tone} size={14} />
			<ThemedText kind="label" tone={tone} numberOfLines={1}>
				{text}
			</ThemedText>
		</Row>
	);
}
