import { numberAt } from '@plc/fatek';
import type { Sensor } from './model/site';

/** `digits` × 10^`exponent`. In binary 1.005 is 1.00499…, and would round down. */
type Decimal = { digits: bigint; exponent: number };

function toDecimal(value: number): Decimal {
	const [mantissa = '', exponent = '0'] = String(value).split('e');
	const [whole = '', fraction = ''] = mantissa.split('.');
	return {
		digits: BigInt(whole + fraction),
		exponent: Number(exponent) - fraction.length,
	};
}

const powerOfTen = (exponent: number) => BigInt('1'.padEnd(exponent + 1, '0'));

/** raw × scale + offset, rounded half away from zero to `decimals` places. */
export function scaleSensorValue(
	raw: number,
	sensor: Pick<Sensor, 'ref' | 'signed' | 'scale' | 'offset' | 'decimals'>,
): string {
	const { decimals } = sensor;
	const reading = numberAt(sensor.ref, raw, sensor.signed);
	const scale = toDecimal(sensor.scale);
	const offset = toDecimal(sensor.offset);

	const finest = Math.min(scale.exponent, offset.exponent, -decimals);
	const align = ({ digits, exponent }: Decimal) =>
		digits * powerOfTen(exponent - finest);
	const exact = BigInt(reading) * align(scale) + align(offset);

	const lastPlace = powerOfTen(-decimals - finest);
	const size = exact < 0n ? -exact : exact;
	const rounded = (size + lastPlace / 2n) / lastPlace;

	const sign = exact < 0n && rounded > 0n ? '−' : '';
	const digits = String(rounded).padStart(decimals + 1, '0');
	return decimals === 0
		? sign + digits
		: `${sign}${digits.slice(0, -decimals)}.${digits.slice(-decimals)}`;
}
