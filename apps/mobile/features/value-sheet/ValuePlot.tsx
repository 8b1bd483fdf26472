import type { StationAddress } from '@plc/fatek';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { t } from '#/i18n';
import { useReadings, useSampled } from '#/states/readings';
import { useRuntime } from '#/states/RuntimeProvider';
import { themedStyles, usePalette } from '#/styles/theme';
import { Column, Row } from '#/ui/Layout';
import { ThemedText } from '#/ui/ThemedText';
import { layOutPlot, PLOT_HEIGHT, PLOT_WIDTH } from './plot-layout';
import type { ValueDisplay } from './value-display';

type Props = {
	target: StationAddress;
	valueKey: string;
	display: ValueDisplay;
};

/** Up to the last minute of one value, with its lowest and highest. */
export function ValuePlot({ target, valueKey, display }: Props) {
	const styles = useStyles();
	const palette = usePalette();
	const { link } = useRuntime();
	const samples = useReadings(target, valueKey, (all) => all.samples(valueKey));
	const { second, lastReadAt } = useSampled((now) => ({
		second: now - (now % 1000),
		lastReadAt: link.readings(target).readAt(valueKey),
	}));
	const { line, gaps, lowest, highest, seconds } = layOutPlot(
		samples ?? [],
		{ now: Math.max(second, lastReadAt ?? 0), lastReadAt },
		display.number,
	);
	const extreme = (key: 'plot.lowest' | 'plot.highest', raw?: number) => (
		<ThemedText kind="caption" tone="soft">
			{t(key, {
				value: raw === undefined ? t('value.none') : display.text(raw),
			})}
		</ThemedText>
	);
	return (
		<Column gap={2}>
			{extreme('plot.highest', highest)}
			<View aria-hidden style={styles.area}>
				<Svg
					width="100%"
					height="100%"
					viewBox={`0 0 ${PLOT_WIDTH} ${PLOT_HEIGHT}`}
					preserveAspectRatio="none"
				>
					{!!gaps && <Path d={gaps} fill={palette.outline} opacity={0.35} />}
					{!!line && (
						<Path
							d={line}
							fill="none"
							stroke={palette.accent}
							strokeWidth={2}
							strokeLinecap="round"
							strokeLinejoin="round"
							vectorEffect="non-scaling-stroke"
						/>
					)}
				</Svg>
			</View>
			<Row wrap spread>
				{extreme('plot.lowest', lowest)}
				<ThemedText kind="caption">
					{t(gaps ? 'plot.spanWithGaps' : 'plot.span', { seconds })}
				</ThemedText>
			</Row>
		</Column>
	);
}

const useStyles = themedStyles((palette) => ({
	area: {
		height: 72,
		borderRadius: 4,
		overflow: 'hidden',
		backgroundColor: palette.page,
	},
}));
