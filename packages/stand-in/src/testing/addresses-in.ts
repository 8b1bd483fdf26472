import { DataCommands } from '../data-commands';
import { Memory } from '../memory';
import { RequestReader } from '../request-reader';

const scratch = new Memory();

/** The label of every cell that a data request touches, as a PLC understands it. */
export function addressesIn(code: string, data: string): Set<string> {
	const labels = new Set<string>();
	const recorder = {
		size: 1,
		has(label: string) {
			labels.add(label);
			return false;
		},
	};
	new DataCommands(scratch, recorder, new Set()).execute(
		code,
		new RequestReader(data),
	);
	return labels;
}
