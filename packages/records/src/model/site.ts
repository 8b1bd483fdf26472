import { isBitType, refLabel } from '@plc/fatek';
import { z } from 'zod';
import { LIMITS } from '../limits';
import {
	count,
	decimalNumber,
	guardedBy,
	id,
	name,
	ref,
	text,
	unused,
	wholeNumber,
	writableRef,
} from './fields';

export const siteSchema = z.object({
	id,
	name,
	note: text(LIMITS.noteLength),
});

export const zoneSchema = z.object({ id, siteId: id, name, position: count });

const scaling = {
	scale: decimalNumber(LIMITS.scaling).default(1),
	offset: decimalNumber(LIMITS.scaling).default(0),
	unit: text(LIMITS.unitLength),
	decimals: wholeNumber(LIMITS.decimals),
};

const deviceOfKind = <const Kind extends string>(kind: Kind) =>
	z.object({
		id,
		zoneId: id,
		kind: z.literal(kind),
		name,
		/** Stays when its profile is deleted: the device then has no connection. */
		profileId: id,
		ref: unused,
		presetId: unused,
		// Only a sensor's editor shows these, so only a sensor can fail on them.
		scale: scaling.scale.catch(1),
		offset: scaling.offset.catch(0),
		unit: scaling.unit.catch(''),
		decimals: scaling.decimals.catch(0),
		signed: z.boolean().default(true),
	});

const writableBit = writableRef.transform(
	guardedBy((target) =>
		isBitType(target.type)
			? null
			: { code: 'notBit', address: refLabel(target) },
	),
);

export const deviceSchema = z.discriminatedUnion('kind', [
	deviceOfKind('actor').extend({ ref: writableBit }),
	// The link is null once its preset has been deleted.
	deviceOfKind('action').extend({ presetId: id.nullable() }),
	deviceOfKind('sensor').extend({ ref, ...scaling }),
]);

export const DEVICE_KINDS = deviceSchema.options.map(
	(option) => option.shape.kind.value,
);

export type Site = z.output<typeof siteSchema>;
export type Zone = z.output<typeof zoneSchema>;
export type Device = z.output<typeof deviceSchema>;
export type Sensor = Extract<Device, { kind: 'sensor' }>;
