import { describe, expect, it, onTestFinished } from 'vitest';
import { listenOn } from '../listen';
import { readPreviewFlags } from './command';
import { startPreview } from './server';

describe('flags', () => {
	it('opens a browser and reaches no real PLC unless told', () => {
		expect(readPreviewFlags([])).toEqual({
			opensBrowser: true,
			allowedHosts: [],
		});
	});

	it('takes a port and several PLCs', () => {
		const args = '--port 9000 --no-open --plc 192.0.2.7 --plc line-2';
		expect(readPreviewFlags(args.split(' '))).toEqual({
			port: 9000,
			opensBrowser: false,
			allowedHosts: ['192.0.2.7', 'line-2'],
		});
	});

	it.each([
		['--port 70000', 'from 0 to 65535'],
		['--port 80.5', 'whole number'],
		['--port', 'argument missing'],
		['--plc 192.0.2.7:500', 'without a port'],
		['--prot 9000', "Unknown option '--prot'"],
	])('explains %s', (args, explanation) => {
		expect(() => readPreviewFlags(args.split(' '))).toThrow(explanation);
	});
});

describe('a busy port', () => {
	async function listen(port: number) {
		const { url, close } = await startPreview({ port, standInPort: 1 });
		onTestFinished(close);
		return Number(new URL(url).port);
	}

	it('is passed over when it is only the usual one', async () => {
		const usual = await listen(0);
		expect(await listenOn({ usual }, listen)).toBeGreaterThan(usual);
	});

	it('is an error when it was asked for', async () => {
		const asked = await listen(0);
		await expect(listenOn({ asked, usual: 0 }, listen)).rejects.toThrow(
			`Port ${asked} is in use`,
		);
	});
});
