import { router } from 'expo-router';
import { message, t } from '#/i18n';
import { Button } from '#/ui/Button';
import { EmptyState } from '#/ui/EmptyState';
import { Screen } from '#/ui/Screen';

/** What a tab shows until a profile is active. */
export function NoProfile({ title }: { title: string }) {
	return (
		<Screen isRoot title={title}>
			<EmptyState icon="link-outline" {...message('link.pick')}>
				<Button
					look="main"
					label={t('link.pickAction')}
					onPress={() => router.navigate('/')}
				/>
			</EmptyState>
		</Screen>
	);
}
