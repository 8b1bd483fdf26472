import { toHex } from '@plc/fatek';
import {
	bitsIn,
	cellLabels,
	exists,
	isContact,
	spansBanks,
	type Location,
} from './location';
import type { Memory } from './memory';
import {
	digitsIn,
	ILLEGAL_ADDRESS,
	ILLEGAL_FORMAT,
	ILLEGAL_VALUE,
	Refusal,
	type RequestReader,
} from './request-reader';

type Assignment = readonly [Location, number];

const READ_UNITS = 64;
const MIXED_WRITE_UNITS = 32;

const repeat = <T>(count: number, make: (index: number) => T) =>
	Array.from({ length: count }, (_, index) => make(index));

function block(count: number, start: Location): Location[] {
	// How a block steps through the 32-bit counters is undocumented.
	if (start.cellBits === 32 && count > 1) throw new Refusal(ILLEGAL_ADDRESS);
	if (spansBanks({ ...start, cells: start.cells * count }))
		throw new Refusal(ILLEGAL_ADDRESS);
	return repeat(count, (index) => ({
		...start,
		first: start.first + index * start.cells,
	}));
}

function within(limit: number, locations: Location[]): Location[] {
	const doubles = locations.filter((location) => bitsIn(location) === 32);
	if (locations.length + doubles.length > limit)
		throw new Refusal(ILLEGAL_VALUE);
	return locations;
}

const points = (request: RequestReader) =>
	block(request.count(), request.point());

const registers = (request: RequestReader) =>
	within(READ_UNITS, block(request.count(), request.register()));

const assign = (request: RequestReader, location: Location): Assignment => [
	location,
	request.value(location),
];

/** Commands 42 to 49, which read and write memory. */
export class DataCommands {
	constructor(
		private readonly memory: Memory,
		private readonly refused: Pick<ReadonlySet<string>, 'size' | 'has'>,
		private readonly forced: Set<string>,
	) {}

	/** Gives the reply's data, or throws a `Refusal`. */
	execute(code: string, request: RequestReader): string {
		const withValues = (locations: Location[]) =>
			locations.map((location) => assign(request, location));
		switch (code) {
			case '42':
				return this.controlPoint(request);
			case '43':
				return this.read(request, points(request), (point) =>
					Number(cellLabels(point).some((label) => this.forced.has(label))),
				);
			case '44':
				return this.read(request, points(request));
			case '45':
				return this.write(request, withValues(points(request)));
			case '46':
				return this.read(request, registers(request));
			case '47':
				return this.write(request, withValues(registers(request)));
			case '48': {
				const items = repeat(request.count(), () => request.location());
				return this.read(request, within(READ_UNITS, items));
			}
			case '49': {
				const items = repeat(request.count(), () =>
					assign(request, request.location()),
				);
				within(
					MIXED_WRITE_UNITS,
					items.map(([location]) => location),
				);
				return this.write(request, items);
			}
			default:
				throw new Refusal(ILLEGAL_FORMAT);
		}
	}

	/** 1 disables, 2 enables, 3 sets and 4 resets. */
	private controlPoint(request: RequestReader): string {
		const action = request.hex(1);
		if (action < 1 || action > 4) throw new Refusal(ILLEGAL_VALUE);
		const point = request.point();
		if (action > 2) return this.write(request, [[point, action % 2]]);
		request.end();
		this.admit(point);
		for (const label of cellLabels(point))
			if (action === 1) this.forced.add(label);
			else this.forced.delete(label);
		return '';
	}

	private read(
		request: RequestReader,
		locations: Location[],
		valueAt = (location: Location) => this.memory.read(location),
	): string {
		request.end();
		for (const location of locations) this.admit(location);
		return locations
			.map((location) => toHex(valueAt(location), digitsIn(location)))
			.join('');
	}

	private write(request: RequestReader, assignments: Assignment[]): string {
		request.end();
		for (const [location] of assignments) {
			this.admit(location);
			// What writing a contact does is undocumented.
			if (isContact(location)) throw new Refusal(ILLEGAL_ADDRESS);
		}
		for (const [location, value] of assignments)
			this.memory.write(location, value);
		return '';
	}

	private admit(location: Location): void {
		const isRefused =
			this.refused.size > 0 &&
			cellLabels(location).some((label) => this.refused.has(label));
		if (isRefused || !exists(location) || spansBanks(location))
			throw new Refusal(ILLEGAL_ADDRESS);
	}
}
