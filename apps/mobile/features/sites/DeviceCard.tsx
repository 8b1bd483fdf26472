import {
	findById,
	scaleSensorValue,
	type Device,
	type Profile,
} from '@plc/records';
import { router } from 'expo-router';
import { planRun } from '#/features/batches/run-plan';
import { ValueCard } from '#/features/plc/ValueCard';
import { t } from '#/i18n';
import { valueText } from '#/i18n/value-text';
import type { FeedGroup } from '#/states/feed-group';
import {
	stationOf,
	useCollection,
	useConsoleState,
	useProfileFor,
} from '#/states/selectors';
import type { RunPlan } from '#/states/slices/run';
import { Badge } from '#/ui/Badge';
import { Button } from '#/ui/Button';
import { Card } from '#/ui/Card';
import type { GlyphName } from '#/ui/Glyph';
import { Row } from '#/ui/Layout';
import { Txt } from '#/ui/Txt';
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
	feeds: FeedGroup<number>;
	isTile: boolean;
	isEditing: boolean;
	onConfirm(request: ActorRequest): void;
	onPlan(plan: RunPlan | null): void;
};

function ActionCard({
	device: { name, presetId },
	profile,
	ornament,
	onPlan,
}: {
	device: Device;
	profile?: Profile;
	ornament?: GlyphName;
	onPlan: Props['onPlan'];
}) {
	const preset = findById(useCollection('presets'), presetId);
	const isOffline = useConsoleState(
		(state) => !!profile && stationOf(state, profile).state === 'offline',
	);
	const trouble =
		(!profile && t('link.noConnection')) ||
		(!preset && t('devices.noBatch')) ||
		(isOffline && t('link.isOffline'));
	return (
		<Card ornament={ornament}>
			<Txt kind="action" tone="strong">
				{name}
			</Txt>
			{preset && profile && (
				<Txt
					kind="caption"
					tone="muted"
				>{`${preset.name} · ${profile.name}`}</Txt>
			)}
			{trouble && <Badge icon="alert-circle" tone="danger" text={trouble} />}
			<Row style={{ marginTop: 6 }}>
				<Button
					icon="play"
					label={t('batches.run')}
					name={t('common.runNamed', { name })}
					disabled={!!trouble}
					onPress={() =>
						preset && profile && onPlan(planRun(preset, profile.id))
					}
				/>
			</Row>
		</Card>
	);
}

export function DeviceCard({
	device,
	feeds,
	isTile,
	isEditing,
	onConfirm,
	onPlan,
}: Props) {
	const { id, name } = device;
	const profile = useProfileFor(device.profileId);
	const ornament = isTile ? ICONS[device.kind] : undefined;
	if (isEditing) {
		return (
			<Card
				ornament="create"
				name={t('common.editNamed', { name })}
				onPress={() =>
					router.navigate({
						pathname: '/sites/device',
						params: { id, zoneId: device.zoneId },
					})
				}
			>
				<Txt kind="action" tone="accent">
					{name}
				</Txt>
				<Txt tone="soft">{t(`devices.kinds.${device.kind}`)}</Txt>
			</Card>
		);
	}
	if (device.kind === 'action')
		return (
			<ActionCard
				device={device}
				profile={profile}
				ornament={ornament}
				onPlan={onPlan}
			/>
		);
	return (
		<ValueCard
			from={
				profile
					? { feed: feeds.idFor(profile) }
					: { missing: t('link.noConnection') }
			}
			register={device.ref}
			label={name}
			note={profile?.name}
			ornament={ornament}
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
						feed={feeds.idFor(profile)}
						onConfirm={onConfirm}
					/>
				) : (
					<OnOffButtons disabled name={name} />
				))
			}
		/>
	);
}
