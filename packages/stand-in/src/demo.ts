import type { Clock } from '@plc/link';
import { StandInPlc } from './plc';

const STEP_MS = 500;

const CHILLER_TENTHS = 42;
const PRESSURE_HUNDREDTHS = 250;

/** A small bottling line. Its ladder leaves D0 to D9 and every Y and M alone. */
export function createDemoPlc(clock: Clock, station = 1): StandInPlc {
	const plc = new StandInPlc(station);
	plc.set('D0', 10);
	plc.set('D10', CHILLER_TENTHS);
	plc.set('D11', PRESSURE_HUNDREDTHS);
	plc.set('R100:32', 125_000);

	let steps = 0;
	let lastStepAt = clock.now();
	plc.ladder = () => {
		if (clock.now() - lastStepAt < STEP_MS) return;
		lastStepAt = clock.now();
		steps++;
		plc.set('D10', CHILLER_TENTHS + Math.round(6 * Math.sin(steps / 5)));
		plc.set('D11', PRESSURE_HUNDREDTHS + Math.round(15 * Math.sin(steps / 3)));
		plc.set('R100:32', plc.get('R100:32') + 1);
		plc.set('C0', steps % 24);
		plc.set('T0', (steps * 5) % 600);
		plc.set('X0', steps % 2);
	};
	return plc;
}
