import { useState, type ReactElement } from 'react';
import { message, t } from '#/i18n';
import { Button } from '#/ui/Button';
import { EmptyState } from '#/ui/EmptyState';
import type { IconName } from '#/ui/Icon';
import { LongList } from '#/ui/LongList';
import { OpenRow } from '#/ui/OpenRow';
import { Screen } from '#/ui/Screen';
import type { EditorProps } from './EditorSheet';

type Props<T> = {
	/** The part of the catalogue that holds its texts. */
	kind: 'watchlists' | 'sites' | 'zones';
	title: string;
	isRoot?: boolean;
	icon: IconName;
	header?: ReactElement;
	records: readonly T[];
	detailOf(record: T): string;
	onOpen(record: T): void;
	renderEditor(props: EditorProps<T>): ReactElement;
};

/** Named records that each open on a screen, and are made and edited in a sheet. */
export function RecordListScreen<T extends { id: string; name: string }>({
	kind,
	title,
	isRoot,
	icon,
	header,
	records,
	detailOf,
	onOpen,
	renderEditor,
}: Props<T>) {
	const [editing, setEditing] = useState<{ old?: T } | null>(null);
	const hasRecords = records.length > 0;
	return (
		<>
			<Screen
				title={title}
				isRoot={isRoot}
				ownScroll={hasRecords}
				footer={
					<Button
						look="main"
						icon="add"
						label={t(`${kind}.create`)}
						onPress={() => setEditing({})}
					/>
				}
			>
				{hasRecords ? (
					<LongList
						items={records}
						keyOf={({ id }) => id}
						rowHeight={60}
						header={header}
						render={(record) => (
							<OpenRow
								icon={icon}
								title={record.name}
								detail={detailOf(record)}
								onPress={() => onOpen(record)}
							>
								<Button
									iconOnly
									icon="create-outline"
									label={t('common.editNamed', { name: record.name })}
									onPress={() => setEditing({ old: record })}
								/>
							</OpenRow>
						)}
					/>
				) : (
					<>
						{header}
						<EmptyState icon={icon} {...message(`${kind}.empty`)} />
					</>
				)}
			</Screen>
			{editing && renderEditor({ ...editing, onClose: () => setEditing(null) })}
		</>
	);
}
