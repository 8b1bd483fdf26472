import { parseFlags, UserError } from '../command-line';
import { releaseAndroid, requireAndroidTools } from './android';
import { releaseIos, requireIosTools } from './ios';
import {
	regenerateNativeFolder,
	succeed,
	type Workstation,
} from './workstation';

const ANDROID_USAGE = `Usage: npm run release:android [-- --install]

Builds a signed APK that runs with no computer, and prints its path.

  --install   Also install it on the phone that is connected by USB`;

const IOS_USAGE = `Usage: npm run release:ios [-- --device NAME]

Installs a Release build on a connected iPhone or iPad. Needs PLC_IOS_TEAM.

  --device NAME   Its name or UDID, if more than one is connected`;

/** A build that loads its JavaScript from Metro. `args` go to Expo. */
async function runDevelopmentBuild(
	workstation: Workstation,
	platform: 'android' | 'ios',
	args: string[],
) {
	if (!args.includes('--help') && !args.includes('-h')) {
		await (platform === 'android'
			? requireAndroidTools(workstation)
			: requireIosTools(workstation));
		await regenerateNativeFolder(workstation, platform);
	}
	await succeed(
		workstation.expo([`run:${platform}`, ...args]),
		'The development build failed.',
	);
}

export async function runPhoneCommand(
	workstation: Workstation,
	[command, ...args]: string[],
) {
	switch (command) {
		case 'run:android':
			return runDevelopmentBuild(workstation, 'android', args);
		case 'run:ios':
			return runDevelopmentBuild(workstation, 'ios', args);
		case 'release:android':
			return releaseAndroid(
				workstation,
				parseFlags(args, { install: { type: 'boolean' } }, ANDROID_USAGE),
			);
		case 'release:ios':
			return releaseIos(
				workstation,
				parseFlags(args, { device: { type: 'string' } }, IOS_USAGE),
			);
		default:
			throw new UserError(`There is no phone command "${command}".`);
	}
}
