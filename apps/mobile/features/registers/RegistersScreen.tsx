import {
	hasWidthChoice,
	refKey,
	widthOf,
	type RegisterRef,
	type ValueFormat,
} from '@plc/fatek';
import { isCommsFailure, type PinnedTarget } from '@plc/link';
import type { Profile } from '@plc/records';
import { useState } from 'react';
import { FORMAT_OPTIONS, TYPE_OPTIONS } from '#/features/plc/select-options';
import { NoProfile } from '#/features/plc/NoProfile';
import { PlcHeader } from '#/features/plc/PlcHeader';
import { ValueCard } from '#/features/plc/ValueCard';
import { t } from '#/i18n';
import { failureMessage } from '#/i18n/failure-text';
import { valueText } from '#/i18n/value-text';
import { useRuntime } from '#/states/RuntimeProvider';
import { usePreference, useProfileFor } from '#/states/selectors';
import { measures } from '#/styles/measures';
import { Button } from '#/ui/Button';
import { Callout } from '#/ui/Callout';
import { Select } from '#/ui/Select';
import { Grid, EqualColumns } from '#/ui/Layout';
import { LongList } from '#/ui/LongList';
import { Screen } from '#/ui/Screen';
import { TextField } from '#/ui/TextField';
import { Toggle } from '#/ui/Toggle';
import { ThemedText } from '#/ui/ThemedText';
import { useRegisterRead, type ReadQuery } from './useRegisterRead';
import { ValueSheet } from '#/features/value-sheet/ValueSheet';

function Registers({ profile }: { profile: Profile }) {
	const { link } = useRuntime();
	const [query, setQuery] = useState<ReadQuery>({
		type: 'D',
		start: '0',
		count: '8',
		is32: false,
	});
	const defaultFormat = usePreference('defaultFormat');
	const [chosenFormat, setFormat] = useState<ValueFormat | null>(null);
	const format = chosenFormat ?? defaultFormat;
	const { read, isReading, errors, startField, countField, refs, failure } =
		useRegisterRead(profile);
	const [opened, setOpened] = useState<{
		register: RegisterRef;
		target: PinnedTarget;
	} | null>(null);

	const edit =
		<Key extends keyof ReadQuery>(key: Key) =>
		(value: ReadQuery[Key]) =>
			setQuery((old) => ({ ...old, [key]: value }));
	const submit = () => read(query);
	const render = (register: RegisterRef) => (
		<ValueCard
			target={profile}
			register={register}
			show={(raw) => valueText(raw, register, format)}
			onPress={() => {
				const target = link.pinTarget(null);
				if (target) setOpened({ register, target });
			}}
		/>
	);

	const header = (
		<>
			<EqualColumns least={260}>
				<EqualColumns>
					<Select
						label={t('value.type')}
						options={TYPE_OPTIONS}
						value={query.type}
						onChange={edit('type')}
					/>
					<Select
						label={t('value.format')}
						options={FORMAT_OPTIONS}
						value={format}
						onChange={setFormat}
					/>
				</EqualColumns>
				<EqualColumns>
					<TextField
						ref={startField}
						label={t('registers.start')}
						keypad="digits"
						value={query.start}
						error={errors.start}
						onChange={edit('start')}
						onSubmit={submit}
					/>
					<TextField
						ref={countField}
						label={t('registers.count')}
						keypad="digits"
						value={query.count}
						error={errors.count}
						onChange={edit('count')}
						onSubmit={submit}
					/>
				</EqualColumns>
			</EqualColumns>
			{hasWidthChoice(query.type) && (
				<Grid least={measures.cardColumn} gap={measures.tileGap}>
					<Toggle
						label={t('value.wide')}
						value={query.is32}
						onChange={edit('is32')}
					/>
				</Grid>
			)}
			{failure && !isCommsFailure(failure) && (
				<Callout tone="danger" {...failureMessage(failure)} />
			)}
			{refs.length === 0 && (
				<ThemedText tone="muted">{t('registers.hint')}</ThemedText>
			)}
			{format === 'FLOAT' && refs.some((ref) => widthOf(ref) === 16) && (
				<ThemedText tone="muted">{t('registers.floatHint')}</ThemedText>
			)}
		</>
	);

	return (
		<Screen
			isRoot
			ownScroll
			title={t('tabs.registers')}
			pinned={<PlcHeader target={profile} />}
			footer={
				<Button
					look="main"
					icon="download-outline"
					label={t('registers.read')}
					busy={isReading}
					onPress={submit}
				/>
			}
		>
			<LongList
				revealsItems
				items={refs}
				keyOf={refKey}
				render={render}
				rowHeight={52}
				gap={4}
				header={header}
			/>
			{opened && (
				<ValueSheet
					canWatch
					{...opened}
					format={format}
					onClose={() => setOpened(null)}
				/>
			)}
		</Screen>
	);
}

export default function RegistersScreen() {
	const profile = useProfileFor(null);
	return profile ? (
		<Registers profile={profile} />
	) : (
		<NoProfile title={t('tabs.registers')} />
	);
}
