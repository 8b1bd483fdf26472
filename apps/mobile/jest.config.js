// eslint-disable-next-line @typescript-eslint/no-require-imports -- Jest loads this file as CommonJS.
const expoPreset = require('jest-expo/jest-preset');

const [untransformed, ...rest] = expoPreset.transformIgnorePatterns;
/** Shipped as ES modules, or resolved to them under the `react-native` condition. */
const ALSO_TRANSFORMED = 'react-redux|@reduxjs|immer|@legendapp';

/** Every test runs as iOS. These meet code that differs by platform, so they also run as Android. */
const ALSO_ON_ANDROID = [
	'<rootDir>/{services,ui}/**/*.test.ts?(x)',
	'<rootDir>/phone.test.tsx',
	'<rootDir>/**/*.platforms.test.ts?(x)',
];

function project(platform) {
	const caller = {
		name: 'metro',
		bundler: 'jest',
		platform,
		supportsReactCompiler: true,
	};
	return {
		// The app is built with the React Compiler, so it is tested with it.
		transform: {
			'apps.mobile.(?!node_modules).+\\.tsx?$': ['babel-jest', { caller }],
		},
		preset: `jest-expo/${platform}`,
		displayName: platform,
		transformIgnorePatterns: [
			untransformed.replace('(?!(', `(?!(${ALSO_TRANSFORMED}|`),
			...rest,
		],
		moduleNameMapper: { '^#/(.*)$': '<rootDir>/$1' },
		modulePathIgnorePatterns: ['<rootDir>/(dist|android|ios)/'],
		setupFilesAfterEnv: ['<rootDir>/testing/setup.ts'],
	};
}

module.exports = {
	projects: [
		project('ios'),
		{ ...project('android'), testMatch: ALSO_ON_ANDROID },
	],
	filter: '<rootDir>/testing/skip-loaded-files.js',
	// A second worker would load and warm up Babel again, on a core that the bundler needs.
	maxWorkers: 1,
	// Generous, because a busy machine must not fail a correct test.
	testTimeout: 300_000,
};
