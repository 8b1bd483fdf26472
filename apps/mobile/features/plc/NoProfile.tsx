import { router } from 'expo-router';
import { t } from '#/i18n';
import { Button } from '#/ui/Button';
import { EmptyState } from '#/ui/EmptyState';
import { Screen } from '#/ui/Screen';

/** What a tab shows until a profile is active. */
export function NoProfile({ title }: { title: string }) {
	return (
		<Screen isRoot title={title}>
			<EmptyState
				icon="link-outline"
				title={t('link.pickTitle')}
				text={t('link.pickText')}
			>
				<Button
					look="main"
					label={t('link.pickAction')}
					onPress={() => router.navigate('/')}
				/>
			</EmptyState>
		</Screen>
	);
}
