import { defineConfig } from '@playwright/test';
import { availableParallelism } from 'node:os';
import { chromiumOptions } from './tools/test/chromium';

const { executablePath, args } = chromiumOptions();

export default defineConfig({
	testDir: 'e2e',
	globalSetup: './tools/test/browser-setup.ts',
	fullyParallel: true,
	// More than the cores, because tests wait out holds and timeouts.
	workers: Math.min(availableParallelism() + 2, 6),
	forbidOnly: true,
	// Generous, because a busy machine must not fail a correct test.
	timeout: 90_000,
	expect: { timeout: 15_000 },
	reporter: 'list',
	use: {
		viewport: { width: 390, height: 844 },
		hasTouch: true,
		colorScheme: 'dark',
		actionTimeout: 15_000,
		screenshot: 'only-on-failure',
		launchOptions: {
			executablePath,
			args: [
				...args,
				// A worker's pages share a process, which keeps the app's compiled code.
				'--process-per-site',
				// A page lives for seconds, too short to repay the optimising compilers.
				'--js-flags=--no-flush-bytecode --no-maglev --no-opt',
			],
		},
	},
});
