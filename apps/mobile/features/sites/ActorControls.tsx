import { refLabel, type RegisterRef } from '@plc/fatek';
import type { PinnedTarget } from '@plc/link';
import type { Profile } from '@plc/records';
import { useEffect, useEffectEvent, useState } from 'react';
import { useLinkBlock, useMustConfirm } from '#/features/plc/change-guards';
import { useForcedPoints } from '#/features/plc/useForcedPoints';
import { useSingleFlight } from '#/hooks/useSingleFlight';
import { t } from '#/i18n';
import { outcomeMessage, sentences } from '#/i18n/change-text';
import { useIsInView } from '#/states/in-view';
import { useReading } from '#/states/readings';
import { useRuntime } from '#/states/RuntimeProvider';
import { GuardedButton } from '#/ui/Button';
import { Row } from '#/ui/Layout';
import { GuardedToggle } from '#/ui/Toggle';
import { BarText } from '#/ui/ThemedText';

type Props = {
	name: string;
	register: RegisterRef;
	profile: Profile;
	/** Asks the user before this raw value is sent. */
	onConfirm(target: PinnedTarget, raw: number): void;
};

/** For an actor whose state is not known, which a switch would have to guess. */
export function OnOffButtons({
	name,
	disabled,
	onTurn,
}: {
	name: string;
	disabled: boolean;
	onTurn?: (raw: number) => void;
}) {
	return (
		<BarText>
			<Row gap={4}>
				<GuardedButton
					label={t('devices.on')}
					name={t('devices.turnOn', { name })}
					disabled={disabled}
					onPress={() => onTurn?.(1)}
				/>
				<GuardedButton
					label={t('devices.off')}
					name={t('devices.turnOff', { name })}
					disabled={disabled}
					onPress={() => onTurn?.(0)}
				/>
			</Row>
		</BarText>
	);
}

type CheckProps = Pick<Props, 'register' | 'profile'> & { onForced(): void };

/** Asks the PLC once whether a point is forced. */
function ForcedCheck({ register, profile, onForced }: CheckProps) {
	const isForced = useForcedPoints(profile, [register], null).length > 0;
	const report = useEffectEvent(onForced);
	useEffect(() => {
		if (isForced) report();
	}, [isForced]);
	return null;
}

/** A switch that moves only when the PLC's read-back does. */
export function ActorControls({ name, register, profile, onConfirm }: Props) {
	const { link, notify } = useRuntime();
	const reading = useReading(profile, register);
	const block = useLinkBlock(profile);
	const mustConfirm = useMustConfirm(register);
	const [writesToCheck, setWritesToCheck] = useState(0);
	// Otherwise each return to the zone would ask again, and could warn with no write.
	if (!useIsInView() && writesToCheck > 0) setWritesToCheck(0);

	const [turn, isBusy] = useSingleFlight(async (raw: number) => {
		const target = link.pinTarget(profile.id);
		if (!target) return;
		if (mustConfirm) return onConfirm(target, raw);
		const change = { kind: 'write', ref: register, raw, label: name } as const;
		const record = await link.change(target, change);
		notify(outcomeMessage(record));
		if (record.ok) setWritesToCheck((count) => count + 1);
	});

	// With confirmations off, no sheet has said so before the write.
	function warnOfForcing() {
		setWritesToCheck(0);
		notify({
			tone: 'warning',
			title: t('devices.forced', { name }),
			text: sentences(
				t('valueSheet.forcedText', { address: refLabel(register) }),
				t('valueSheet.forcedHolds'),
			),
		});
	}

	const control =
		reading?.state === 'live' ? (
			<GuardedToggle
				bare
				label={name}
				value={reading.value === 1}
				disabled={!!block}
				busy={isBusy}
				onChange={(isOn) => turn(Number(isOn))}
			/>
		) : (
			<OnOffButtons name={name} disabled={!!block || isBusy} onTurn={turn} />
		);
	return (
		<>
			{control}
			{writesToCheck > 0 && (
				<ForcedCheck
					key={writesToCheck}
					{...{ register, profile }}
					onForced={warnOfForcing}
				/>
			)}
		</>
	);
}
