import { once } from 'node:events';
import { UserError } from '../command-line';
import { expoCommand, spawnCommand } from '../run-tool';

const READY = /Waiting on (http:\/\/[\w.-]+:\d+)\s/;

/** Starts Metro on the first free port from 8081, and ends it with this process. */
export async function startMetro({ lan }: { lan: boolean }): Promise<URL> {
	const metro = spawnCommand(
		expoCommand(['start', '--port=0', lan ? '--lan' : '--localhost'], {
			// Metro watches no files when it thinks that it runs in CI.
			CI: 'false',
			// Otherwise Expo downloads a debugger and announces itself on the network.
			EXPO_UNSTABLE_HEADLESS: '1',
			EXPO_NO_TYPESCRIPT_SETUP: '1',
			FORCE_COLOR: '0',
		}),
	);
	process.on('exit', () => metro.kill());
	metro.stderr?.pipe(process.stderr);

	const stopped = once(metro, 'close').then(() => {
		throw new UserError('Metro has stopped.');
	});
	const ready = new Promise<URL>((resolve) => {
		let output = '';
		metro.stdout?.on('data', function findAddress(text) {
			const address = READY.exec((output += text))?.[1];
			if (!address) return;
			metro.stdout?.off('data', findAddress).pipe(process.stdout);
			resolve(new URL(address));
		});
	});
	const url = await Promise.race([ready, stopped]);
	stopped.catch(({ message }: Error) => {
		console.error(message);
		process.exit(1);
	});
	return url;
}

/** The first bundle can take a minute, which a browser would spend on a blank page. */
export async function buildFirstBundle(port: number): Promise<void> {
	const page = `http://127.0.0.1:${port}`;
	const html = await (await fetch(page)).text();
	for (const [, script] of html.matchAll(/<script src="(\/[^"]+)"/g))
		await (await fetch(page + script)).arrayBuffer();
}
