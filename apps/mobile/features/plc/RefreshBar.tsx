import type { ReactNode } from 'react';
import { t } from '#/i18n';
import { Button } from '#/ui/Button';
import { FieldRow } from '#/ui/FieldFrame';
import { Column } from '#/ui/Layout';
import { Select } from '#/ui/Select';
import { BarText } from '#/ui/ThemedText';

type Props<Seconds> = {
	periods: readonly Seconds[];
	period: Seconds;
	onPeriod(period: Seconds): void;
	isRefreshing: boolean;
	onRefresh(): void;
	/** A control that goes first in the row. */
	children?: ReactNode;
};

const FIELD_WIDTH = 88;

/** The footer of a screen of values: how often they are read, and Refresh. */
export function RefreshBar<Seconds extends number>({
	periods,
	period,
	onPeriod,
	isRefreshing,
	onRefresh,
	children,
}: Props<Seconds>) {
	const options = periods.map((n) => ({
		value: n,
		label: n
			? t('value.refreshEvery', { n: Number(n) })
			: t('value.refreshOff'),
	}));
	return (
		<BarText>
			<FieldRow>
				{children}
				<Select
					compactWidth={FIELD_WIDTH}
					label={t('value.autoRefresh')}
					options={options}
					value={period}
					onChange={onPeriod}
				/>
				<Column style={{ flexGrow: FIELD_WIDTH }}>
					<Button
						look="main"
						label={t('value.refresh')}
						busy={isRefreshing}
						onPress={onRefresh}
					/>
				</Column>
			</FieldRow>
		</BarText>
	);
}
