import {
	makeRef,
	parseInteger,
	plcKey,
	refLabel,
	refsFrom,
	type RegisterRef,
	type RegisterType,
} from '@plc/fatek';
import { type Failure, type Target } from '@plc/link';
import { useRef, useState } from 'react';
import { Keyboard, type TextInput } from 'react-native';
import { withoutTypeLetter } from '#/features/plc/typed-address';
import { useSingleFlight } from '#/hooks/useSingleFlight';
import { t } from '#/i18n';
import { problemText } from '#/i18n/problem-text';
import { withWidth } from '#/i18n/value-text';
import { haptics } from '#/services/haptics';
import { useRuntime } from '#/states/RuntimeProvider';
import { usePolling } from '#/states/usePolling';

const MOST_VALUES = 64;
const NO_REFS: RegisterRef[] = [];

export type ReadQuery = {
	type: RegisterType;
	start: string;
	count: string;
	is32: boolean;
};
export type ReadErrors = { start?: string; count?: string };

function checkQuery(query: ReadQuery): {
	refs: RegisterRef[];
	errors: ReadErrors;
} {
	const start = parseInteger(
		withoutTypeLetter(query.start, query.type),
		-Infinity,
		Infinity,
	);
	const count = parseInteger(query.count, 1, MOST_VALUES);
	const from = (length: number) =>
		start.ok
			? refsFrom(makeRef(query.type, start.value, query.is32), length)
			: start;
	const first = from(1);
	const all = count.ok ? from(first.ok ? count.value : 0) : count;
	const errors = {
		start: first.ok ? undefined : problemText(first.error),
		count:
			all.ok || (count.ok && !first.ok) ? undefined : problemText(all.error),
	};
	return { refs: first.ok && all.ok ? all.value : [], errors };
}

/** The table of the last Read, which belongs to the PLC that gave it. */
export function useRegisterRead(target: Target) {
	const { readAndLog } = useRuntime();
	const [errors, setErrors] = useState<ReadErrors>({});
	const startField = useRef<TextInput>(null);
	const countField = useRef<TextInput>(null);
	const [table, setTable] = useState<{
		plc: string;
		refs: RegisterRef[];
		failure: Failure | null;
	} | null>(null);

	const [read, isReading] = useSingleFlight(async (query: ReadQuery) => {
		const { refs, errors } = checkQuery(query);
		setErrors(errors);
		const [first, ...rest] = refs;
		// Focus scrolls to the field, which a long table may have taken out of view.
		if (!first)
			return (errors.start ? startField : countField).current?.focus();
		Keyboard.dismiss();
		const plc = plcKey(target);
		setTable({ plc, refs, failure: null });
		const range = [first, ...rest.slice(-1)].map(refLabel).join('–');
		const failure = await readAndLog(
			target,
			refs,
			withWidth(t('registers.summary', { range }), first),
		);
		if (!failure) return;
		haptics.failure();
		setTable({ plc, refs, failure });
	});

	const shown = table?.plc === plcKey(target) ? table : null;
	const refs = shown?.refs ?? NO_REFS;
	usePolling([{ target, reads: refs }], null, { isPaused: true });
	return {
		read,
		isReading,
		errors,
		startField,
		countField,
		refs,
		failure: shown?.failure,
	};
}
