import type { Clock } from '@plc/link';
import { StandInPlc } from './plc';

/** One bottle's way through the machine. Each step has a relay, an output and a timer. */
const STEPS = [
	{ name: 'feed', relay: 'S20', output: 'Y8', timer: 'T0', ms: 1500 },
	{ name: 'fill', relay: 'S21', output: 'Y9', timer: 'T1', ms: 2500 },
	{ name: 'cap', relay: 'S22', output: 'Y10', timer: 'T2', ms: 1000 },
	{ name: 'eject', relay: 'S23', output: 'Y11', timer: 'T3', ms: 1000 },
].map((step, index, steps) => ({
	...step,
	startMs: steps.slice(0, index).reduce((sum, { ms }) => sum + ms, 0),
}));

const CYCLE_MS = STEPS.reduce((sum, { ms }) => sum + ms, 0);
/** T0 to T49 count in hundredths of a second. */
const TIMER_UNIT_MS = 10;
const PULSE_MS = 200;
const BOTTLE_ML = 500;
const BOTTLES_PER_CRATE = 6;
const TANK_ML = 20_000;
const FORCED_POINT = 'Y12';

type Values = Record<string, number | boolean>;

/** Swings about `middle`, once in `periodS` seconds. */
const wave = (ms: number, middle: number, swing: number, periodS: number) =>
	middle + swing * Math.sin((2 * Math.PI * ms) / (periodS * 1000));

const floatBits = (value: number) =>
	new Uint32Array(Float32Array.of(value).buffer)[0] as number;

/** The step relays, outputs, timers and sensors, `cycleMs` into a cycle. */
function sequenceAt(cycleMs: number): Values {
	const values: Values = { S0: true };
	STEPS.forEach(({ name, relay, output, timer, startMs, ms }, index) => {
		const stepMs = cycleMs - startMs;
		const isActive = stepMs >= 0 && stepMs < ms;
		const timedMs = Math.min(Math.max(stepMs, 0), ms);
		values[relay] = values[output] = isActive;
		values[timer] = timedMs / TIMER_UNIT_MS;
		values[`${timer}:done`] = stepMs >= ms;
		values[`X${index + 1}`] = isActive && stepMs < PULSE_MS;
		if (isActive) Object.assign(values, { R0: index + 1, R1: stepMs / 100 });
		if (name === 'fill') values.R2 = (BOTTLE_ML * timedMs) / ms;
	});
	return values;
}

/** Everything that the ladder sets after `ms` in RUN. */
function machineAt(ms: number): Values {
	const bottles = Math.floor(ms / CYCLE_MS);
	const inCrate = bottles % BOTTLES_PER_CRATE;
	const sequence = sequenceAt(ms % CYCLE_MS);
	const tankMl =
		TANK_ML - ((bottles * BOTTLE_ML) % TANK_ML) - Number(sequence.R2);
	const chillerTenths = wave(ms, 42, 6, 16);
	const pressureHundredths = wave(ms, 250, 15, 9);
	const alarms = [
		chillerTenths > 46,
		pressureHundredths < 238,
		tankMl < TANK_ML / 5,
	];
	const alarmWord = alarms.reduce(
		(word, isOn, bit) => word | (Number(isOn) << bit),
		0,
	);
	return {
		...sequence,
		X0: ms % 1000 < 500,
		X8: true,
		X9: sequence.S21 === true || sequence.S22 === true,
		[FORCED_POINT]: false,
		Y13: alarmWord !== 0,
		...Object.fromEntries(alarms.map((isOn, bit) => [`M${200 + bit}`, isOn])),
		C0: inCrate,
		'C0:done': bottles > 0 && inCrate === 0,
		R3: tankMl,
		R4: wave(ms, 1450, 25, 5),
		R5: wave(ms, 68, 9, 3),
		R6: wave(ms, -50, 12, 21),
		R7: alarmWord,
		R8: ms / 1000,
		R9: inCrate,
		R10: bottles / BOTTLES_PER_CRATE,
		R11: wave(ms, 215, 8, 40),
		R12: wave(ms, 600, 30, 7),
		R13: wave(ms, 180, 20, 2),
		'R14:32': floatBits(wave(ms, 12.5, 0.8, 6)),
		D10: chillerTenths,
		D11: pressureHundredths,
		D12: (100 * tankMl) / TANK_ML,
		D13: alarmWord,
		D14: ms / 1000,
		D15: bottles,
		R4136: wave(ms, 4, 1, 11),
	};
}

/** A bottle filler whose state follows its time in RUN, however often it is asked. */
class DemoPlc extends StandInPlc {
	private runMs = 0;
	private scannedAt: number;

	constructor(
		private readonly clock: Clock,
		station: number,
	) {
		super(station);
		this.scannedAt = clock.now();
		this.set('D0', 10);
		this.set('R100:32', 125_000);
		this.set(FORCED_POINT, 1);
		this.forcedPoints.add(FORCED_POINT);
		this.ladder = () => {
			for (const [label, value] of Object.entries(machineAt(this.runMs)))
				this.set(label, Math.floor(Number(value)));
		};
		this.scan();
	}

	override scan(): void {
		const now = this.clock.now();
		const bottlesBefore = Math.floor(this.runMs / CYCLE_MS);
		if (this.running) this.runMs += now - this.scannedAt;
		this.scannedAt = now;
		// The total counts on from whatever was last written to it.
		const filled = Math.floor(this.runMs / CYCLE_MS) - bottlesBefore;
		this.set('R100:32', this.get('R100:32') + filled);
		super.scan();
	}
}

/** The PLC behind `npm start`. Its ladder leaves D0–D9, Y0–Y7 and M0–M199 alone. */
export const createDemoPlc = (clock: Clock, station = 1): StandInPlc =>
	new DemoPlc(clock, station);
