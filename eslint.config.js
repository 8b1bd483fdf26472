import js from '@eslint/js';
import hooks from 'eslint-plugin-react-hooks';
import { builtinModules } from 'node:module';
import ts from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', '**/testing/**', 'e2e/**'];

const NODE = {
	regex: `^(node:.*|${builtinModules.join('|')})$`,
	message: 'A phone has no Node modules.',
};
const REACT = {
	regex: '^(react|expo|@expo|@react-native|@reduxjs|#/)',
	message: 'Packages get the platform passed in.',
};
const NETINFO = {
	regex: '^@react-native-community/netinfo',
	message: 'Only services/network may import netinfo: it configures it first.',
};
const STAND_IN = {
	regex: '^@plc/stand-in',
	message: 'The stand-in is no part of the app.',
};
const oneWay = (regex) => ({
	regex,
	message: 'Imports run one way: see docs/architecture.md.',
});
const forbid = (files, patterns, ignores = []) => ({
	files: [files].flat(),
	ignores: [...TESTS, ...ignores],
	rules: { 'no-restricted-imports': ['error', { patterns }] },
});
const inPackage = (name, others, ignores) =>
	forbid(
		`packages/${name}/src/**`,
		[NODE, REACT, oneWay(`^@plc/(${others})`)],
		ignores,
	);
const inApp = (folders, above, more = [NETINFO]) =>
	forbid(
		folders.map((folder) => `apps/mobile/${folder}/**`),
		[NODE, STAND_IN, oneWay(`^#/(${above})/`), oneWay('^\\.\\./'), ...more],
	);

export default ts.config(
	{
		ignores: [
			'**/dist/',
			'**/coverage/',
			'**/.expo/',
			'test-results/',
			'apps/mobile/{android,ios}/',
		],
	},
	js.configs.recommended,
	ts.configs.strict,
	{
		rules: { eqeqeq: 'error', 'no-undef': 'off' },
	},
	{
		files: ['**/*.cjs', ...TESTS],
		rules: { '@typescript-eslint/no-require-imports': 'off' },
	},
	{
		files: ['apps/mobile/**/*.{ts,tsx}'],
		ignores: [
			...TESTS,
			'apps/mobile/app.config.ts',
			'apps/mobile/styles/palette.ts',
		],
		plugins: { 'react-hooks': hooks },
		rules: {
			'react-hooks/rules-of-hooks': 'error',
			'react-hooks/exhaustive-deps': 'error',
			'no-restricted-syntax': [
				'error',
				{
					selector:
						'Literal[value=/^(#[\\da-f]{3,8}$|rgba?\\(|hsla?\\(|(black|white|red|green|gr[ae]y)$)/i]',
					message: 'Colours live in styles/palette.ts.',
				},
			],
		},
	},
	inPackage('fatek', 'link|records|stand-in'),
	inPackage('link', 'records|stand-in'),
	inPackage('records', 'link|stand-in'),
	inPackage('stand-in', 'records', ['packages/stand-in/src/server.ts']),
	inApp(['app'], 'services|states'),
	inApp(['features'], 'app'),
	inApp(['hooks', 'states'], 'app|features|ui'),
	inApp(['ui'], 'app|features|states'),
	inApp(['styles', 'i18n'], 'app|features|ui|states|services|hooks'),
	inApp(['services'], 'app|features|ui|states|hooks'),
	forbid('apps/mobile/services/network.ts', [
		NODE,
		STAND_IN,
		oneWay('^#/(app|features|ui|states|hooks)/'),
	]),
);
