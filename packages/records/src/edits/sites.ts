import type { z } from 'zod';
import { checkSiteLinks } from '../model/references';
import { idsOf, type Records } from '../model/records';
import { deviceSchema, siteSchema, zoneSchema, type Zone } from '../model/site';
import {
	change,
	positionAmong,
	upsert,
	without,
	withoutId,
	withValid,
	type Draft,
	type EditResult,
} from './edit';

function withoutZones(records: Records, isGone: (zone: Zone) => boolean) {
	const gone = idsOf(records.zones.filter(isGone));
	return {
		zones: without(records.zones, isGone),
		devices: without(records.devices, (device) => gone.has(device.zoneId)),
	};
}

export const saveSite = (
	records: Records,
	draft: z.input<typeof siteSchema>,
): EditResult =>
	withValid(siteSchema, draft, (site) =>
		change(records, { sites: upsert(records.sites, site) }),
	);

export const deleteSite = (records: Records, id: string): EditResult =>
	change(records, {
		sites: withoutId(records.sites, id),
		...withoutZones(records, (zone) => zone.siteId === id),
	});

export function saveZone(
	records: Records,
	draft: Draft<z.input<typeof zoneSchema>, 'position'>,
): EditResult {
	const siblings = records.zones.filter((zone) => zone.siteId === draft.siteId);
	const position = positionAmong(siblings, draft.id);
	return withValid(zoneSchema, { ...draft, position }, (zone) =>
		change(records, { zones: upsert(records.zones, zone) }, checkSiteLinks),
	);
}

export const deleteZone = (records: Records, id: string): EditResult =>
	change(
		records,
		withoutZones(records, (zone) => zone.id === id),
	);

export const saveDevice = (
	records: Records,
	draft: z.input<typeof deviceSchema>,
): EditResult =>
	withValid(deviceSchema, draft, (device) =>
		change(
			records,
			{ devices: upsert(records.devices, device) },
			checkSiteLinks,
		),
	);

export const deleteDevice = (records: Records, id: string): EditResult =>
	change(records, { devices: withoutId(records.devices, id) });
