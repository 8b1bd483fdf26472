import {
	hasWidthChoice,
	makeRef,
	pageFrom,
	widthOf,
	type ValueFormat,
} from '@plc/fatek';
import type { RegisterQuery } from '@plc/records';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions } from 'react-native';
import { FORMAT_OPTIONS, TYPE_OPTIONS } from '#/features/plc/select-options';
import { t } from '#/i18n';
import { usePreference } from '#/states/selectors';
import { Button } from '#/ui/Button';
import { FieldRow } from '#/ui/FieldFrame';
import { Column, Row } from '#/ui/Layout';
import { SearchPill } from '#/ui/SearchPill';
import { Select } from '#/ui/Select';
import { TextField } from '#/ui/TextField';
import { BAR_GROWTH, BarText, ThemedText } from '#/ui/ThemedText';
import { Toggle } from '#/ui/Toggle';
import {
	checkDraft,
	draftOf,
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
	const checked = checkDraft(draft);

	function edit(next: Draft) {
		setDraft(next);
		setError(null);
		if (next.format !== draft.format) onFormat(next.format);
	}
	function adopt(query: RegisterQuery) {
		setDraft(draftOf(query));
		setError(null);
		Keyboard.dismiss();
	}
	function read() {
		if (!checked.ok) return setError(checked.error);
		adopt(checked.value.query);
		onRead(checked.value.query, checked.value.bit);
	}
	function jumpTo(query: RegisterQuery) {
		adopt(query);
		onJump(query);
	}
	function pager(direction: 1 | -1) {
		const from = checked.ok ? checked.value.query : shown;
		const start = from && pageFrom(from.start, from.count, direction);
		return {
			disabled: !start,
			onPress: () => start && jumpTo({ ...from, start }),
		};
	}

	const lastDefault = useRef(defaultFormat);
	const chooseFormat = (format: ValueFormat) => edit(withFormat(draft, format));
	const followDefault = useEffectEvent(chooseFormat);
	useEffect(() => {
		if (lastDefault.current !== defaultFormat) followDefault(defaultFormat);
		lastDefault.current = defaultFormat;
	}, [defaultFormat]);

	const errorOf = (field: DraftError['field']) =>
		error?.field === field ? error.text : undefined;
	const half = { flexBasis: HALF_WIDTH * Math.min(fontScale, BAR_GROWTH) };
	const canChooseWidth = hasWidthChoice(draft.type);
	const isAlways32 = checked.ok && widthOf(checked.value.query.start) === 32;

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
							value={draft.type}
							onChange={(type) => edit(withType(draft, type))}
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
							onChange={(count) => edit({ ...draft, count })}
							onSubmit={read}
						/>
						<Toggle
							compact
							label={t('value.wide')}
							value={canChooseWidth ? draft.is32 : isAlways32}
							disabled={!canChooseWidth}
							onChange={(is32) => edit(with32Bit(draft, is32))}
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
							onChange={(start) => edit(withStart(draft, start))}
							onSubmit={read}
						>
							<ThemedText
								aria-hidden
								kind="fieldLabel"
								tone="muted"
								style={styles.pillLabel}
							>
								{t('registers.startShort')}
							</ThemedText>
						</SearchPill>
						<Button look="main" label={t('registers.read')} onPress={read} />
						<Button
							iconOnly
							repeatable
							look="plain"
							icon="chevron-back"
							label={t('registers.previous')}
							{...pager(-1)}
						/>
						<Button
							iconOnly
							repeatable
							look="plain"
							icon="chevron-forward"
							label={t('registers.next')}
							{...pager(1)}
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
	pillLabel: { flexShrink: 0, marginRight: 14 },
});
