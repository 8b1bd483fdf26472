import {
	existsSync,
	mkdirSync,
	mkdtempSync,
	readdirSync,
	readFileSync,
	rmSync,
	writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, dirname, join } from 'node:path';
import { afterEach, beforeEach, describe, expect, it } from 'vitest';
import { runTool } from '../run-tool';
import { runPhoneCommand } from './phone-command';

let home, env, calls, printed, failures, devices;

function write(file, text = '') {
	mkdirSync(dirname(file), { recursive: true });
	writeFileSync(file, text);
}
const inHome = (path) => join(home, path);
const after = (args, flag) => args[args.indexOf(flag) + 1];

/** What each platform tool leaves behind, by the start of its command line. */
const FAKE_TOOLS = {
	'keytool -genkeypair': (args) =>
		write(after(args, '-keystore'), `key ${calls.length}`),
	'sh gradlew': (_args, options) =>
		write(
			join(options.cwd, 'app/build/outputs/apk/release/app-release.apk'),
			`signed with ${readFileSync(options.env.ORG_GRADLE_PROJECT_plcKeystore)}`,
		),
	'xcrun devicectl list': (args) =>
		write(args.at(-1), JSON.stringify({ result: { devices } })),
};

async function run(program, args, options?) {
	const line = [basename(program), ...args].join(' ');
	const entryFor = (table) =>
		Object.entries(table).find(([start]) => line.startsWith(start))?.[1];
	calls.push({ line, ...options });
	const failure = entryFor(failures);
	if (failure !== undefined) return { ok: false, output: failure };
	entryFor(FAKE_TOOLS)?.(args, options);
	return { ok: true, output: line === 'javac -version' ? 'javac 17.0.9' : '' };
}

const phone = (...args) =>
	runPhoneCommand(
		{
			appDir: inHome('app'),
			homeDir: home,
			env,
			run,
			expo: (expoArgs) => run('expo', expoArgs),
			print: (text) => printed.push(text),
		},
		args,
	);
const lines = () => calls.map(({ line }) => line);
const callOf = (start) => calls.findLast(({ line }) => line.startsWith(start));
const device = (name, hardware = {}, connection = {}) => ({
	deviceProperties: { name },
	hardwareProperties: { udid: `id-${name}`, platform: 'iOS', ...hardware },
	connectionProperties: {
		pairingState: 'paired',
		tunnelState: 'disconnected',
		...connection,
	},
});

beforeEach(() => {
	home = mkdtempSync(join(tmpdir(), 'plc-phone-'));
	write(inHome('Android/Sdk/platform-tools/adb'));
	write(inHome('app/package.json'), '{ "version": "1.2.3" }');
	env = { PLC_IOS_TEAM: 'AB12CD34EF' };
	[calls, printed, failures, devices] = [[], [], {}, [device('Mine')]];
});
afterEach(() => rmSync(home, { recursive: true }));

describe('release:android', () => {
	const apk = () => inHome('app/dist/plc-console-1.2.3.apk');
	const keystore = () => inHome('.plc-console/android.keystore');

	it('makes a key, regenerates, builds, and prints the path', async () => {
		await phone('release:android');
		expect(lines()).toEqual([
			'javac -version',
			expect.stringMatching(/^keytool -genkeypair .* -alias plc-console /),
			'expo prebuild --clean --no-install --platform=android',
			'sh gradlew :app:assembleRelease',
		]);
		const password = readFileSync(`${keystore()}.password`, 'utf8');
		expect(password).toMatch(/^[\da-f]{48}$/);
		expect(callOf('sh gradlew').env).toMatchObject({
			ANDROID_HOME: inHome('Android/Sdk'),
			ORG_GRADLE_PROJECT_plcKeystore: keystore(),
			ORG_GRADLE_PROJECT_plcKeyAlias: 'plc-console',
			ORG_GRADLE_PROJECT_plcKeyPassword: password,
		});
		expect([...lines(), ...printed].join()).not.toContain(password);
		expect(printed.slice(-2)).toEqual([
			expect.stringMatching(/^Back up the signing key in .* erases/),
			`APK: ${apk()}`,
		]);
	});

	it('signs an update with the same key, and installs it if asked', async () => {
		await phone('release:android');
		const first = readFileSync(apk(), 'utf8');
		rmSync(apk());
		await phone('release:android', '--install');
		expect(readFileSync(apk(), 'utf8')).toBe(first);
		expect(lines().at(-1)).toBe(`adb install -r ${apk()}`);
	});

	it('keeps the key in PLC_SIGNING_DIR', async () => {
		env.PLC_SIGNING_DIR = inHome('elsewhere');
		await phone('release:android');
		expect(readdirSync(env.PLC_SIGNING_DIR)).toHaveLength(2);
		expect(existsSync(keystore())).toBe(false);
	});

	it.each(['', '.password'])(
		'never replaces a key whose android.keystore%s is lost',
		async (ending) => {
			await phone('release:android');
			rmSync(keystore() + ending);
			await expect(phone('release:android')).rejects.toThrow(
				`${keystore()}${ending} is missing`,
			);
			expect(readdirSync(dirname(keystore()))).toHaveLength(1);
		},
	);

	it('can be repeated after keytool fails', async () => {
		failures = { keytool: 'disk full' };
		await expect(phone('release:android')).rejects.toThrow('disk full');
		failures = {};
		await phone('release:android');
		expect(existsSync(apk())).toBe(true);
	});

	it('leaves an app that has another key installed, with its data', async () => {
		failures = { 'adb install': '[INSTALL_FAILED_UPDATE_INCOMPATIBLE: …]' };
		await expect(phone('release:android', '--install')).rejects.toThrow(
			/another key.*export a backup/,
		);
		expect(lines().at(-1)).toMatch(/^adb install/);
	});
});

describe('release:ios', () => {
	it('regenerates, builds a Release and installs it on the one phone', async () => {
		devices.push(
			device('Watch', { platform: 'watchOS' }),
			device('Simulator', { reality: 'simulated' }),
			device('Away', {}, { tunnelState: 'unavailable' }),
			device('Untrusted', {}, { pairingState: 'unpaired' }),
		);
		await phone('release:ios');
		expect(lines().slice(-4)).toEqual([
			'expo prebuild --clean --no-install --platform=ios',
			'pod install',
			expect.stringMatching(
				/^xcodebuild .* -configuration Release -destination id=id-Mine .* -allowProvisioningUpdates/,
			),
			expect.stringMatching(
				/^xcrun devicectl device install app --device id-Mine .*Release-iphoneos/,
			),
		]);
		expect(callOf('pod install').cwd).toBe(inHome('app/ios'));
		expect(printed).toEqual(['Installed on Mine.']);
	});

	it('never guesses among devices', async () => {
		devices.push(device('Spare'));
		await expect(phone('release:ios')).rejects.toThrow(/"Mine".*"Spare"/);
		await expect(phone('release:ios', '--device=Other')).rejects.toThrow(
			'Choose a device',
		);
		await phone('release:ios', '--device=Spare');
		expect(printed).toEqual(['Installed on Spare.']);
	});
});

it.each(['android', 'ios'])('run:%s regenerates first', async (platform) => {
	await phone(`run:${platform}`, '--device');
	expect(lines().slice(-2)).toEqual([
		`expo prebuild --clean --no-install --platform=${platform}`,
		`expo run:${platform} --device`,
	]);
});

it.each([
	['release:android', () => (failures.javac = ''), 'No JDK 17'],
	['release:android', () => (failures.javac = 'javac 11.0.2'), 'No JDK 17'],
	['release:android', () => (env.ANDROID_HOME = home), 'No Android SDK'],
	['release:android --install', () => (failures.adb = ''), 'Connect one'],
	['run:android', () => (failures.javac = ''), 'No JDK 17'],
	['run:android', () => (env.ANDROID_HOME = home), 'No Android SDK'],
	['run:ios', () => (failures.xcodebuild = 'not found'), 'No Xcode'],
	['release:ios', () => (failures.xcodebuild = 'not found'), 'No Xcode'],
	['release:ios', () => (failures.pod = 'not found'), 'No CocoaPods'],
	['release:ios', () => (env = {}), 'Set PLC_IOS_TEAM'],
	['release:ios', () => (env.PLC_IOS_BUNDLE_ID = 'a b'), 'PLC_IOS_BUNDLE_ID'],
	['release:ios', () => (devices = []), 'No iPhone'],
])('%s stops at once with one line (%#)', async (command, spoil, start) => {
	spoil();
	await expect(phone(...command.split(' '))).rejects.toThrow(
		new RegExp(`^${start}.*$`),
	);
	expect(callOf('expo') ?? callOf('keytool')).toBeUndefined();
});

it.each([
	['release:android --install', 'expo prebuild'],
	['release:android --install', 'sh gradlew'],
	['release:ios', 'pod install'],
	['release:ios', 'xcodebuild -workspace'],
	['release:ios', 'xcrun devicectl device'],
])('%s goes no further when `%s` fails', async (command, step) => {
	failures[step] = '';
	await expect(phone(...command.split(' '))).rejects.toThrow();
	expect(calls.at(-1)).toBe(callOf(step));
	expect(printed.join()).not.toMatch(/APK|Installed/);
});

it('prints one line and fails, on a computer with no JDK', async () => {
	expect(
		await runTool('tsx', ['tools/phone.ts', 'release:android'], {
			env: { JAVA_HOME: home },
		}),
	).toEqual({ ok: false, output: expect.stringMatching(/^No JDK.*\n$/) });
});
