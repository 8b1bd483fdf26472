import { createInstance, type ParseKeys, type TFunction } from 'i18next';
import { batches } from './en/batches';
import { changes } from './en/changes';
import { connections } from './en/connections';
import { controls } from './en/controls';
import { dashboard } from './en/dashboard';
import { discover } from './en/discover';
import { history } from './en/history';
import { inputProblems } from './en/input-problems';
import { linkFailures } from './en/link-failures';
import { plcHeader } from './en/plc-header';
import { registers } from './en/registers';
import { settings } from './en/settings';
import { shell } from './en/shell';
import { sites } from './en/sites';
import { valueSheet } from './en/value-sheet';
import { values } from './en/values';
import { watchlists } from './en/watchlists';

const english = {
	...batches,
	...changes,
	...connections,
	...controls,
	...dashboard,
	...discover,
	...history,
	...inputProblems,
	...linkFailures,
	...plcHeader,
	...registers,
	...settings,
	...shell,
	...sites,
	...valueSheet,
	...values,
	...watchlists,
};

declare module 'i18next' {
	interface CustomTypeOptions {
		resources: { translation: typeof english };
	}
}

type Values = Record<string, unknown> & { count?: number; replace?: object };

const translator = createInstance();
void translator.init({
	lng: 'en',
	resources: { en: { translation: english } },
	initAsync: false,
	showSupportNotice: false,
});

/** Each key's text with its placeholders. A table asks for the same few in every cell. */
const templates = new Map<string, string>();

function templateOf(key: string, count: number | undefined): string {
	const lookUp = () =>
		translator.t(key as ParseKeys, { count, skipInterpolation: true });
	if (count !== undefined) return lookUp();
	const template = templates.get(key) ?? lookUp();
	templates.set(key, template);
	return template;
}

/**
 * Fills every `{{name}}` in one pass. i18next's own interpolation searches the
 * text again after each value, and so reads a user's braces as placeholders.
 */
const fill = (key: string, values: Values = {}) =>
	templateOf(key, values.count).replace(/\{\{(\w+)\}\}/g, (_, name: string) =>
		String(((values.replace ?? values) as Values)[name] ?? ''),
	);

export const t = fill as TFunction;

type StemOf<Key, End extends string> = Key extends `${infer Stem}${End}`
	? Stem
	: never;
type MessageKey = StemOf<ParseKeys, 'Title'> & StemOf<ParseKeys, 'Text'>;

/** The pair of texts whose keys are `key` followed by Title, and by Text. */
export const message = (key: MessageKey, values?: Values) => ({
	title: fill(`${key}Title`, values),
	text: fill(`${key}Text`, values),
});
