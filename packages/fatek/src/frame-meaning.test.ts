import { expect, test } from 'vitest';
import { makeRef } from './address';
import { setRunning, writeValue } from './change-commands';
import { meaningOf } from './frame-meaning';
import { loopBack } from './nonce';
import { readDetail, readStatus } from './status';

const explain = ({ code, data }) => meaningOf({ station: 1, code, body: data });

test.each([
	['46', '08D00000', 'read', 'D0–D7'],
	['46', '01R00100', 'read', 'R100'],
	['46', '02DD00100', 'read', 'D100–D103'],
	['46', '02WM0016', 'read', 'M16–M47'],
	['46', '03RT0005', 'read', 'T5–T7'],
	['44', '00X0000', 'read', 'X0–X255'],
	['44', '02T0005', 'readContacts', 'T5–T6'],
	['43', '07Y0010', 'readForced', 'Y10–Y16'],
	['48', '04D00000D00001DD00002D00009', 'read', 'D0–D3, D9'],
	['48', '04DRC0200DRC0201DR00002RC0005', 'read', 'C200–C201, R2–R3, C5'],
	['48', '03DWY0008S0020M0000', 'read', 'Y8–Y39, S20, M0'],
])('%s %s is a %s of %s', (code, data, kind, addresses) => {
	expect(explain({ code, data })).toEqual({ kind, addresses });
});

test.each([
	[readStatus, { kind: 'status' }],
	[readDetail, { kind: 'detail' }],
	[loopBack(7), { kind: 'loopBack' }],
	[setRunning(true), { kind: 'run' }],
	[setRunning(false), { kind: 'stop' }],
	[writeValue(makeRef('Y', 3), 1), { kind: 'set', addresses: 'Y3' }],
	[writeValue(makeRef('S', 20), 0), { kind: 'reset', addresses: 'S20' }],
	[
		writeValue(makeRef('D', 5), 1234),
		{ kind: 'write', addresses: 'D5', hex: '04D2' },
	],
	[
		writeValue(makeRef('D', 200, true), 0xd0000100),
		{ kind: 'write', addresses: 'D200–D201', hex: 'D0000100' },
	],
	[
		{ code: '49', data: '' },
		{ kind: 'other', code: '49' },
	],
])('explains request %#', (command, meaning) => {
	expect(explain(command)).toEqual(meaning);
});
