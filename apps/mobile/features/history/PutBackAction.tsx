import { plcKey, refLabel } from '@plc/fatek';
import type { PinnedTarget } from '@plc/link';
import { findById, type HistoryEntry, type Profile } from '@plc/records';
import type { PutBack } from '#/features/plc/put-back';
import { t } from '#/i18n';
import { valueText } from '#/i18n/value-text';
import { useRuntime } from '#/states/RuntimeProvider';
import { useConsoleState } from '#/states/selectors';
import { Button } from '#/ui/Button';
import { Column } from '#/ui/Layout';
import { ThemedText } from '#/ui/ThemedText';

export type PutBackRequest = {
	target: PinnedTarget;
	putBack: PutBack;
	label?: string;
};

/** Only the recorded address counts. The entry's own profile comes first, so that its read-only flag holds. */
function profileAt(entry: HistoryEntry, profiles: Profile[]) {
	const there = profiles.filter((profile) => plcKey(profile) === plcKey(entry));
	return (
		findById(there, entry.profileId ?? '') ??
		there.find(({ readOnly }) => !readOnly) ??
		there[0]
	);
}

type Props = {
	entry: HistoryEntry;
	putBack: PutBack;
	onPutBack(request: PutBackRequest): void;
};

/** Offers an entry's old value to the PLC that was written, or says why it cannot. */
export function PutBackAction({ entry, putBack, onPutBack }: Props) {
	const { link } = useRuntime();
	const profile = useConsoleState(({ records }) =>
		profileAt(entry, records.profiles),
	);
	const name = profile?.name ?? entry.profileName;
	const value = valueText(putBack.before, putBack.ref, putBack.format);
	const address = refLabel(putBack.ref);
	const reason = profile
		? profile.readOnly && t('putBack.readOnly', { name })
		: t('putBack.noProfile');

	function open() {
		const target = profile && link.pinTarget(profile.id);
		if (target) onPutBack({ target, putBack, label: entry.label ?? undefined });
	}

	return (
		<Column gap={4} style={{ marginTop: 6 }}>
			<Button
				icon="arrow-undo"
				label={t('putBack.action', { value })}
				name={t('putBack.named', { value, address, name })}
				disabled={!!reason}
				onPress={open}
			/>
			{reason && (
				<ThemedText kind="caption" tone="soft">
					{reason}
				</ThemedText>
			)}
		</Column>
	);
}
