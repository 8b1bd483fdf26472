/** Runs in the page: names each control that is too small or off screen, and each text cut off at its side. */
export function layoutFaults() {
	const root = document.querySelector('[aria-modal=true]') ?? document.body;
	const shown = (selector) =>
		[...root.querySelectorAll(selector)].filter((element) =>
			element.checkVisibility(),
		);
	const scrolls = (element) =>
		!!element &&
		(getComputedStyle(element).overflowY === 'auto' ||
			scrolls(element.parentElement));
	const scrollsSideways = (element) =>
		!!element &&
		(getComputedStyle(element).overflowX === 'auto' ||
			scrollsSideways(element.parentElement));
	const faults = [];

	for (const control of shown(
		'[role=button], [role=switch], [role=tab], input:not([type=file]), select',
	)) {
		// A picker's border belongs to its frame.
		const frame =
			control.tagName === 'SELECT' ? control.parentElement : control;
		const { width, height, top, bottom } = frame.getBoundingClientRect();
		// Lamps may be 44, to fit eight across.
		const least = /, (ON|OFF|—)$/.test(control.ariaLabel) ? 44 : 48;
		if (Math.round(Math.min(width, height)) < least)
			faults.push(`small: ${control.ariaLabel}`);
		if (!scrolls(control) && (top < 0 || bottom > innerHeight + 1))
			faults.push(`off screen: ${control.ariaLabel}`);
	}
	for (const text of shown('[dir=auto]:not([aria-hidden], input, textarea)')) {
		const { left, right } = text.getBoundingClientRect();
		const isShortened = getComputedStyle(text).textOverflow === 'ellipsis';
		const overflows = !isShortened && text.scrollWidth > text.clientWidth + 1;
		const isOutside = left < 0 || right > innerWidth + 1;
		if (overflows || (isOutside && !scrollsSideways(text)))
			faults.push(`clipped: ${text.textContent}`);
	}
	return faults;
}
