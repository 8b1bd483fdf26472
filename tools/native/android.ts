import { cpSync, existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { UserError } from '../command-line';
import { hasJdk, NO_JDK } from './jdk';
import { ensureSigningKey, WHY_KEEP_THE_KEY } from './signing-key';
import {
	regenerateNativeFolder,
	succeed,
	type Workstation,
} from './workstation';

/** Where Android Studio puts the SDK on macOS, Linux and Windows. */
const USUAL_SDK_FOLDERS = [
	'Library/Android/sdk',
	'Android/Sdk',
	'AppData/Local/Android/Sdk',
];
const GRADLE: [string, ...string[]] =
	process.platform === 'win32'
		? ['cmd', '/c', 'gradlew.bat']
		: ['sh', 'gradlew'];

/** Checks for a JDK and the Android SDK, and gives the SDK's folder. */
export async function requireAndroidTools({ run, env, homeDir }: Workstation) {
	if (!(await hasJdk(run, env))) throw new UserError(NO_JDK);
	const setting = env.ANDROID_HOME || env.ANDROID_SDK_ROOT;
	const folders = setting
		? [setting]
		: USUAL_SDK_FOLDERS.map((folder) => join(homeDir, folder));
	const sdk = folders.find((at) => existsSync(join(at, 'platform-tools')));
	if (sdk) return sdk;
	throw new UserError(
		`No Android SDK was found${setting ? ` in ${setting}` : ''}: install it with Android Studio, or set ANDROID_HOME to its folder.`,
	);
}

async function installApk({ run }: Workstation, adb: string, apk: string) {
	const { ok, output } = await run(adb, ['install', '-r', apk]);
	if (ok) return;
	throw new UserError(
		output.includes('INSTALL_FAILED_UPDATE_INCOMPATIBLE')
			? 'The app on the phone was signed with another key, as a development build is. Restore that key, or export a backup in the app, uninstall it, and install again.'
			: `${output.trim()}\nThe APK was built, but not installed.`,
	);
}

/** Builds an APK that is signed with the user's own key and runs with no computer. */
export async function releaseAndroid(
	workstation: Workstation,
	{ install }: { install?: boolean },
) {
	const { appDir, run, print } = workstation;
	const sdk = await requireAndroidTools(workstation);
	const adb = join(sdk, 'platform-tools', 'adb');
	if (install)
		await succeed(
			run(adb, ['get-state']),
			'Connect one phone with USB debugging allowed, or choose one with ANDROID_SERIAL.',
		);
	const key = await ensureSigningKey(workstation);
	await regenerateNativeFolder(workstation, 'android');

	const [program, ...args] = GRADLE;
	await succeed(
		run(program, [...args, ':app:assembleRelease'], {
			cwd: join(appDir, 'android'),
			interactive: true,
			env: {
				ANDROID_HOME: sdk,
				NODE_ENV: 'production',
				EXPO_NO_TELEMETRY: '1',
				// Gradle takes these as properties, which keeps the password off the command line.
				ORG_GRADLE_PROJECT_plcKeystore: key.keystore,
				ORG_GRADLE_PROJECT_plcKeyAlias: key.alias,
				ORG_GRADLE_PROJECT_plcKeyPassword: key.password,
			},
		}),
		'Gradle could not build the app.',
	);

	// The next phone command erases the android folder.
	const { version } = JSON.parse(
		readFileSync(join(appDir, 'package.json'), 'utf8'),
	);
	const apk = join(appDir, 'dist', `plc-console-${version}.apk`);
	cpSync(
		join(appDir, 'android/app/build/outputs/apk/release/app-release.apk'),
		apk,
	);
	print(`Back up the signing key in ${key.folder}. ${WHY_KEEP_THE_KEY}`);
	print(`APK: ${apk}`);
	if (!install) return;
	await installApk(workstation, adb, apk);
	print('Installed.');
}
