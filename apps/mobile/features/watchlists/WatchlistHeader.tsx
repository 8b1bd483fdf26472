import type { Profile, Watchlist } from '@plc/records';
import { PlcHeader } from '#/features/plc/PlcHeader';
import { profileName } from '#/features/plc/profile-text';
import { t } from '#/i18n';
import { useCollection } from '#/states/selectors';
import { Callout } from '#/ui/Callout';
import { Column } from '#/ui/Layout';
import { BarText, ThemedText } from '#/ui/ThemedText';

type Props = { list: Watchlist; profile: Profile | undefined };

/** The PLC that a list reads, or why it has none. */
export function WatchlistHeader({ list, profile }: Props) {
	const name = profileName(useCollection('profiles'), list.profileId);
	const followsActive = list.profileId === null;
	if (!profile)
		return (
			<Callout
				tone="warning"
				title={name}
				text={t(followsActive ? 'link.pickText' : 'link.profileGone')}
			/>
		);
	return (
		<Column gap={2}>
			{followsActive && (
				<BarText>
					<ThemedText kind="caption" tone="soft">
						{name}
					</ThemedText>
				</BarText>
			)}
			<PlcHeader isAboveRows target={profile} />
		</Column>
	);
}
