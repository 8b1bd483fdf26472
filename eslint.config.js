import js from '@eslint/js';
import hooks from 'eslint-plugin-react-hooks';
import { builtinModules } from 'node:module';
import ts from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', '**/testing/**', 'e2e/**'];

const NODE = {
	regex: `^(node:.*|${builtinModules.join('|')})$`,
	message: 'A phone has no Node modules.',
};
const NETINFO = {
	regex: '^@react-native-community/netinfo',
	message: 'Only services/network may import netinfo: it configures it first.',
};
const TEST_CODE = {
	regex: '^@plc/stand-in|/testing(/|$)',
	message: 'The stand-in and test helpers are no part of the app.',
};
const oneWay = (regex) => ({
	regex,
	message: 'Imports run one way: see docs/architecture.md.',
});
const STORE = oneWay('^(react-redux|@reduxjs/)');

const forbid = (files, patterns) => ({
	files: [files].flat(),
	ignores: TESTS,
	rules: { 'no-restricted-imports': ['error', { patterns }] },
});
/** A package imports its own files and `allowed`, and nothing else. */
const inPackage = (files, ...allowed) =>
	forbid(`packages/${files}`, [
		{
			regex: `^(?!${['\\.', ...allowed].join('|')})`,
			message: 'Packages get the platform passed in: see docs/architecture.md.',
		},
		oneWay('\\.\\./\\.\\./'),
		TEST_CODE,
	]);
const inApp = (files, above, more = [NETINFO]) =>
	forbid(`apps/mobile/${files}`, [
		NODE,
		TEST_CODE,
		oneWay(`^#/(${above})(/|$)`),
		oneWay('(^|/)\\.\\.(/|$)'),
		...more,
	]);

const STATIC_IMPORTS = {
	selector: String.raw`ImportExpression:not([source.value=/^\.\u002F[\w-]+$/]), TSImportType`,
	message:
		'The import rules cannot see import(), so it may load only a file in the same folder.',
};

const COLOUR = String.raw`/(^|\s)#([\da-f]{3,4}|[\da-f]{6}|[\da-f]{8})\b|\b(rgb|hsl|hwb)a?\(|^(black|white|red|green|gr[ae]y)$/i`;
const COLOUR_SLOT =
	':matches(Property[key.name=/colou?r$/i], JSXAttribute[name.name=/colou?r$/i])';
const WORD = 'Literal[value=/^(?!transparent$)[a-z]+$/i]';
const NO_BARE_TEXT = {
	selector:
		':matches(JSXElement, JSXFragment) > :matches(JSXText[value=/\\S/], JSXExpressionContainer[expression.type="Literal"])',
	message:
		'A phone cannot draw text outside ThemedText, and words come from i18n.',
};
const ONLY_TAPPABLE = {
	selector:
		'ImportDeclaration[source.value=/^react-native(-gesture-handler)?$/] > ImportSpecifier[imported.name=/^(Pressable|Touchable.*|Button|Switch)$/]',
	message:
		'Use ui/Tappable: it guards against double taps, and against states that Android never clears.',
};
const NO_COLOURS = {
	selector: [
		`Literal[value=${COLOUR}]`,
		`TemplateElement[value.raw=${COLOUR}]`,
		`${COLOUR_SLOT} > ${WORD}.value`,
		`${COLOUR_SLOT} > JSXExpressionContainer > ${WORD}`,
		`${COLOUR_SLOT} > ConditionalExpression > ${WORD}`,
		`${COLOUR_SLOT} > JSXExpressionContainer > ConditionalExpression > ${WORD}`,
	].join(', '),
	message: 'Colours live in styles/palette.ts.',
};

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
				STATIC_IMPORTS,
				NO_COLOURS,
				NO_BARE_TEXT,
				ONLY_TAPPABLE,
			],
		},
	},
	{
		files: ['packages/*/src/**'],
		ignores: TESTS,
		rules: { 'no-restricted-syntax': ['error', STATIC_IMPORTS] },
	},
	inPackage('fatek/src/**'),
	inPackage('link/src/**', '@plc/fatek$', 'date-fns/'),
	inPackage('records/src/**', '@plc/fatek$', 'zod$'),
	inPackage('stand-in/src/**', '@plc/(fatek|link)$'),
	inPackage('stand-in/src/server.ts', '@plc/(fatek|link)$', 'node:'),
	forbid('apps/mobile/app/**', [oneWay('^(?!#/features/)|\\.\\.')]),
	inApp('features/**', 'app'),
	inApp('states/**', 'app|features|ui'),
	inApp('ui/**', 'app|features|states', [NETINFO, STORE]),
	inApp('hooks/**', 'app|features|ui|states', [NETINFO, STORE]),
	inApp('services/**', 'app|features|ui|states|hooks'),
	inApp('services/network.ts', 'app|features|ui|states|hooks', []),
	inApp('{styles,i18n}/**', 'app|features|ui|states|services|hooks'),
);
