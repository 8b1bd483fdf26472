import { refKey, widthOf, type RegisterRef } from './address';
import type { Command } from './command';
import { toHex } from './value';
import { wireName } from './wire-name';

/** The command's values are raw, and in the order of `refs`. */
export type ReadExchange = { refs: RegisterRef[]; command: Command<number[]> };

export type PlanOptions = {
	/** Touch no address but those asked for, for a PLC that refuses some. */
	exact?: boolean;
};

const digitsOf = (ref: RegisterRef) => Math.ceil(widthOf(ref) / 4);

function mixedRead(refs: RegisterRef[]): ReadExchange {
	const decode = (data: string) => {
		let offset = 0;
		const values = refs.map((ref) =>
			parseInt(data.slice(offset, (offset += digitsOf(ref))), 16),
		);
		return refs.every(
			(ref, index) => (values[index] as number) < 2 ** widthOf(ref),
		)
			? values
			: null;
	};
	const replyLength = refs.reduce((sum, ref) => sum + digitsOf(ref), 0);
	return {
		refs,
		command: {
			code: '48',
			data: toHex(refs.length, 2) + refs.map(wireName).join(''),
			replyLength,
			decode,
		},
	};
}

/** Each distinct ref is in exactly one exchange. */
export const planRead: (
	refs: readonly RegisterRef[],
	options?: PlanOptions,
) => ReadExchange[] = (refs) => {
	const distinct = [...new Map(refs.map((ref) => [refKey(ref), ref])).values()];
	const plan: ReadExchange[] = [];
	while (distinct.length > 0) plan.push(mixedRead(distinct.splice(0, 32)));
	return plan;
};
