import { describe, expect, it } from 'vitest';
import type { TargetProfile } from '.';
import { OVEN, PRESS, Rig } from '../testing/rig';

describe('a fixed target', () => {
	it.each<Partial<TargetProfile>>([
		{ host: '192.168.2.4' },
		{ port: 501 },
		{ station: 3 },
		{ readOnly: true },
	])('is invalid after an edit of %j, even one that is undone', (edit) => {
		const rig = new Rig();
		const target = rig.pin();
		rig.link.setProfiles([{ ...PRESS, ...edit }]);
		rig.link.setProfiles([PRESS]);
		expect(rig.link.invalidReason(target)).toEqual({ code: 'profileChanged' });
		expect(rig.link.invalidReason(rig.pin())).toBeNull();
	});

	it('outlasts a new name, timeout or neighbour', () => {
		const rig = new Rig();
		const target = rig.pin();
		rig.link.setProfiles([{ ...PRESS, name: 'Big press', timeoutMs: 500 }]);
		expect(rig.link.invalidReason(target)).toBeNull();
	});

	it('follows the active profile only if it was chosen as that', () => {
		const rig = new Rig();
		const [asActive, byId] = [rig.pin(), rig.pin(PRESS.id)];
		rig.link.setProfiles([{ ...PRESS, isActive: false }, OVEN]);
		expect(rig.link.invalidReason(asActive)).toEqual({
			code: 'noLongerActive',
		});
		expect(rig.link.invalidReason(byId)).toBeNull();
		expect(rig.link.pinTarget(null)).toBeNull();
	});

	it('of a deleted profile never falls back to the active one', () => {
		expect(new Rig().link.pinTarget('deleted')).toBeNull();
	});
});
