import { useState } from 'react';
import { t } from '#/i18n';
import { addressText } from '#/i18n/value-text';
import { useCollection } from '#/states/selectors';
import { Button } from '#/ui/Button';
import { Card } from '#/ui/Card';
import { Column } from '#/ui/Layout';
import { Sheet } from '#/ui/Sheet';
import { BarText, ThemedText } from '#/ui/ThemedText';
import { ProfileTitle } from './ProfileTitle';
import { useActivate } from './useActivate';

function SwitchSheet({ onClose }: { onClose(): void }) {
	const profiles = useCollection('profiles');
	const [activate] = useActivate();
	return (
		<Sheet
			title={t('link.switch')}
			onClose={onClose}
			footer={<Button label={t('common.cancel')} onPress={onClose} />}
		>
			<Column>
				{profiles.map((profile) => (
					<Card
						key={profile.id}
						selected={profile.isActive}
						name={[
							profile.name,
							addressText(profile),
							profile.isActive && t('connections.active'),
						]
							.filter(Boolean)
							.join(', ')}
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
