import { isBitType, type ValueFormat } from '@plc/fatek';
import type { Profile, WatchItem } from '@plc/records';
import { memo } from 'react';
import { ValueCard } from '#/features/plc/ValueCard';
import { otherReading, valueText } from '#/i18n/value-text';

type Props = {
	item: WatchItem;
	profile: Profile | undefined;
	/** Why there is no profile. */
	missing: string;
	/** The format of the user's last write to this item. */
	writtenAs: ValueFormat | undefined;
	onOpen(item: WatchItem): void;
};

export const WatchRow = memo(function WatchRow({
	item,
	profile,
	missing,
	writtenAs,
	onOpen,
}: Props) {
	const { ref, format, label } = item;
	return (
		<ValueCard
			showsAge
			isWide={format === 'BIN' && !isBitType(ref.type)}
			target={profile}
			missing={missing}
			register={ref}
			label={label}
			show={(raw) => valueText(raw, ref, format)}
			showOther={(raw) => otherReading(raw, ref, format, writtenAs)}
			onPress={() => onOpen(item)}
		/>
	);
});
