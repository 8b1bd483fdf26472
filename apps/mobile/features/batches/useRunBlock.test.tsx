import { SAMPLE } from '@plc/records/testing';
import { LINE_1, LINE_2, startHarness } from '#/testing/harness';
import { useRunBlock } from './useRunBlock';

const { steps } = SAMPLE.records;
const readOnly = [LINE_1, { ...LINE_2, readOnly: true }];
const delays = steps.filter(({ kind }) => kind === 'delay');

it.each([
	[{}, 'pulse', null, null],
	[{ steps: [] }, 'pulse', null, 'The batch has no steps'],
	[{ profiles: readOnly }, 'pulse', LINE_2.id, 'Line 2 is read-only'],
	[{ profiles: readOnly, steps: delays }, 'pulse', LINE_2.id, null],
	[{}, 'pulse', 'deleted', 'No connection'],
	[{}, null, LINE_1.id, 'No batch linked'],
])(
	'gives the reason that a batch cannot run (%#)',
	async (records, presetId, profileId, reason) => {
		const { renderHook } = await startHarness({ records });
		expect(
			renderHook(() => useRunBlock(presetId, profileId)).result.current,
		).toBe(reason);
	},
);
