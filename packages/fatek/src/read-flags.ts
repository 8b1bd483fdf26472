import {
	ADDRESS_MAP,
	type Aspect,
	type RegisterRef,
	type Span,
} from './address';
import {
	blockLimit,
	blockRead,
	mapValues,
	MOST_AVOIDED,
	withLeastPadding,
	type Avoid,
	type ReadExchange,
} from './read-commands';

type Flag = Exclude<Aspect, 'value'>;

/** Command 43 has the form of 44, and 44 on a timer or counter reads its contact. */
const CODES: Record<Flag, string> = { forced: '43', done: '44' };

function exchangeFor(
	refs: RegisterRef[],
	flag: Flag,
	avoid: Avoid,
): ReadExchange {
	const { type, address: low } = refs[0] as RegisterRef;
	const high = (refs.at(-1) as RegisterRef).address;
	const [, top] = ADDRESS_MAP[type][0] as Span;
	const command = withLeastPadding((extra) => {
		const count = high - low + 1 + extra;
		const address = Math.min(low, top + 1 - count);
		return mapValues(
			{ ...blockRead({ type, address, width: 1 }, count), code: CODES[flag] },
			(bits) => refs.map((ref) => bits[ref.address - address] as number),
		);
	}, avoid);
	return { refs, command };
}

/** One block of bits for each run of neighbouring refs. */
export function planFlagRead(
	refs: readonly RegisterRef[],
	flag: Flag,
	avoid: Avoid,
): ReadExchange[] {
	const inOrder = [...refs].sort(
		(a, b) => a.type.localeCompare(b.type) || a.address - b.address,
	);
	const runs: RegisterRef[][] = [];
	for (const ref of inOrder) {
		const first = runs.at(-1)?.[0];
		const fits =
			first?.type === ref.type &&
			ref.address - first.address < blockLimit(1) - MOST_AVOIDED;
		if (fits) runs.at(-1)?.push(ref);
		else runs.push([ref]);
	}
	return runs.map((run) => exchangeFor(run, flag, avoid));
}
