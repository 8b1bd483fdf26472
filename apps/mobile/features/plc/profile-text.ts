import type { Profile } from '@plc/records';
import { t } from '#/i18n';
import { resolveProfile } from '#/states/selectors';

/** A record that follows the active profile says so, since its PLC can change. */
export function profileName(profiles: Profile[], id: string | null): string {
	const name = resolveProfile(profiles, id)?.name;
	if (id !== null) return name ?? t('link.noConnection');
	return name === undefined
		? t('link.noActive')
		: t('batches.followsActive', { name });
}

/** '' is the first choice. A deleted profile stays on offer, so that saving does not redirect the record. */
export function profileOptions(
	profiles: Profile[],
	chosen: string,
	first: string = t('link.activeProfile'),
) {
	const options = [
		{ value: '', label: first },
		...profiles.map(({ id, name }) => ({ value: id, label: name })),
	];
	return options.some(({ value }) => value === chosen)
		? options
		: [...options, { value: chosen, label: t('link.noConnection') }];
}
