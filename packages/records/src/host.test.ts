import { fail, succeed } from '@plc/fatek';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { parseHost, splitHostPort } from './host';

describe('parseHost', () => {
	it.each([
		[' 192.168.2.3\n', '192.168.2.3'],
		['192.168.002.003', '192.168.2.3'],
		['010.008.0.00', '10.8.0.0'],
		['１９２．１６８。２。３', '192.168.2.3'],
		['PLC-7.Plant.local.', 'plc-7.plant.local'],
		['3com', '3com'],
	])('reads %j as %s', (typed, host) => {
		expect(parseHost(typed)).toEqual(succeed(host));
	});

	it.each([
		'300.1.1.1',
		'1.2.3',
		'1.2.3.4.5',
		'1.2.3.4.',
		'1.2.3.0004',
		'3232236035',
		'0xc0.0xa8.0x2.0x3',
		'192,168,2,3',
		'192.168.2.3:500',
		'http://plc',
		'plc 1',
		'-plc',
		'plc..local',
		'::1',
		'a'.repeat(64),
		`${'a.'.repeat(127)}a`,
	])('refuses %s', (typed) => {
		expect(parseHost(typed)).toEqual(fail({ code: 'notHost' }));
	});

	it('asks for a host when there is none', () => {
		expect(parseHost('  ')).toEqual(fail({ code: 'required' }));
	});

	it('leaves its own result alone, so a stored host imports unchanged', () => {
		fc.assert(
			fc.property(fc.oneof(fc.ipV4(), fc.domain()), (typed) => {
				const parsed = parseHost(typed);
				fc.pre(parsed.ok);
				expect(parseHost(parsed.value)).toEqual(parsed);
			}),
		);
	});
});

describe('splitHostPort', () => {
	it.each([
		[' 192.168.2.3:500 ', { host: '192.168.2.3', port: '500' }],
		['plc：７００００', { host: 'plc', port: '70000' }],
		['192.168.2.3', null],
		['192.168.2.3:', null],
		['fe80::1', null],
	])('splits %j', (typed, fields) => {
		expect(splitHostPort(typed)).toEqual(fields);
	});
});
