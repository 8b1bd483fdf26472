import { cautionFor, refKey, type RegisterRef } from '@plc/fatek';
import type { FixedTarget } from '@plc/link';
import type { Profile } from '@plc/records';
import { notifyOutcome, useLinkBlock } from '#/features/plc/useChange';
import { useSingleFlight } from '#/hooks/useSingleFlight';
import { t } from '#/i18n';
import { clock } from '#/services/clock';
import type { FeedId } from '#/states/feed-group';
import { useReading } from '#/states/feed-hooks';
import { link } from '#/states/link';
import { usePreference } from '#/states/selectors';
import { Button } from '#/ui/Button';
import { Row } from '#/ui/Layout';
import { Toggle } from '#/ui/Toggle';
import { Txt } from '#/ui/Txt';

/** A quick PLC answers between the taps of a double tap, and the second would undo the first. */
const DOUBLE_TAP_MS = 500;
const outlastDoubleTap = () =>
	new Promise<void>((resolve) => clock.after(DOUBLE_TAP_MS, resolve));

export type ActorRequest = {
	target: FixedTarget;
	register: RegisterRef;
	label: string;
	proposed: number;
};

type Props = {
	name: string;
	register: RegisterRef;
	profile: Profile;
	feed: FeedId<number>;
	onConfirm(request: ActorRequest): void;
};

export function ActorControls({
	name,
	register,
	profile,
	feed,
	onConfirm,
}: Props) {
	const reading = useReading(feed, refKey(register));
	const block = useLinkBlock(profile);
	const mustConfirm =
		usePreference('confirmWrites') || cautionFor(register) !== null;

	const [turn, isBusy] = useSingleFlight(async (raw: number) => {
		const target = link.fixTarget(profile.id);
		if (!target) return;
		if (mustConfirm)
			return onConfirm({ target, register, label: name, proposed: raw });
		await Promise.all([
			link
				.change(target, { kind: 'write', ref: register, raw })
				.then(notifyOutcome),
			outlastDoubleTap(),
		]);
	});

	return (
		<>
			{reading?.state === 'live' ? (
				<Toggle
					bare
					label={name}
					value={reading.value === 1}
					disabled={!!block}
					busy={isBusy}
					onChange={(isOn) => turn(Number(isOn))}
				/>
			) : (
				<Row wrap>
					<Button
						label={t('devices.on')}
						name={t('devices.turnOn', { name })}
						disabled={!!block || isBusy}
						onPress={() => turn(1)}
					/>
					<Button
						label={t('devices.off')}
						name={t('devices.turnOff', { name })}
						disabled={!!block || isBusy}
						onPress={() => turn(0)}
					/>
				</Row>
			)}
			{block && (
				<Txt kind="caption" tone="muted">
					{block.title}
				</Txt>
			)}
		</>
	);
}
