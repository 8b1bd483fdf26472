import type { Damage, RecordProblem } from '@plc/records';
import { useFonts } from 'expo-font';
import { Slot, type ErrorBoundaryProps } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { message, t } from '#/i18n';
import { problemText } from '#/i18n/problem-text';
import { bestEffort } from '#/services/best-effort';
import { lockStorage } from '#/services/storage-lock';
import { deviceRuntime, followDevice } from '#/states/device-runtime';
import { RuntimeProvider, useRuntime } from '#/states/RuntimeProvider';
import { usePreference } from '#/states/selectors';
import { fontAssets } from '#/styles/fonts';
import { palettes } from '#/styles/palette';
import { SchemeContext, schemeFor } from '#/styles/theme';
import { Button } from '#/ui/Button';
import { EmptyState } from '#/ui/EmptyState';
import { DamageScreen } from './DamageScreen';
import { FirstLaunch } from './SafetyNotice';

void SplashScreen.preventAutoHideAsync();

function Themed({ children }: { children: ReactNode }) {
	const scheme = schemeFor(useColorScheme());
	const backgroundColor = palettes[scheme].page;
	useEffect(
		() => void bestEffort(setBackgroundColorAsync(backgroundColor)),
		[backgroundColor],
	);
	return (
		<SchemeContext value={scheme}>
			<StatusBar style="auto" />
			<GestureHandlerRootView style={{ flex: 1, backgroundColor }}>
				{children}
			</GestureHandlerRootView>
		</SchemeContext>
	);
}

function ErrorScreen({
	title,
	text,
	onRetry,
}: {
	title: string;
	text: string;
	onRetry(): void;
}) {
	return (
		<EmptyState icon="alert-circle-outline" title={title} text={text}>
			<Button look="main" label={t('common.tryAgain')} onPress={onRetry} />
		</EmptyState>
	);
}

function Gate() {
	const runtime = useRuntime();
	const [hasFonts, fontError] = useFonts(fontAssets);
	const [problem, setProblem] = useState<
		RecordProblem | Damage | 'otherTab' | null
	>();
	const load = useCallback(async () => {
		await lockStorage(() => setProblem('otherTab'));
		setProblem(await runtime.openRecords());
	}, [runtime]);
	const isAcknowledged = usePreference('safetyAck');
	const isReady = (hasFonts || !!fontError) && problem !== undefined;

	useEffect(() => void load(), [load]);
	useEffect(() => followDevice(runtime), [runtime]);
	useEffect(() => {
		if (isReady) SplashScreen.hide();
	}, [isReady]);

	if (!isReady) return null;
	if (problem === 'otherTab')
		return (
			<EmptyState
				icon="browsers-outline"
				title={t('otherTab.title')}
				text={t('otherTab.text')}
			/>
		);
	if (problem?.code === 'storageDamaged')
		return <DamageScreen damage={problem} onReopen={load} />;
	if (problem)
		return (
			<ErrorScreen
				title={t('errorScreen.storageTitle')}
				text={problemText(problem)}
				onRetry={load}
			/>
		);
	return isAcknowledged ? <Slot /> : <FirstLaunch />;
}

export default function RootLayout() {
	return (
		<RuntimeProvider runtime={deviceRuntime}>
			<Themed>
				<KeyboardProvider>
					<Gate />
				</KeyboardProvider>
			</Themed>
		</RuntimeProvider>
	);
}

export function CrashScreen({ error, retry }: ErrorBoundaryProps) {
	useEffect(() => {
		// The bar with "Stop batch" has gone with the screens.
		deviceRuntime.stopBatch();
		SplashScreen.hide();
	}, []);
	return (
		<Themed>
			<ErrorScreen
				{...message('errorScreen.crash', { message: error.message })}
				onRetry={retry}
			/>
		</Themed>
	);
}
