import { plcKey, refKey, type RegisterRef, type ValueFormat } from '@plc/fatek';
import type { PinnedTarget } from '@plc/link';
import type { Profile } from '@plc/records';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { NoProfile } from '#/features/plc/NoProfile';
import { OfflineCauses } from '#/features/plc/OfflineCause';
import { PlcHeader } from '#/features/plc/PlcHeader';
import { SwitchPlc } from '#/features/plc/SwitchPlc';
import { ValueSheet } from '#/features/value-sheet/ValueSheet';
import { message, t } from '#/i18n';
import { useRuntime } from '#/states/RuntimeProvider';
import { useProfileFor } from '#/states/selectors';
import { measures } from '#/styles/measures';
import { Button } from '#/ui/Button';
import { EmptyState } from '#/ui/EmptyState';
import { Screen } from '#/ui/Screen';
import { Toggle } from '#/ui/Toggle';
import { LiveTable } from './LiveTable';
import { QueryForm } from './QueryForm';
import { useRegisterQuery } from './useRegisterQuery';
import { useSavedView } from './useSavedView';
import { WatchRangeSheet } from './WatchRangeSheet';

type Opened = { target: PinnedTarget; register: RegisterRef; bit?: number };
/** For each PLC, the format in which each of its addresses was last written. */
type WriteFormats = Record<string, Record<string, ValueFormat>>;

function Registers({ profile }: { profile: Profile }) {
	const { link } = useRuntime();
	const { query, recent, readCount, read, jumpTo, setFormat } =
		useRegisterQuery(profile);
	const [isLive, setIsLive] = useSavedView('isLive');
	const [opened, setOpened] = useState<Opened | null>(null);
	const [isAdding, setIsAdding] = useState(false);
	const [writeFormats, setWriteFormats] = useState<WriteFormats>({});

	function open(register: RegisterRef, bit?: number) {
		const target = link.pinTarget(null);
		if (target) setOpened({ target, register, bit });
	}
	function noteWrite({ target, register }: Opened, format: ValueFormat) {
		const [plc, key] = [plcKey(target), refKey(register)];
		setWriteFormats((all) => ({
			...all,
			[plc]: { ...all[plc], [key]: format },
		}));
	}

	return (
		<Screen
			isRoot
			ownScroll
			title={t('tabs.registers')}
			actions={
				<View style={styles.actions}>
					{query && (
						<Button
							iconOnly
							icon="eye-outline"
							label={t('registers.watchAll')}
							onPress={() => setIsAdding(true)}
						/>
					)}
					<Toggle
						compact
						label={t('registers.live')}
						value={isLive}
						onChange={setIsLive}
					/>
				</View>
			}
			pinned={<PlcHeader isAboveRows target={profile} action={<SwitchPlc />} />}
			footer={
				<QueryForm
					shown={query}
					recent={recent}

					onRead={(next, bit) => {
						read(next);
						if (bit !== undefined) open(next.start, bit);
					}}
					onJump={jumpTo}
					onFormat={setFormat}
				/>
			}
		>
			{query ? (
				<LiveTable
					key={plcKey(profile)}
					target={profile}
					query={query}
					isLive={isLive}
					readCount={readCount}
					writeFormats={writeFormats[plcKey(profile)]}
					onOpen={open}
				/>
			) : (
				<ScrollView tabIndex={0} contentContainerStyle={styles.empty}>
					<EmptyState icon="pulse" {...message('registers.empty')} />
				</ScrollView>
			)}
			<OfflineCauses targets={[profile]} />
			{opened && query && (
				<ValueSheet
					canWatch
					{...opened}
					format={query.format}
					onWritten={(format) => noteWrite(opened, format)}
					onClose={() => setOpened(null)}
				/>
			)}
			{isAdding && query && (
				<WatchRangeSheet
					query={query}
					profileId={profile.id}
					onClose={() => setIsAdding(false)}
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

const styles = StyleSheet.create({
	actions: { flexDirection: 'row', paddingRight: measures.gutter },
	empty: { flexGrow: 1 },
});
