import type { ImportPreview, KindCounts, Preferences } from '@plc/records';
import { t } from './index';
import { addressText } from './value-text';

/** One item for each kind that has any, such as "2 profiles". */
export const kindCountTexts = (counts: KindCounts) =>
	Object.entries(counts)
		.filter(([, count]) => count > 0)
		.map(([kind, count]) =>
			t(`recordCount.${kind as keyof KindCounts}`, { count }),
		);

export function countLines(preview: ImportPreview): string[] {
	const lines = (['added', 'replaced', 'removed'] as const).flatMap((verb) => {
		const kinds = kindCountTexts(preview[verb]).join(', ');
		return kinds ? [t(`backup.${verb}`, { kinds })] : [];
	});
	return lines.length > 0 ? lines : [t('backup.noRecords')];
}

/** An import never changes the safety acknowledgement. */
type Setting = Exclude<keyof Preferences, 'safetyAck'>;

function settingText(preferences: Preferences, name: Setting) {
	const value = preferences[name];
	if (!value) return t('backup.off');
	if (value === true) return t('backup.on');
	return name === 'zoneRefreshSec'
		? t('backup.seconds', { seconds: value })
		: String(value);
}

export function warningLines(preview: ImportPreview): string[] {
	const { addressChanges, settings, deactivated, hasActiveProfile } = preview;
	const changed = (Object.keys(settings.to) as Setting[]).filter(
		(name) => settings.from[name] !== settings.to[name],
	);
	return [
		...addressChanges.map(({ from, to }) =>
			t('backup.addressChange', {
				name: from.name,
				from: addressText(from),
				to: addressText(to),
			}),
		),
		...(deactivated
			? [t('backup.deactivated', { name: deactivated.name })]
			: []),
		...(hasActiveProfile ? [] : [t('backup.noneActive')]),
		...changed.map((name) =>
			t('backup.settingChange', {
				name: t(`backup.settingNames.${name}`),
				from: settingText(settings.from, name),
				to: settingText(settings.to, name),
			}),
		),
	];
}
