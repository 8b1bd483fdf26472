import { router } from 'expo-router';
import { message, t } from '#/i18n';
import { Button } from '#/ui/Button';
import { EmptyState } from '#/ui/EmptyState';
import { Screen } from '#/ui/Screen';

/** Stands in for a record that was deleted, or a route that does not exist. */
export default function GoneScreen() {
	return (
		<Screen title={t('common.goneTitle')}>
			<EmptyState icon="help-circle-outline" {...message('common.gone')}>
				<Button
					look="main"
					label={t('common.goHome')}
					onPress={() => router.navigate('/')}
				/>
			</EmptyState>
		</Screen>
	);
}
