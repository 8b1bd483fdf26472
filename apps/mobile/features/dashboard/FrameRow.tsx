import type { TrafficFrame } from '@plc/link';
import { memo } from 'react';
import { describeFrame } from '#/i18n/traffic-text';
import { Badge } from '#/ui/Badge';
import { Card } from '#/ui/Card';
import { Icon } from '#/ui/Icon';
import { Row } from '#/ui/Layout';
import { ThemedText } from '#/ui/ThemedText';

type Props = { frame: TrafficFrame; ownStation: number };

/** One frame: its meaning, its time and station, whose it is, and its bytes. */
export const FrameRow = memo(function FrameRow({ frame, ownStation }: Props) {
	const { meaning, origin, marks, bytes, isDamaged } = describeFrame(
		frame,
		ownStation,
	);
	const isSent = frame.direction === 'sent';
	const ownTone = isSent ? 'address' : 'strong';
	const tone = isDamaged ? 'danger' : marks.length > 0 ? 'muted' : ownTone;
	return (
		<Card>
			<Row gap={4}>
				<Icon name={isSent ? 'arrow-up' : 'arrow-down'} tone={tone} size={16} />
				<ThemedText kind="label" tone={tone}>
					{meaning}
				</ThemedText>
			</Row>
			<ThemedText kind="caption">{origin}</ThemedText>
			{marks.length > 0 && (
				<Badge icon="people" tone="soft" text={marks.join(' · ')} />
			)}
			<ThemedText selectable kind="code" tone="soft">
				{bytes}
			</ThemedText>
		</Card>
	);
});
