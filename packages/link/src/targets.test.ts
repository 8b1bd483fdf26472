import { describe, expect, it } from 'vitest';
import type { TargetProfile } from '.';
import { OVEN, PRESS, Rig } from '../testing/rig';

describe('a fixed target', () => {
	it.each<Partial<TargetProfile>>([
		{ host: '192.168.2.4' },
		{ port: 501 },
		{ station: 3 },
		{ readOnly: true },
	])('lapses on an edit of %j, even one that is undone', (edit) => {
		const rig = new Rig();
		const target = rig.fix();
		rig.link.setProfiles([{ ...PRESS, ...edit }]);
		rig.link.setProfiles([PRESS]);
		expect(rig.link.lapse(target)).toEqual({ code: 'profileChanged' });
		expect(rig.link.lapse(rig.fix())).toBeNull();
	});

	it('outlasts a new name, timeout or neighbour', () => {
		const rig = new Rig();
		const target = rig.fix();
		rig.link.setProfiles([{ ...PRESS, name: 'Big press', timeoutMs: 500 }]);
		expect(rig.link.lapse(target)).toBeNull();
	});

	it('follows the active profile only if it was chosen as that', () => {
		const rig = new Rig();
		const [asActive, byId] = [rig.fix(), rig.fix(PRESS.id)];
		rig.link.setProfiles([{ ...PRESS, isActive: false }, OVEN]);
		expect(rig.link.lapse(asActive)).toEqual({ code: 'noLongerActive' });
		expect(rig.link.lapse(byId)).toBeNull();
		expect(rig.link.fixTarget(null)).toBeNull();
	});

	it('of a deleted profile never falls back to the active one', () => {
		expect(new Rig().link.fixTarget('deleted')).toBeNull();
	});
});
