import { useEffect } from 'react';
import { View } from 'react-native';
import { t } from '#/i18n';
import { clock } from '#/services/clock';
import { useIsInView } from '#/states/in-view';
import { useRuntime } from '#/states/RuntimeProvider';
import { useConsoleState } from '#/states/selectors';
import type { Notice } from '#/states/slices/notices';
import { measures } from '#/styles/measures';
import { themedStyles } from '#/styles/theme';
import { Button } from '#/ui/Button';
import { Callout } from '#/ui/Callout';
import { CappedScroll } from '#/ui/CappedScroll';
import { onModalOpen } from '#/ui/modal-sequence';

const TOAST_MS = 3500;

/** Floats above the footer for a moment, and lets touches through. */
function SuccessToast({ id, ...notice }: Notice & { id: string }) {
	const { dismissNotice } = useRuntime();
	const styles = useStyles();
	useEffect(() => {
		const dismiss = () => dismissNotice(id);
		const cancelTimer = clock.after(TOAST_MS, dismiss);
		// Beside the next sheet, it would seem to be about that sheet's address.
		const stopListening = onModalOpen(dismiss);
		return () => {
			cancelTimer();
			stopListening();
		};
	}, [id, dismissNotice]);
	return (
		<View style={styles.anchor}>
			<View style={styles.toast}>
				<Callout isAnnounced {...notice} />
			</View>
		</View>
	);
}

function NoticeList() {
	const { dismissNotice } = useRuntime();
	const notices = useConsoleState((state) => state.notices);
	const success = notices.find(({ tone }) => tone === 'ok');
	const errors = notices.filter(({ tone }) => tone !== 'ok').reverse();
	return (
		<>
			{success && <SuccessToast key={success.id} {...success} />}
			{errors.length > 0 && (
				<CappedScroll share={0.25}>
					{errors.map(({ id, ...notice }) => (
						<Callout key={id} isAnnounced {...notice}>
							<Button
								iconOnly
								icon="close"
								label={t('common.dismiss')}
								onPress={() => dismissNotice(id)}
							/>
						</Callout>
					))}
				</CappedScroll>
			)}
		</>
	);
}

/** Shown on whichever screen is open: the last success for a moment, and errors until they are dismissed. */
export function Notices() {
	return useIsInView() ? <NoticeList /> : null;
}

const useStyles = themedStyles((palette) => ({
	anchor: { alignItems: 'center', pointerEvents: 'none' },
	toast: {
		position: 'absolute',
		bottom: measures.rowGap,
		width: '90%',
		maxWidth: 400,
		borderRadius: measures.radius + 1,
		borderWidth: 1,
		borderColor: palette.ok,
	},
}));
