import { fail, succeed, tidyTyped, type Result } from '@plc/fatek';

/** "192.168.2" for 192.168.2.0/24. */
export type Subnet = string;

/** Takes 192.168.2, 192.168.2.x, 192.168.2.0/24 or any address in it. */
export function parseSubnet(
	text: string,
): Result<Subnet, { code: 'notSubnet' }> {
	const match =
		/^(\d{1,3})\.(\d{1,3})\.(\d{1,3})(?:\.(\d{1,3}|[x*])?)?(?:\s*\/\s*24)?$/i.exec(
			tidyTyped(text),
		);
	const parts = match?.slice(1).map(Number);
	if (!parts || parts.some((part) => part > 255))
		return fail({ code: 'notSubnet' });
	return succeed(parts.slice(0, 3).join('.'));
}

export const formatSubnet = (subnet: Subnet) => `${subnet}.0/24`;

export const HOSTS_IN_SUBNET = 254;

export const hostsOf = (subnet: Subnet) =>
	Array.from(
		{ length: HOSTS_IN_SUBNET },
		(_, index) => `${subnet}.${index + 1}`,
	);
