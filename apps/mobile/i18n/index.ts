import { createInstance } from 'i18next';
import { automation } from './en/automation';
import { common } from './en/common';
import { core } from './en/core';
import { data } from './en/data';
import { plc } from './en/plc';
import { problems } from './en/problems';

const english = {
	...common,
	...problems,
	...plc,
	...core,
	...automation,
	...data,
};

declare module 'i18next' {
	interface CustomTypeOptions {
		resources: { translation: typeof english };
	}
}

const translator = createInstance();
void translator.init({
	lng: 'en',
	resources: { en: { translation: english } },
	initAsync: false,
	showSupportNotice: false,
	// React draws text as text, so escaping would only garble users' names.
	interpolation: { escapeValue: false },
});

export const t = translator.t;
