import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { t } from '#/i18n';
import { withCommas } from '#/i18n/join';
import { addressText } from '#/i18n/value-text';
import { useCollection } from '#/states/selectors';
import { Button } from '#/ui/Button';
import { Card } from '#/ui/Card';
import { Column } from '#/ui/Layout';
import { Sheet } from '#/ui/Sheet';
import { BarText, ThemedText } from '#/ui/ThemedText';
import { ProfileTitle } from './ProfileTitle';
import { useActivate } from './useActivate';

const LEAST_CARD_HEIGHT = 68;

function SwitchSheet({ onClose }: { onClose(): void }) {
	const profiles = useCollection('profiles');
	const [activate] = useActivate();
	const { height } = useWindowDimensions();
	// The rest are out of view until the first scroll, and most users never scroll.
	const [count, setCount] = useState(Math.ceil(height / LEAST_CARD_HEIGHT));
	return (
		<Sheet
			title={t('link.switch')}
			onClose={onClose}
			onScroll={() => setCount(Infinity)}
			footer={<Button label={t('common.cancel')} onPress={onClose} />}
		>
			<Column>
				{profiles.slice(0, count).map((profile) => (
					<Card
						key={profile.id}
						selected={profile.isActive}
						name={withCommas(
							profile.name,
							addressText(profile),
							profile.isActive && t('connections.active'),
						)}
						onPress={() => {
							// Closed first, or the notice of a failed save would lie under the sheet.
							onClose();
							void activate(profile);
						}}
					>
						<ProfileTitle profile={profile} />
					</Card>
				))}
			</Column>
			{profiles.length === 1 && (
				<ThemedText tone="muted">{t('link.onlyProfile')}</ThemedText>
			)}
		</Sheet>
	);
}

/** The header's way to make another profile active without leaving the screen. */
export function SwitchPlc() {
	const [isOpen, setIsOpen] = useState(false);
	return (
		<>
			<BarText>
				<Button
					iconOnly
					look="plain"
					icon="swap-horizontal"
					label={t('link.switch')}
					onPress={() => setIsOpen(true)}
				/>
			</BarText>
			{isOpen && <SwitchSheet onClose={() => setIsOpen(false)} />}
		</>
	);
}
