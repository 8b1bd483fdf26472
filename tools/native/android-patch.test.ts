import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, it } from 'vitest';
import { ROOT } from '../paths';

const installed = (name: string) =>
	readFileSync(
		join(
			ROOT,
			'node_modules/react-native-tcp-socket/android/src/main/java/com/asterinet/react/tcpsocket',
			name,
		),
		'utf8',
	);

const module = installed('TcpSocketModule.java');
const client = installed('TcpSocketClient.java');

it('runs every connect on a thread of its own', () => {
	expect(module).toContain('executorService = Executors.newCachedThreadPool()');
});

it('chooses a network for each connect, and not for the process', () => {
	expect(module).toMatch(/synchronized \(currentNetwork\) \{\s+selectNetwork/);
	expect(module).not.toContain('bindProcessToNetwork');
	expect(client).toContain('network.getByName(address)');
});

it('survives closing a socket that was never registered', () => {
	expect(module).toContain('if (socket instanceof TcpSocketClient)');
});

it('leaves no thread behind', () => {
	expect(module).not.toContain('new ScheduledThreadPoolExecutor');
	expect(client).toContain('listenExecutor.shutdown()');
	expect(client).toContain('writeExecutor.shutdown()');
});
