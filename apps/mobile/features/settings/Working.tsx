import { ActivityIndicator } from 'react-native';
import { usePalette } from '#/styles/theme';
import { Callout } from '#/ui/Callout';

/** Shown while a backup is read or written, which takes a moment for a large one. */
export function Working({ text }: { text: string }) {
	const palette = usePalette();
	return (
		<Callout isAnnounced tone="soft" text={text}>
			<ActivityIndicator aria-hidden color={palette.soft} />
		</Callout>
	);
}
