import { t } from '#/i18n';
import { Button } from '#/ui/Button';
import { Select } from '#/ui/Select';
import { Column, Row } from '#/ui/Layout';
import { BarText } from '#/ui/ThemedText';

type Props<Seconds> = {
	periods: readonly Seconds[];
	period: Seconds;
	onPeriod(period: Seconds): void;
	isRefreshing: boolean;
	onRefresh(): void;
};

export function RefreshBar<Seconds extends number>({
	periods,
	period,
	onPeriod,
	isRefreshing,
	onRefresh,
}: Props<Seconds>) {
	const options = periods.map((n) => ({
		value: n,
		label: n
			? t('value.refreshEvery', { n: Number(n) })
			: t('value.refreshOff'),
	}));
	return (
		<BarText>
			<Row gap={12} style={{ alignItems: 'flex-end' }}>
				<Column grow>
					<Select
						label={t('value.autoRefresh')}
						options={options}
						value={period}
						onChange={onPeriod}
					/>
				</Column>
				<Column grow>
					<Button
						look="main"
						label={t('value.refresh')}
						busy={isRefreshing}
						onPress={onRefresh}
					/>
				</Column>
			</Row>
		</BarText>
	);
}
