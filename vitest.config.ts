import { defineConfig } from 'vitest/config';

export default defineConfig({
	test: {
		include: ['packages/**/*.test.ts', 'tools/**/*.test.ts'],
		setupFiles: ['tools/seed-properties.ts'],
		// No test mocks a module, so the files can share one load of the packages.
		isolate: false,
		// Generous, because a busy machine must not fail a correct test.
		testTimeout: 60_000,
		coverage: {
			include: ['packages/{fatek,link}/src/**/*.ts'],
			reporter: ['text'],
			skipFull: true,
			thresholds: {
				'packages/fatek/src/**': { branches: 95 },
				'packages/link/src/**': { branches: 95 },
			},
		},
	},
});
