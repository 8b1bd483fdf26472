import type { Profile } from '@plc/records';
import { t } from '#/i18n';
import { resolveProfile } from '#/states/selectors';

export const profileName = (profiles: Profile[], id: string | null) =>
	resolveProfile(profiles, id)?.name ??
	t(id === null ? 'link.noActive' : 'link.noConnection');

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
