import { useState } from 'react';
import { ScrollView } from 'react-native';
import { useSingleFlight } from '#/hooks/useSingleFlight';
import { t } from '#/i18n';
import { measures } from '#/styles/measures';
import { themedStyles } from '#/styles/theme';
import { Button } from './Button';
import { Callout } from './Callout';
import { Overlay } from './Overlay';
import { ThemedText } from './ThemedText';

type Props = {
	title: string;
	text: string;
	/** The verb and its target, never "OK". */
	action: string;
	keep?: string;
	/** `main` where nothing is lost. */
	look?: 'danger' | 'main';
	/** Gives the reason if it failed, and the dialog then stays open. */
	onConfirm(): Promise<string | null>;
	onClose(): void;
};

/** Asks before something is lost. Open for as long as it is mounted. */
export function ConfirmDialog({
	title,
	text,
	action,
	keep = t('common.cancel'),
	look = 'danger',
	onConfirm,
	onClose,
}: Props) {
	const styles = useStyles();
	const [error, setError] = useState<string | null>(null);
	const [confirm, isBusy] = useSingleFlight(async () => {
		const reason = await onConfirm();
		if (reason) setError(reason);
		else onClose();
	});
	return (
		<Overlay name={title} at="center" onBack={onClose} onTapOutside={onClose}>
			<ScrollView
				tabIndex={0}
				keyboardShouldPersistTaps="handled"
				style={styles.dialog}
				contentContainerStyle={styles.content}
			>
				<ThemedText
					role="heading"
					aria-level={2}
					kind="title"
					tone="accent"
					maxFontSizeMultiplier={1.3}
					style={styles.centred}
				>
					{title}
				</ThemedText>
				<ThemedText style={styles.centred}>{text}</ThemedText>
				{error && <Callout tone="danger" text={error} />}
				<Button look={look} label={action} busy={isBusy} onPress={confirm} />
				<Button label={keep} onPress={onClose} />
			</ScrollView>
		</Overlay>
	);
}

const useStyles = themedStyles((palette) => ({
	dialog: {
		flexGrow: 0,
		alignSelf: 'center',
		width: '88%',
		maxWidth: 400,
		marginBottom: 24,
		borderRadius: measures.radius,
		backgroundColor: palette.card,
	},
	content: { gap: 12, padding: 16 },
	centred: { textAlign: 'center' },
}));
