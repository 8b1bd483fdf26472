import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { UserError } from '../command-line';
import {
	regenerateNativeFolder,
	succeed,
	type Workstation,
} from './workstation';

/** Prebuild names the project, its scheme and the product after the app. */
export const XCODE_PROJECT = 'PLCConsole';

/** The part of `devicectl list devices` that is used. */
type ListedDevice = {
	deviceProperties: { name: string };
	hardwareProperties: { udid: string; platform: string; reality?: string };
	connectionProperties: { pairingState: string; tunnelState: string };
};

export async function requireIosTools({ run }: Workstation) {
	// This also fails where only the command line tools are installed.
	if (!(await run('xcodebuild', ['-version'])).ok)
		throw new UserError(
			'No Xcode was found: on a Mac, install it, open it once, and choose it with xcode-select.',
		);
	if (!(await run('pod', ['--version'])).ok)
		throw new UserError(
			'No CocoaPods was found: install it with `brew install cocoapods`.',
		);
}

function checkSettings({ env }: Workstation) {
	if (!/^[A-Z\d]{10}$/.test(env.PLC_IOS_TEAM ?? ''))
		throw new UserError(
			'Set PLC_IOS_TEAM to your Apple team ID, which is ten capitals and digits, in apps/mobile/.env.local.',
		);
	const bundleId = env.PLC_IOS_BUNDLE_ID;
	if (bundleId && !/^[a-z\d-]+(\.[a-z\d-]+)+$/i.test(bundleId))
		throw new UserError(
			`PLC_IOS_BUNDLE_ID takes a name such as com.example.plcconsole, not "${bundleId}".`,
		);
}

async function connectedDevices({ run }: Workstation) {
	const scratch = mkdtempSync(join(tmpdir(), 'plc-devices-'));
	const file = join(scratch, 'devices.json');
	try {
		await succeed(
			run('xcrun', ['devicectl', 'list', 'devices', '--json-output', file]),
			'Xcode could not list the connected devices.',
		);
		const listed: ListedDevice[] = JSON.parse(readFileSync(file, 'utf8')).result
			.devices;
		return listed
			.filter(
				({ hardwareProperties: hardware, connectionProperties: connection }) =>
					hardware.platform === 'iOS' &&
					hardware.reality !== 'simulated' &&
					connection.pairingState === 'paired' &&
					connection.tunnelState !== 'unavailable',
			)
			.map(({ deviceProperties: { name }, hardwareProperties: { udid } }) => ({
				name,
				udid,
			}));
	} finally {
		rmSync(scratch, { recursive: true });
	}
}

async function chooseDevice(workstation: Workstation, wanted?: string) {
	const devices = await connectedDevices(workstation);
	const [only, ...others] = devices.filter(
		({ name, udid }) => !wanted || wanted === name || wanted === udid,
	);
	if (only && others.length === 0) return only;
	const names = devices.map(({ name, udid }) => `"${name}" (${udid})`);
	throw new UserError(
		devices.length === 0
			? 'No iPhone or iPad is connected: plug it in, unlock it, and trust this computer.'
			: `Choose a device with --device: ${names.join(', ')}.`,
	);
}

/**
 * Installs a Release build on a connected device. It calls Xcode itself, because
 * `expo run:ios` asks for no provisioning profile once the project names a team.
 */
export async function releaseIos(
	workstation: Workstation,
	flags: { device?: string },
) {
	await requireIosTools(workstation);
	checkSettings(workstation);
	const { name, udid } = await chooseDevice(workstation, flags.device);
	await regenerateNativeFolder(workstation, 'ios');

	const inProject = (program: string, ...args: string[]) =>
		workstation.run(program, args, {
			cwd: join(workstation.appDir, 'ios'),
			interactive: true,
			env: { EXPO_NO_TELEMETRY: '1' },
		});
	await succeed(inProject('pod', 'install'), 'CocoaPods could not install.');
	await succeed(
		inProject(
			'xcodebuild',
			...['-workspace', `${XCODE_PROJECT}.xcworkspace`],
			...['-scheme', XCODE_PROJECT, '-configuration', 'Release'],
			...['-destination', `id=${udid}`, '-derivedDataPath', 'DerivedData'],
			...['-allowProvisioningUpdates', '-allowProvisioningDeviceRegistration'],
			'build',
		),
		'Xcode could not build the app. If signing failed, sign in to your team in Xcode’s settings, and set PLC_IOS_BUNDLE_ID to a name of your own.',
	);
	await succeed(
		inProject(
			'xcrun',
			...['devicectl', 'device', 'install', 'app', '--device', udid],
			`DerivedData/Build/Products/Release-iphoneos/${XCODE_PROJECT}.app`,
		),
		'The app was built, but not installed. Unlock the device, and turn on its Developer Mode.',
	);
	workstation.print(`Installed on ${name}.`);
}
