import { DEVICE_KINDS } from '@plc/records';
import { t } from '#/i18n';
import { usePreference } from '#/states/selectors';
import { useRuntime } from '#/states/RuntimeProvider';
import { Select } from '#/ui/Select';
import { EqualColumns } from '#/ui/Layout';
import { Segments } from '#/ui/Segments';
import { TextField } from '#/ui/TextField';
import { Toggle } from '#/ui/Toggle';
import type { ZoneFilter } from './useZoneDevices';

const KINDS = [
	{ value: '' as const, label: t('common.all') },
	...DEVICE_KINDS.map((value) => ({
		value,
		label: t(`devices.kinds.${value}`),
	})),
];
const VIEWS = (['list', 'grid'] as const).map((value) => ({
	value,
	label: t(`zones.${value}`),
}));

type Props = { filter: ZoneFilter; onChange(filter: ZoneFilter): void };

export function ZoneFilters({ filter, onChange }: Props) {
	const { savePreferences } = useRuntime();
	const view = usePreference('zoneView');
	return (
		<>
			<EqualColumns>
				<TextField
					label={t('zones.search')}
					keypad="literal"
					value={filter.search}
					onChange={(search) => onChange({ ...filter, search })}
				/>
				<Select
					label={t('common.kind')}
					options={KINDS}
					value={filter.kind}
					onChange={(kind) => onChange({ ...filter, kind })}
				/>
			</EqualColumns>
			<EqualColumns least={150}>
				<Toggle
					label={t('zones.onlyErrors')}
					value={filter.onlyErrors}
					onChange={(onlyErrors) => onChange({ ...filter, onlyErrors })}
				/>
				<Segments
					label={t('zones.view')}
					options={VIEWS}
					value={view}
					onChange={(zoneView) => savePreferences({ zoneView })}
				/>
			</EqualColumns>
		</>
	);
}
