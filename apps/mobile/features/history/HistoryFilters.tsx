import { HISTORY_KINDS } from '@plc/records';
import { t } from '#/i18n';
import { FieldRow } from '#/ui/FieldFrame';
import { Select } from '#/ui/Select';
import type { HistoryFilter } from './history-filter';

const ALL = { value: '', label: t('common.all') } as const;

const KIND_OPTIONS = [
	ALL,
	{ value: 'changes', label: t('history.changes') } as const,
	...HISTORY_KINDS.map((value) => ({
		value,
		label: t(`history.kinds.${value}`),
	})),
];

type Props = {
	profileOptions: { value: string; label: string }[];
	filter: HistoryFilter;
	onChange(change: Partial<HistoryFilter>): void;
};

export function HistoryFilters({ profileOptions, filter, onChange }: Props) {
	return (
		<FieldRow>
			<Select
				compactWidth={150}
				label={t('link.profile')}
				options={[ALL, ...profileOptions]}
				value={filter.profile}
				onChange={(profile) => onChange({ profile })}
			/>
			<Select
				compactWidth={100}
				label={t('common.kind')}
				options={KIND_OPTIONS}
				value={filter.kind}
				onChange={(kind) => onChange({ kind })}
			/>
		</FieldRow>
	);
}
