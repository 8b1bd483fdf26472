import { useEffect, useState } from 'react';
import { t } from '#/i18n';
import { clock } from '#/services/clock';
import { watchAppState } from '#/services/lifecycle';
import { announce } from '#/services/screen-reader';
import { Button } from './Button';
import { Column } from './Layout';

const ARMED_MS = 15_000;

type Props = {
	action: string;
	look: 'main' | 'machine';
	pauseMs: number;
	onConfirm(): void;
};

/** As deliberate as a hold: one button arms another, which works only after a pause. */
export function TwoStepButton({ action, look, pauseMs, onConfirm }: Props) {
	const [stage, setStage] = useState<'safe' | 'pausing' | 'armed'>('safe');

	useEffect(() => watchAppState(() => setStage('safe')), []);
	useEffect(() => {
		if (stage === 'pausing')
			return clock.after(pauseMs, () => setStage('armed'));
		if (stage === 'safe') return;
		announce(t('hold.armed'));
		return clock.after(ARMED_MS, () => setStage('safe'));
	}, [stage, pauseMs]);

	return (
		<Column>
			<Button
				label={t('hold.arm', { action })}
				disabled={stage !== 'safe'}
				onPress={() => setStage('pausing')}
			/>
			<Button
				look={look}
				label={t('hold.confirm', { action })}
				disabled={stage !== 'armed'}
				onPress={() => {
					setStage('safe');
					onConfirm();
				}}
			/>
		</Column>
	);
}
