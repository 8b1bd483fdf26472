import type { ExpoConfig } from 'expo/config';
import { withGradleProperties, type ConfigPlugin } from 'expo/config-plugins';
import { version } from './package.json';

const APP_ID = 'app.plcconsole';
const NEAR_BLACK = '#121212';

const androidPermissions = (...names: string[]) =>
	names.map((name) => `android.permission.${name}`);

/** Android's default of 6 MB would barely hold two copies of a full history. */
const withRoomForHistory: ConfigPlugin = (config) =>
	withGradleProperties(config, (gradle) => {
		const key = 'AsyncStorage_db_size_in_MB';
		gradle.modResults = [
			...gradle.modResults.filter(
				(line) => line.type !== 'property' || line.key !== key,
			),
			{ type: 'property', key, value: '64' },
		];
		return gradle;
	});

const config: ExpoConfig = {
	name: 'PLC Console',
	slug: 'plc-console',
	scheme: 'plc-console',
	version,
	platforms: ['android', 'ios', 'web'],
	orientation: 'default',
	userInterfaceStyle: 'automatic',
	icon: './assets/icon.png',
	ios: {
		bundleIdentifier: APP_ID,
		supportsTablet: true,
		config: { usesNonExemptEncryption: false },
		infoPlist: {
			NSLocalNetworkUsageDescription:
				'PLC Console finds and talks to the PLCs on your local network.',
		},
	},
	android: {
		package: APP_ID,
		allowBackup: false,
		adaptiveIcon: {
			foregroundImage: './assets/adaptive-icon.png',
			monochromeImage: './assets/adaptive-icon.png',
			backgroundColor: NEAR_BLACK,
		},
		permissions: androidPermissions(
			'INTERNET',
			'ACCESS_NETWORK_STATE',
			'ACCESS_WIFI_STATE',
			'CHANGE_NETWORK_STATE',
			'VIBRATE',
		),
		// Expo's template and expo-file-system would add these.
		blockedPermissions: androidPermissions(
			'READ_EXTERNAL_STORAGE',
			'WRITE_EXTERNAL_STORAGE',
			'SYSTEM_ALERT_WINDOW',
		),
	},
	web: { output: 'single', favicon: './assets/favicon.png' },
	experiments: { reactCompiler: true },
	plugins: [
		['expo-router', { sitemap: false }],
		[
			'expo-splash-screen',
			{
				image: './assets/splash.png',
				imageWidth: 120,
				backgroundColor: '#fffdf8',
				dark: { backgroundColor: NEAR_BLACK },
			},
		],
		[
			'expo-build-properties',
			// From target 37, connections on the local network need ACCESS_LOCAL_NETWORK.
			{ android: { targetSdkVersion: 36 } },
		],
	],
};

export default withRoomForHistory(config);
