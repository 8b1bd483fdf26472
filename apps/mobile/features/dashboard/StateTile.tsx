import { hasFault, type StationAddress } from '@plc/fatek';
import { STATUS_KEY } from '@plc/link';
import { StyleSheet } from 'react-native';
import { ValueAge } from '#/features/plc/ValueAge';
import { t } from '#/i18n';
import { failureTitle } from '#/i18n/failure-text';
import { withCommas } from '#/i18n/join';
import { runStateText } from '#/i18n/value-text';
import { usePlcState, useReadings } from '#/states/readings';
import { Badge } from '#/ui/Badge';
import { Card } from '#/ui/Card';
import { Icon } from '#/ui/Icon';
import { Row } from '#/ui/Layout';
import { ThemedText } from '#/ui/ThemedText';

type Props = {
	target: StationAddress;
	/** For a tablet, to be read from across the machine. */
	isLarge?: boolean;
};

/** RUN or STOP in large type. Green only for a PLC that is known to be running, with no fault. */
export function StateTile({ target, isLarge }: Props) {
	const plc = usePlcState(target);
	const failure = useReadings(target, STATUS_KEY, (readings) => {
		const status = readings.status();
		return status?.state === 'failed' ? status.failure : null;
	});
	const isStale = plc?.isStale;
	const text = plc
		? runStateText(plc.running)
		: t(failure ? 'value.none' : 'value.waiting');
	const tone = plc?.running && !isStale && !hasFault(plc) ? 'ok' : 'strong';
	return (
		<Card
			name={withCommas(isStale && t('value.stale'), t('dashboard.state'), text)}
			cornerIcon="speedometer"
		>
			<ThemedText kind="label" tone="muted">
				{t('dashboard.state')}
			</ThemedText>
			<Row wrap style={isLarge && styles.centred}>
				{plc && (
					<Icon
						name={plc.running ? 'play-circle' : 'stop-circle'}
						tone={tone}
						size={isLarge ? 88 : 44}
					/>
				)}
				<ThemedText kind="display" tone={tone} style={isLarge && styles.large}>
					{text}
				</ThemedText>
				{isStale && <ValueAge isStale target={target} valueKey={STATUS_KEY} />}
			</Row>
			{failure?.code === 'plcError' && (
				<Badge icon="alert-circle" tone="danger" text={failureTitle(failure)} />
			)}
		</Card>
	);
}

const styles = StyleSheet.create({
	centred: { flexGrow: 1, justifyContent: 'center', alignContent: 'center' },
	large: { fontSize: 120 },
});
