import { refLabel, splitAddress } from '@plc/fatek';
import type { Device } from '@plc/records';

export type ZoneFilter = {
	kind: Device['kind'] | '';
	search: string;
	onlyErrors: boolean;
};

export const NO_FILTER: ZoneFilter = {
	kind: '',
	search: '',
	onlyErrors: false,
};

/** By kind, and by a part of the name or of the address: "d1" finds D10, and so does "D00010". */
export function filterDevices(
	devices: readonly Device[],
	{ kind, search }: ZoneFilter,
) {
	const text = search.trim().toUpperCase();
	const { prefix, rest } = splitAddress(text);
	const address = prefix ? prefix.type + rest.replace(/^0+(?=\d)/, '') : text;
	return devices.filter(
		(device) =>
			(!kind || device.kind === kind) &&
			(!text ||
				device.name.toUpperCase().includes(text) ||
				(device.ref && refLabel(device.ref).includes(address))),
	);
}
