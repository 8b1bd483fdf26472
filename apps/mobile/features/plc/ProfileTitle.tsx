import type { Profile } from '@plc/records';
import { t } from '#/i18n';
import { addressText } from '#/i18n/value-text';
import { Badge } from '#/ui/Badge';
import { Row } from '#/ui/Layout';
import { ThemedText } from '#/ui/ThemedText';

/** The top of a profile's card: its name, whether it is active, and its address. */
export function ProfileTitle({ profile }: { profile: Profile }) {
	const name = <ThemedText kind="rowTitle">{profile.name}</ThemedText>;
	return (
		<>
			{profile.isActive ? (
				<Row wrap spread>
					{name}
					<Badge
						icon="radio-button-on"
						tone="accent"
						text={t('connections.active')}
					/>
				</Row>
			) : (
				name
			)}
			<ThemedText tone="address">{addressText(profile)}</ThemedText>
		</>
	);
}
