import type { RegisterRef, ValueFormat } from '@plc/fatek';
import type { PinnedTarget } from '@plc/link';
import type { Device, Sensor } from '@plc/records';
import { router } from 'expo-router';
import { memo } from 'react';
import { ValueCard } from '#/features/plc/ValueCard';
import { displayOf } from '#/features/value-sheet/value-display';
import { t } from '#/i18n';
import { useRuntime } from '#/states/RuntimeProvider';
import { useProfileFor } from '#/states/selectors';
import type { RunPlan } from '#/states/slices/run';
import { Card } from '#/ui/Card';
import { ThemedText } from '#/ui/ThemedText';
import { ActionCard } from './ActionCard';
import { ActorControls, OnOffButtons } from './ActorControls';

const ICONS = { actor: 'power', action: 'layers', sensor: 'pulse' } as const;

/** What the value sheet opens with: a sensor to show, or an actor's change to confirm. */
export type DeviceSheet = {
	target: PinnedTarget;
	register: RegisterRef;
	format: ValueFormat;
	label: string;
	sensor?: Sensor;
	proposed?: number;
};

type Props = {
	device: Device;
	isTile: boolean;
	/** In a zone with several PLCs, each card says which is its own. */
	namesPlc: boolean;
	isEditing: boolean;
	onOpen(sheet: DeviceSheet): void;
	onPlan(plan: RunPlan | null): void;
};

function EditCard({ device: { id, zoneId, name, kind } }: { device: Device }) {
	return (
		<Card
			cornerIcon="create"
			name={t('common.editNamed', { name })}
			onPress={() =>
				router.navigate({ pathname: '/sites/device', params: { id, zoneId } })
			}
		>
			<ThemedText kind="action" tone="accent">
				{name}
			</ThemedText>
			<ThemedText tone="soft">{t(`devices.kinds.${kind}`)}</ThemedText>
		</Card>
	);
}

export const DeviceCard = memo(function DeviceCard({
	device,
	isTile,
	namesPlc,
	isEditing,
	onOpen,
	onPlan,
}: Props) {
	const { link } = useRuntime();
	const profile = useProfileFor(device.profileId);
	const cornerIcon = isTile ? ICONS[device.kind] : undefined;
	const plcName = namesPlc ? profile?.name : undefined;
	if (isEditing) return <EditCard device={device} />;
	if (device.kind === 'action')
		return (
			<ActionCard
				device={device}
				profile={profile}
				plcName={plcName}
				cornerIcon={cornerIcon}
				onPlan={onPlan}
			/>
		);

	const { name: label, ref: register } = device;
	const sensor = device.kind === 'sensor' ? device : undefined;
	const format = sensor?.signed ? 'SDEC' : 'DEC';
	const card = {
		target: profile,
		missing: profile ? undefined : t('link.noConnection'),
		register,
		label,
		cornerIcon,
		show: displayOf(register, format, sensor).text,
	};
	function openSensor() {
		const target = link.pinTarget(device.profileId);
		if (target) onOpen({ target, register, format, label, sensor });
	}
	if (sensor)
		return (
			<ValueCard {...card} note={plcName} onPress={profile && openSensor} />
		);
	return (
		<ValueCard
			{...card}
			note={
				profile?.readOnly
					? t('batches.isReadOnly', { name: profile.name })
					: plcName
			}
			controls={
				profile ? (
					<ActorControls
						name={label}
						register={register}
						profile={profile}
						onConfirm={(target, proposed) =>
							onOpen({ target, register, format, label, proposed })
						}
					/>
				) : (
					<OnOffButtons disabled name={label} />
				)
			}
		/>
	);
});
