import { makeRef, type ValueFormat } from '@plc/fatek';
import type { RegisterQuery } from '@plc/records';
import { t } from '#/i18n';
import { Chip, ChipRow } from '#/ui/Chip';
import { isSameRange, rangeKey, rangeLabel } from './query';

const STARTERS = [
	{ name: 'inputs', start: makeRef('X', 0), count: 64 },
	{ name: 'outputs', start: makeRef('Y', 0), count: 64 },
	{ name: 'steps', start: makeRef('S', 0), count: 64 },
	{ name: 'timers', start: makeRef('T', 0), count: 16 },
	{ name: 'words', start: makeRef('R', 0), count: 16 },
] as const;

type Props = {
	recent: RegisterQuery[];
	shown: RegisterQuery | null;
	/** The form's format, which a starter keeps. */
	format: ValueFormat;
	onChoose(query: RegisterQuery): void;
};

/** The recent queries, then the places where most searches for a fault begin. */
export function QueryShortcuts({ recent, shown, format, onChoose }: Props) {
	const starters = STARTERS.filter(
		(starter) => !recent.some((query) => isSameRange(query, starter)),
	);
	return (
		<ChipRow key={recent[0] && rangeKey(recent[0])}>
			{recent.map((query) => (
				<Chip
					key={rangeKey(query)}
					icon="time-outline"
					label={rangeLabel(query)}
					name={t('registers.recent', { range: rangeLabel(query) })}
					selected={isSameRange(query, shown)}
					onPress={() => onChoose(query)}
				/>
			))}
			{starters.map(({ name, ...range }) => (
				<Chip
					key={name}
					label={t(`registers.starters.${name}`)}
					selected={isSameRange(range, shown)}
					onPress={() =>
						onChoose({ ...range, format: format === 'FLOAT' ? 'DEC' : format })
					}
				/>
			))}
		</ChipRow>
	);
}
