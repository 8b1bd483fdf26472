import { hasWidthChoice, makeRef, type ValueFormat } from '@plc/fatek';
import type { RegisterQuery } from '@plc/records';
import {
	useDeferredValue,
	useEffect,
	useEffectEvent,
	useRef,
	useState,
} from 'react';
import { Keyboard, StyleSheet, useWindowDimensions } from 'react-native';
import { FORMAT_OPTIONS, TYPE_OPTIONS } from '#/features/plc/select-options';
import { useStableCallback } from '#/hooks/useStableCallback';
import { t } from '#/i18n';
import { usePreference } from '#/states/selectors';
import { Button } from '#/ui/Button';
import { FieldRow } from '#/ui/FieldFrame';
import { Column, Row } from '#/ui/Layout';
import { SearchPill } from '#/ui/SearchPill';
import { Select } from '#/ui/Select';
import { TextField } from '#/ui/TextField';
import { BAR_GROWTH, BarText } from '#/ui/ThemedText';
import { Toggle } from '#/ui/Toggle';
import {
	checkDraft,
	draftOf,
	isAlways32,
	pageBeside,
	with32Bit,
	withFormat,
	withStart,
	withType,
	type Draft,
	type DraftError,
} from './draft';
import { QueryShortcuts } from './QueryShortcuts';

const FIRST_COUNT = 16;
/** The fields and the address share a line where both have this much. */
const HALF_WIDTH = 300;
/** In a lower window, such as a phone on its side, the table needs the shortcuts' room. */
const HEIGHT_FOR_SHORTCUTS = 520;

type Props = {
	shown: RegisterQuery | null;
	recent: RegisterQuery[];
	onRead(query: RegisterQuery, bit?: number): void;
	onJump(query: RegisterQuery): void;
	onFormat(format: ValueFormat): void;
};

/** What to read. It holds the typed text, so that typing draws nothing of the table. */
export function QueryForm(props: Props) {
	const { shown, recent, onRead, onJump, onFormat } = props;
	const { height, fontScale } = useWindowDimensions();
	const defaultFormat = usePreference('defaultFormat');
	const [draft, setDraft] = useState(() =>
		draftOf(
			shown ?? {
				start: makeRef('D', 0, defaultFormat === 'FLOAT'),
				count: FIRST_COUNT,
				format: defaultFormat,
			},
		),
	);
	const [error, setError] = useState<DraftError | null>(null);
	// A typed letter shows first, and Type and 32-bit follow it. A choice made in them shows at once.
	const deferred = useDeferredValue(draft);
	const settled = deferred.start === draft.start ? draft : deferred;

	// The handlers keep their identity, so that a key redraws only the fields that it changes.
	const edit = useStableCallback((change: (old: Draft) => Draft) => {
		const next = change(draft);
		setDraft(next);
		setError(null);
		if (next.format !== draft.format) onFormat(next.format);
	});
	function adopt(query: RegisterQuery) {
		setDraft(draftOf(query));
		setError(null);
		Keyboard.dismiss();
	}
	const read = useStableCallback(() => {
		const checked = checkDraft(draft);
		if (!checked.ok) return setError(checked.error);
		adopt(checked.value.query);
		onRead(checked.value.query, checked.value.bit);
	});
	const jumpTo = useStableCallback((query: RegisterQuery) => {
		adopt(query);
		onJump(query);
	});
	const turnPage = useStableCallback((direction: 1 | -1) => {
		const page = pageBeside(draft, shown, direction);
		if (page) jumpTo(page);
	});

	const lastDefault = useRef(defaultFormat);
	const chooseFormat = (format: ValueFormat) =>
		edit((old) => withFormat(old, format));
	const followDefault = useEffectEvent(chooseFormat);
	useEffect(() => {
		if (lastDefault.current !== defaultFormat) followDefault(defaultFormat);
		lastDefault.current = defaultFormat;
	}, [defaultFormat]);

	const errorOf = (field: DraftError['field']) =>
		error?.field === field ? error.text : undefined;
	const half = { flexBasis: HALF_WIDTH * Math.min(fontScale, BAR_GROWTH) };
	const canChooseWidth = hasWidthChoice(settled.type);

	return (
		<BarText>
			<Column gap={0} style={styles.form}>
				{height >= HEIGHT_FOR_SHORTCUTS && (
					<QueryShortcuts
						{...{ recent, shown }}
						format={draft.format}
						onChoose={jumpTo}
					/>
				)}
				<FieldRow error={error?.text}>
					<Row wrap gap={6} style={[styles.half, half]}>
						<Select
							compactWidth={52}
							label={t('value.type')}
							options={TYPE_OPTIONS}
							value={settled.type}
							onChange={(type) => edit((old) => withType(old, type))}
						/>
						<Select
							compactWidth={84}
							label={t('value.format')}
							options={FORMAT_OPTIONS}
							value={draft.format}
							onChange={chooseFormat}
						/>
						<TextField
							selectTextOnFocus
							compactWidth={52}
							label={t('registers.count')}
							keypad="digits"
							value={draft.count}
							error={errorOf('count')}
							onChange={(count) => edit((old) => ({ ...old, count }))}
							onSubmit={read}
						/>
						<Toggle
							compact
							label={t('value.wide')}
							value={canChooseWidth ? settled.is32 : isAlways32(settled)}
							disabled={!canChooseWidth}
							onChange={(is32) => edit((old) => with32Bit(old, is32))}
						/>
					</Row>
					<Row gap={6} style={[styles.half, half]}>
						<SearchPill
							selectTextOnFocus
							label={t('registers.start')}
							placeholder={t('registers.startExample')}
							keypad="address"
							value={draft.start}
							error={errorOf('start')}
							onChange={(start) => edit((old) => withStart(old, start))}
							onSubmit={read}
							caption={t('registers.startShort')}
						/>
						<Button look="main" label={t('registers.read')} onPress={read} />
						<Button
							iconOnly
							repeatable
							look="plain"
							icon="chevron-back"
							label={t('registers.previous')}
							disabled={!pageBeside(settled, shown, -1)}
							onPress={() => turnPage(-1)}
						/>
						<Button
							iconOnly
							repeatable
							look="plain"
							icon="chevron-forward"
							label={t('registers.next')}
							disabled={!pageBeside(settled, shown, 1)}
							onPress={() => turnPage(1)}
						/>
					</Row>
				</FieldRow>
			</Column>
		</BarText>
	);
}

const styles = StyleSheet.create({
	// With this, 64 lamps fit between a phone's notch and its home bar.
	form: { marginTop: -4 },
	half: { flexGrow: 1, flexShrink: 1 },
});
