import { bitsIn, parseWireName, type Location } from './location';

export const ILLEGAL_VALUE = '2';
export const ILLEGAL_FORMAT = '4';
export const ILLEGAL_ADDRESS = 'A';

/** Ends a command with an error digit, before it has changed anything. */
export class Refusal extends Error {
	constructor(readonly digit: string) {
		super(`PLC error ${digit}`);
	}
}

export const digitsIn = (location: Location) => Math.ceil(bitsIn(location) / 4);

/** Takes a request's data apart from left to right, refusing what is amiss. */
export class RequestReader {
	constructor(private rest: string) {}

	hex(digits: number): number {
		const text = this.rest.slice(0, digits);
		if (text.length < digits) throw new Refusal(ILLEGAL_FORMAT);
		if (/[^\dA-F]/.test(text)) throw new Refusal(ILLEGAL_VALUE);
		this.rest = this.rest.slice(digits);
		return parseInt(text, 16);
	}

	/** 00 stands for 256. */
	count(): number {
		return this.hex(2) || 256;
	}

	flag(): number {
		const value = this.hex(1);
		if (value > 1) throw new Refusal(ILLEGAL_VALUE);
		return value;
	}

	value(location: Location): number {
		return bitsIn(location) === 1 ? this.flag() : this.hex(digitsIn(location));
	}

	location(): Location {
		const name = parseWireName(this.rest);
		if (!name) throw new Refusal(ILLEGAL_FORMAT);
		this.rest = this.rest.slice(name.length);
		return name.location;
	}

	point(): Location {
		const location = this.location();
		if (bitsIn(location) !== 1) throw new Refusal(ILLEGAL_ADDRESS);
		return location;
	}

	register(): Location {
		const location = this.location();
		if (bitsIn(location) === 1) throw new Refusal(ILLEGAL_ADDRESS);
		return location;
	}

	end(): void {
		if (this.rest !== '') throw new Refusal(ILLEGAL_FORMAT);
	}
}
