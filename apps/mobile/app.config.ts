import type { ExpoConfig } from 'expo/config';
import {
	withAppBuildGradle,
	withGradleProperties,
	type ConfigPlugin,
} from 'expo/config-plugins';
import { version } from './package.json';

const APP_ID = 'app.plcconsole';
const NEAR_BLACK = '#121212';

const androidPermissions = (...names: string[]) =>
	names.map((name) => `android.permission.${name}`);

/** 1.2.3 gives 1002003, so that each release installs over the last. */
function buildNumberOf(packageVersion: string): number {
	if (!/^\d{1,3}\.\d{1,3}\.\d{1,3}$/.test(packageVersion))
		throw new Error(
			`The version must be three numbers under 1000, not "${packageVersion}".`,
		);
	return packageVersion
		.split('.')
		.reduce((number, part) => number * 1000 + Number(part), 0);
}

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

/** `npm run release:android` sets the properties. Without them, Gradle refuses to make a release. */
const OWN_KEY_SIGNING = `
// Releases are signed with the builder's own key, in place of the public debug key.
android {
    signingConfigs {
        release {
            if (findProperty('plcKeystore')) {
                storeFile file(findProperty('plcKeystore'))
                storePassword findProperty('plcKeyPassword')
                keyAlias findProperty('plcKeyAlias')
                keyPassword findProperty('plcKeyPassword')
            }
        }
    }
    buildTypes {
        release {
            signingConfig signingConfigs.release
        }
    }
}
`;
const DEBUG_KEY_IN_RELEASE =
	/(\brelease \{[^}]*?)\n *signingConfig signingConfigs\.debug/;

const withOwnKey: ConfigPlugin = (config) =>
	withAppBuildGradle(config, (gradle) => {
		const { contents } = gradle.modResults;
		if (!contents.includes(OWN_KEY_SIGNING))
			gradle.modResults.contents =
				contents.replace(DEBUG_KEY_IN_RELEASE, '$1') + OWN_KEY_SIGNING;
		return gradle;
	});

const buildNumber = buildNumberOf(version);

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
		bundleIdentifier: process.env.PLC_IOS_BUNDLE_ID || APP_ID,
		appleTeamId: process.env.PLC_IOS_TEAM || undefined,
		buildNumber: String(buildNumber),
		supportsTablet: true,
		config: { usesNonExemptEncryption: false },
		infoPlist: {
			NSLocalNetworkUsageDescription:
				'PLC Console finds and talks to the PLCs on your local network.',
		},
	},
	android: {
		package: APP_ID,
		versionCode: buildNumber,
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
			{
				// From target 37, connections on the local network need ACCESS_LOCAL_NETWORK.
				android: { targetSdkVersion: 36 },
				// Built with Xcode 27, an app without scenes stops at launch.
				ios: { enableSceneSupport: true },
			},
		],
	],
};

export default withOwnKey(withRoomForHistory(config));
