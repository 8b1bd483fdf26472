import type { TypedAddressProblem, ValueProblem } from '@plc/fatek';
import type { RecordProblem } from '@plc/records';
import { t } from './index';

export type InputProblem =
	RecordProblem | TypedAddressProblem | ValueProblem | { code: 'notSubnet' };

/** A dash between the two would be hard to tell from a minus. */
export const rangeText = ({ min, max }: { min: number; max: number }) =>
	min < 0
		? t('rangeFrom', { min: String(min).replace('-', '−'), max })
		: `${min}–${max}`;

export function problemText(problem: InputProblem): string {
	const replace = {
		...problem,
		...(problem.code === 'range' && { range: rangeText(problem) }),
		...(problem.code === 'backupRecord' && {
			cause: problemText(problem.problem),
		}),
	};
	return t(`problem.${problem.code}`, { replace });
}
