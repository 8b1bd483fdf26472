/** Runs in the page, which holds axe: names each serious or critical violation in what a user can reach. */
export async function seriousViolations() {
	const { axe } = window;
	axe.configure({ noHtml: true });
	// A screen is checked before its sheets cover it.
	const modal = [...document.querySelectorAll('[aria-modal=true]')].at(-1);
	// Axe reports nothing in the hidden screens, but would read all of their styles.
	const hidden = [...document.querySelectorAll('body *')].filter(
		(element) =>
			!element.checkVisibility() &&
			element.parentElement.checkVisibility() &&
			getComputedStyle(element).display === 'none',
	);
	const { violations } = await axe.run(
		{ include: modal ?? document, exclude: hidden },
		{
			resultTypes: ['violations'],
			selectors: false,
			elementRef: true,
			rules: {
				// It takes all of a card's text for its label, notes and units included.
				'label-content-name-mismatch': { enabled: false },
				// Slow, and it looks for an inline !important, which React cannot write.
				'avoid-inline-spacing': { enabled: false },
				// Slow, and never more than moderate.
				region: { enabled: false },
			},
		},
	);
	return violations
		.filter(({ impact }) => impact === 'serious' || impact === 'critical')
		.map(
			({ id, nodes }) => `${id}: ${nodes[0].element.outerHTML.slice(0, 160)}`,
		);
}
