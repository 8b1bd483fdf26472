import { t } from './index';

it.each([
	'A {{to}}',
	'{{name}} {{from}}',
	'$t(settings.title)',
	"$& $' $$",
	'<b>&',
])('leaves the name %s as it was typed', (name) => {
	const values = { name, from: 'here', to: 'there' };
	const expected = `${name} changes from here to there.`;
	expect(t('backup.addressChange', values)).toBe(expected);
	expect(t('backup.addressChange', { replace: values })).toBe(expected);
});

it('picks the singular or the plural', () => {
	expect([0, 1, 2].map((count) => t('recordCount.presets', { count }))).toEqual(
		['0 batches', '1 batch', '2 batches'],
	);
});
