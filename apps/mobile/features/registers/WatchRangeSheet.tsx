import type { RegisterQuery } from '@plc/records';
import { AddToWatchlist } from '#/features/watchlists/AddToWatchlist';
import { t } from '#/i18n';
import { Button } from '#/ui/Button';
import { Sheet } from '#/ui/Sheet';
import { rangeLabel, refsOf } from './query';

type Props = { query: RegisterQuery; profileId: string; onClose(): void };

/** Adds the whole table to a watchlist. */
export function WatchRangeSheet({ query, profileId, onClose }: Props) {
	return (
		<Sheet
			title={t('registers.watchRange', { range: rangeLabel(query) })}
			footer={<Button label={t('common.cancel')} onPress={onClose} />}
			onClose={onClose}
		>
			<AddToWatchlist
				registers={refsOf(query)}
				format={query.format}
				profileId={profileId}
				onAdded={onClose}
			/>
		</Sheet>
	);
}
