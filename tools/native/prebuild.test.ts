import { AndroidConfig } from 'expo/config-plugins';
import {
	cpSync,
	existsSync,
	mkdirSync,
	mkdtempSync,
	readdirSync,
	readFileSync,
	rmSync,
	symlinkSync,
	writeFileSync,
} from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { APP_DIR, ROOT } from '../paths';
import { runExpo } from '../run-tool';
import { XCODE_PROJECT } from './ios';

// The parser that Expo's own plugins use.
const plist = createRequire(import.meta.url)('@expo/plist').default;

const scratch = mkdtempSync(join(tmpdir(), 'plc-prebuild-'));
const generated = (path: string) => readFileSync(join(scratch, path), 'utf8');
const readJson = (...path: string[]) =>
	JSON.parse(readFileSync(join(...path), 'utf8'));

beforeAll(async () => {
	for (const name of ['app.config.ts', 'assets'])
		cpSync(join(APP_DIR, name), join(scratch, name), { recursive: true });
	writeFileSync(
		join(scratch, 'package.json'),
		JSON.stringify({ ...readJson(APP_DIR, 'package.json'), version: '1.20.3' }),
	);
	// Expo keeps the resized icons in .expo, and making them is most of the work.
	for (const folder of [join(ROOT, 'node_modules'), join(APP_DIR, '.expo')]) {
		mkdirSync(folder, { recursive: true });
		symlinkSync(folder, join(scratch, basename(folder)), 'junction');
	}
	const { ok, output } = await runExpo(['prebuild', scratch, '--no-install'], {
		env: { PLC_IOS_TEAM: 'AB12CD34EF', PLC_IOS_BUNDLE_ID: 'com.example.plc' },
	});
	expect(ok, output).toBe(true);
}, 180_000);
afterAll(() => rmSync(scratch, { recursive: true }));

it('takes its version from a package that has the version of the project', () => {
	expect(readJson(APP_DIR, 'package.json').version).toBe(
		readJson(ROOT, 'package.json').version,
	);
});

/** Gradle merges these into the app's manifest, long after prebuild. */
function libraryPermissions(): string[] {
	const { packages } = readJson(ROOT, 'package-lock.json');
	return Object.keys(packages)
		.map((folder) => join(ROOT, folder, 'android/src/main'))
		.filter((folder) => folder.includes('node_modules') && existsSync(folder))
		.flatMap((folder) =>
			readdirSync(folder)
				.filter((name) => name.startsWith('AndroidManifest'))
				.map((name) => readFileSync(join(folder, name), 'utf8')),
		)
		.flatMap(
			(manifest) =>
				manifest.match(/(?<=<uses-permission[^>]*android:name=")[^"]+/g) ?? [],
		);
}

describe('Android', () => {
	const readManifest = async () =>
		(
			await AndroidConfig.Manifest.readAndroidManifestAsync(
				join(scratch, 'android/app/src/main/AndroidManifest.xml'),
			)
		).manifest;

	it('ends up with the network and vibration permissions, and no other', async () => {
		const fromLibraries = libraryPermissions();
		expect(fromLibraries).toContain('android.permission.READ_EXTERNAL_STORAGE');
		const merged = new Set(fromLibraries);
		for (const { $ } of (await readManifest())['uses-permission'])
			if ($['tools:node'] === 'remove') merged.delete($['android:name']);
			else merged.add($['android:name']);
		expect([...merged].sort()).toEqual([
			'android.permission.ACCESS_NETWORK_STATE',
			'android.permission.ACCESS_WIFI_STATE',
			'android.permission.CHANGE_NETWORK_STATE',
			'android.permission.INTERNET',
			'android.permission.VIBRATE',
		]);
	});

	it('is left out of backups, and turns with the device', async () => {
		expect((await readManifest()).application).toMatchObject([
			{
				$: { 'android:allowBackup': 'false' },
				activity: [{ $: { 'android:screenOrientation': 'unspecified' } }],
			},
		]);
	});

	it.each(['AsyncStorage_db_size_in_MB=64', 'android.targetSdkVersion=36'])(
		'is built with %s',
		(line) =>
			expect(generated('android/gradle.properties').split('\n')).toContain(
				line,
			),
	);

	it('follows the version of the package', () => {
		expect(generated('android/app/build.gradle')).toMatch(
			/versionCode 1020003\s+versionName "1\.20\.3"/,
		);
	});

	it('signs a release with the key that it is given, never the debug key', () => {
		const gradle = generated('android/app/build.gradle');
		const signedWith = [
			...gradle.matchAll(/(\w+) \{[^{}]*signingConfig signingConfigs\.(\w+)/g),
		].map(([, buildType, key]) => [buildType, key]);
		expect(signedWith).toEqual([
			['debug', 'debug'],
			['release', 'release'],
		]);
		for (const name of ['plcKeystore', 'plcKeyAlias', 'plcKeyPassword'])
			expect(gradle).toContain(`findProperty('${name}')`);
	});
});

describe('iOS', () => {
	const readPlist = (name: string) =>
		plist.parse(generated(`ios/${XCODE_PROJECT}/${name}`));
	/** The values of a build setting, in the app's Debug and Release configurations. */
	const buildSetting = (name: string) =>
		generated(`ios/${XCODE_PROJECT}.xcodeproj/project.pbxproj`).match(
			new RegExp(`(?<=\\t${name} = "?)[^";]+(?="?;)`, 'g'),
		);

	it('starts in a scene', () => {
		const { UISceneConfigurations } =
			readPlist('Info.plist').UIApplicationSceneManifest;
		expect(
			UISceneConfigurations.UIWindowSceneSessionRoleApplication,
		).toMatchObject([{ UISceneDelegateClassName: 'EXExpoAppSceneDelegate' }]);
		expect(generated(`ios/${XCODE_PROJECT}/AppDelegate.swift`)).not.toContain(
			'UIWindow(frame:',
		);
	});

	it('asks for the local network, in our own words, and nothing else', () => {
		const info = readPlist('Info.plist');
		expect(
			Object.entries(info).filter(([key]) => key.endsWith('UsageDescription')),
		).toEqual([
			['NSLocalNetworkUsageDescription', expect.stringContaining('PLCs')],
		]);
		expect(info).not.toHaveProperty('UIBackgroundModes');
		expect(readPlist(`${XCODE_PROJECT}.entitlements`)).toEqual({});
	});

	it('runs on tablets, any way up, light and dark', () => {
		const info = readPlist('Info.plist');
		expect(buildSetting('TARGETED_DEVICE_FAMILY')).toEqual(['1,2', '1,2']);
		expect(info.UISupportedInterfaceOrientations).toHaveLength(4);
		expect(info['UISupportedInterfaceOrientations~ipad']).toHaveLength(4);
		expect(info.UIUserInterfaceStyle).toBe('Automatic');
	});

	it('follows the version of the package', () => {
		expect(readPlist('Info.plist')).toMatchObject({
			CFBundleShortVersionString: '1.20.3',
			CFBundleVersion: '1020003',
		});
	});

	it.each([
		['DEVELOPMENT_TEAM', 'AB12CD34EF'],
		['PRODUCT_BUNDLE_IDENTIFIER', 'com.example.plc'],
		['PRODUCT_NAME', XCODE_PROJECT],
	])('is built with %s = %s', (name, value) => {
		expect(buildSetting(name)).toEqual([value, value]);
	});
});
