// Redraws apps/mobile/assets: `npm run icons`. The mark is a ladder-logic contact between two terminals.
import { chromium } from '@playwright/test';
import { join } from 'node:path';
import { APP_DIR } from './paths';
import { chromiumOptions } from './test/chromium';

const GOLD = '#e7cf8e';
const NEAR_BLACK = '#121212';

const mark = (scale: number) => `
	<g transform="scale(${scale})" fill="none" stroke="${GOLD}" stroke-linecap="round">
		<path d="M-27 0H-9M9 0H27" stroke-width="5" stroke-linecap="butt"/>
		<path d="M-9-23V23M9-23V23" stroke-width="7.5"/>
		<g stroke-width="4"><circle cx="-33" r="5.5"/><circle cx="33" r="5.5" fill="${GOLD}"/></g>
	</g>`;

const ground = (radius: number) =>
	`<rect x="-50" y="-50" width="100" height="100" rx="${radius}" fill="${NEAR_BLACK}"/>`;

const PICTURES = [
	{ name: 'icon', size: 1024, shapes: ground(0) + mark(0.9) },
	// Android may crop all but a circle of 61% of the width.
	{ name: 'adaptive-icon', size: 1024, shapes: mark(0.62) },
	{ name: 'splash', size: 512, shapes: ground(22) + mark(0.9) },
	{ name: 'favicon', size: 96, shapes: ground(22) + mark(1.08) },
];

const browser = await chromium.launch(chromiumOptions());
for (const { name, size, shapes } of PICTURES) {
	const page = await browser.newPage({
		viewport: { width: size, height: size },
	});
	await page.setContent(
		`<svg viewBox="-50 -50 100 100" style="position:fixed;inset:0">${shapes}</svg>`,
	);
	await page.screenshot({
		path: join(APP_DIR, `assets/${name}.png`),
		omitBackground: true,
	});
}
await browser.close();
