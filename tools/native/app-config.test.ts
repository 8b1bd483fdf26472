import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { beforeAll, describe, expect, it } from 'vitest';
import { ROOT } from '../paths';
import { runExpo } from '../run-tool';

type Element = { $: Record<string, string> };
type NativeFiles = {
	android: {
		manifest: {
			manifest: {
				'uses-permission': Element[];
				application: (Element & { activity: Element[] })[];
			};
		};
		gradleProperties: object[];
	};
	ios: { infoPlist: Record<string, unknown>; entitlements: object };
};

let native: NativeFiles;
let supportsTablet: boolean;

beforeAll(async () => {
	const { output } = await runExpo(['config', '--type=introspect', '--json']);
	const config = JSON.parse(output.match(/^\{.*\}$/m)?.[0] ?? output);
	native = config._internal.modResults;
	supportsTablet = config.ios.supportsTablet;
}, 120_000);

/** Gradle merges these into the app's manifest, where introspection cannot see them. */
function libraryPermissions(): string[] {
	const { packages } = JSON.parse(
		readFileSync(join(ROOT, 'package-lock.json'), 'utf8'),
	);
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
	it('ends up with the network and vibration permissions, and no other', () => {
		const declared = native.android.manifest.manifest['uses-permission'];
		const fromLibraries = libraryPermissions();
		expect(fromLibraries).toContain('android.permission.READ_EXTERNAL_STORAGE');
		const merged = new Set<string | undefined>(fromLibraries);
		for (const { $ } of declared)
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

	it('is left out of backups, and turns with the device', () => {
		expect(native.android.manifest.manifest.application).toMatchObject([
			{
				$: { 'android:allowBackup': 'false' },
				activity: [{ $: { 'android:screenOrientation': 'unspecified' } }],
			},
		]);
	});

	it.each([
		['AsyncStorage_db_size_in_MB', '64'],
		['android.targetSdkVersion', '36'],
	])('is built with %s=%s', (key, value) => {
		expect(native.android.gradleProperties).toContainEqual({
			type: 'property',
			key,
			value,
		});
	});
});

describe('iOS', () => {
	it('asks for the local network, in our own words, and nothing else', () => {
		const prompts = Object.entries(native.ios.infoPlist).filter(([key]) =>
			key.endsWith('UsageDescription'),
		);
		expect(prompts).toEqual([
			['NSLocalNetworkUsageDescription', expect.stringContaining('PLCs')],
		]);
		expect(native.ios.infoPlist).not.toHaveProperty('UIBackgroundModes');
		expect(native.ios.entitlements).toEqual({});
	});

	it('runs on tablets, any way up, light and dark', () => {
		const { infoPlist } = native.ios;
		expect(supportsTablet).toBe(true);
		expect(infoPlist['UISupportedInterfaceOrientations']).toHaveLength(4);
		expect(infoPlist['UISupportedInterfaceOrientations~ipad']).toHaveLength(4);
		expect(infoPlist['UIUserInterfaceStyle']).toBe('Automatic');
	});
});
