import { DEVICE_KINDS } from '@plc/records';
import { t } from '#/i18n';
import { Chip } from '#/ui/Chip';
import { FieldRow } from '#/ui/FieldFrame';
import { SearchPill } from '#/ui/SearchPill';
import { Select } from '#/ui/Select';
import type { ZoneFilter } from './zone-filter';

const KINDS = [
	{ value: '' as const, label: t('common.all') },
	...DEVICE_KINDS.map((value) => ({
		value,
		label: t(`devices.kinds.${value}`),
	})),
];

type Props = { filter: ZoneFilter; onChange(filter: ZoneFilter): void };

export function ZoneFilters({ filter, onChange }: Props) {
	return (
		<FieldRow>
			<SearchPill
				label={t('zones.search')}
				value={filter.search}
				onChange={(search) => onChange({ ...filter, search })}
			/>
			<Select
				compactWidth={84}
				label={t('common.kind')}
				options={KINDS}
				value={filter.kind}
				onChange={(kind) => onChange({ ...filter, kind })}
			/>
			<Chip
				role="switch"
				label={t('zones.errors')}
				name={t('zones.onlyErrors')}
				selected={filter.onlyErrors}
				onPress={() => onChange({ ...filter, onlyErrors: !filter.onlyErrors })}
			/>
		</FieldRow>
	);
}
