import { isBitType, type RegisterRef, type StationAddress } from '@plc/fatek';
import { isCommsFailure, type Failure } from '@plc/link';
import { t } from '#/i18n';
import { failureMessage } from '#/i18n/failure-text';
import { Callout } from '#/ui/Callout';
import { CappedScroll } from '#/ui/CappedScroll';
import { ThemedText } from '#/ui/ThemedText';
import { useTableState } from './useTableState';

type Props = {
	target: StationAddress;
	refs: readonly RegisterRef[];
	failure: Failure | null;
};

/** What the PLC refuses. It goes under the table, where it moves no row. `OfflineCauses` tells of the link. */
export function TableNotes({ target, refs, failure }: Props) {
	const points = refs.filter((ref) => isBitType(ref.type));
	const forcedCode = useTableState(target, points, 'forced').failure?.code;
	const hidesForcing =
		forcedCode === 'plcError' || forcedCode === 'unsupported';
	const refusal = failure && !isCommsFailure(failure) && failure;
	if (!refusal && !hidesForcing) return null;
	return (
		<CappedScroll share={0.2}>
			{refusal ? (
				<Callout tone="danger" {...failureMessage(refusal)} />
			) : (
				<ThemedText kind="caption" tone="soft">
					{t('value.forcingUnseen')}
				</ThemedText>
			)}
		</CappedScroll>
	);
}
