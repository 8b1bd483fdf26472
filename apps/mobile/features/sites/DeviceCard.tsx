import { scaleSensorValue, type Device } from '@plc/records';
import { router } from 'expo-router';
import { ValueCard } from '#/features/plc/ValueCard';
import { t } from '#/i18n';
import { valueText } from '#/i18n/value-text';
import { useProfileFor } from '#/states/selectors';
import type { RunPlan } from '#/states/slices/run';
import { Card } from '#/ui/Card';
import { ThemedText } from '#/ui/ThemedText';
import { ActionCard } from './ActionCard';
import {
	ActorControls,
	OnOffButtons,
	type ActorRequest,
} from './ActorControls';

const ICONS = {
	actor: 'power',
	action: 'layers',
	sensor: 'thermometer',
} as const;

type Props = {
	device: Device;
	isTile: boolean;
	/** In a zone with several PLCs, each card says which is its own. */
	namesPlc: boolean;
	isEditing: boolean;
	onConfirm(request: ActorRequest): void;
	onPlan(plan: RunPlan | null): void;
};

export function DeviceCard({
	device,
	isTile,
	namesPlc,
	isEditing,
	onConfirm,
	onPlan,
}: Props) {
	const { id, name } = device;
	const profile = useProfileFor(device.profileId);
	const cornerIcon = isTile ? ICONS[device.kind] : undefined;
	const plcName = namesPlc ? profile?.name : undefined;
	if (isEditing) {
		return (
			<Card
				cornerIcon="create"
				name={t('common.editNamed', { name })}
				onPress={() =>
					router.navigate({
						pathname: '/sites/device',
						params: { id, zoneId: device.zoneId },
					})
				}
			>
				<ThemedText kind="action" tone="accent">
					{name}
				</ThemedText>
				<ThemedText tone="soft">{t(`devices.kinds.${device.kind}`)}</ThemedText>
			</Card>
		);
	}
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
	return (
		<ValueCard
			target={profile}
			missing={t('link.noConnection')}
			register={device.ref}
			label={name}
			note={plcName}
			cornerIcon={cornerIcon}
			show={(raw) =>
				device.kind === 'sensor'
					? `${scaleSensorValue(raw, device)} ${device.unit}`.trim()
					: valueText(raw, device.ref, 'DEC')
			}
			controls={
				device.kind === 'actor' &&
				(profile ? (
					<ActorControls
						name={name}
						register={device.ref}
						profile={profile}
						onConfirm={onConfirm}
					/>
				) : (
					<OnOffButtons disabled name={name} />
				))
			}
		/>
	);
}
