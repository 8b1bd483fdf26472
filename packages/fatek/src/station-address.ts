/** Where an Ethernet module listens. */
export type Endpoint = { host: string; port: number };

/** One PLC behind a module. */
export type StationAddress = Endpoint & { station: number };

export const moduleKey = ({ host, port }: Endpoint) =>
	`${host.toLowerCase()}:${port}`;

export const plcKey = (address: StationAddress) =>
	`${moduleKey(address)}#${address.station}`;
