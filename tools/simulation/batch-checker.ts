import { refKey } from '@plc/fatek';
import {
	isMet,
	type Clock,
	type Condition,
	type RunProgress,
	type RunStep,
} from '@plc/link';
import type { Sheet } from './change-checker';
import type { LoggedPlc, PlcState } from './logged-plc';

/** A wait that ends later than this must fail. */
const LATE_WAIT_MS = 60_000;
/** A duplicate of an earlier status reply can be this old. */
const STATUS_AGE_MS = 200;

/** Holds one batch run against what its PLC really did meanwhile. */
export class BatchChecker {
	private readonly plc: LoggedPlc | undefined;
	private readonly startedAt: number;
	private firstStepAt: number | null = null;
	private stepIndex = -1;
	private stepStartedAt = 0;
	private isStepDone = false;
	private wasWaitLate = false;
	private seemedToLackDetail = false;

	constructor(
		private readonly clock: Clock,
		private readonly sheet: Sheet,
		private readonly steps: readonly RunStep[],
	) {
		this.plc = sheet.module.plcAt(sheet.station);
		this.startedAt = clock.now();
	}

	onProgress({ stepIndex, reports }: RunProgress): void {
		const step = this.steps[stepIndex];
		const { state, until = Infinity } = reports[stepIndex] ?? {};
		if (state === 'active' && stepIndex !== this.stepIndex) {
			this.stepIndex = stepIndex;
			this.stepStartedAt = this.clock.now();
			if (stepIndex === 0) this.onFirstStep();
			this.isStepDone = false;
		}
		if (state !== 'done' || this.isStepDone) return;
		this.isStepDone = true;
		if (step?.kind === 'waitFor') this.checkCondition(step);
		if (step?.kind === 'waitUntil')
			this.wasWaitLate ||= this.clock.wallTime() - until > LATE_WAIT_MS;
	}

	/** Call as the run begins a change. */
	checkMayChange(): void {
		const { plc, sheet, startedAt, firstStepAt, stepStartedAt } = this;
		if (this.wasWaitLate)
			sheet.module.countViolation('notAborted', 'late wait');
		if (!plc || firstStepAt === null || this.stepIndex === 0) return;
		const atStart = plc.statesBetween(startedAt - STATUS_AGE_MS, firstStepAt);
		const atStep = plc.statesBetween(stepStartedAt - STATUS_AGE_MS, Infinity);
		const became = (holds: (state: PlcState) => boolean) =>
			!atStart.some(holds) && atStep.every(holds);
		const reasons = {
			stop: became(({ running }) => !running),
			fault: became(({ hasFault }) => hasFault),
			'new PLC':
				!this.seemedToLackDetail &&
				became(({ osVersion }) =>
					atStart.every((old) => old.osVersion !== osVersion),
				),
		};
		const reads = [...plc.readsOf('40'), ...plc.readsOf('53')].filter(
			({ sentAt }) => sentAt >= startedAt,
		);
		for (const [reason, applies] of Object.entries(reasons))
			if (applies)
				sheet.module.countViolation(
					'notAborted',
					`${reason} since ${startedAt}`,
					sheet.module.causeIn(reads),
				);
	}

	/** A PLC that refused command 53, or was twice silent to it, cannot be told from its replacement. */
	private onFirstStep(): void {
		const asked = this.plc?.readsOf('53') ?? [];
		const wasDescribed = asked.some(
			({ sentAt, wasReplyReceived }) =>
				sentAt >= this.startedAt && wasReplyReceived,
		);
		const wasRefused = asked.at(-1)?.request?.fault?.kind === 'errorDigit';
		const silences = asked.filter(({ wasReplyReceived }) => !wasReplyReceived);
		this.seemedToLackDetail =
			!wasDescribed && (wasRefused || silences.length >= 2);
		this.firstStepAt = this.clock.now();
	}

	/** Only a true reply during the step may pass it, or else two false ones. */
	private checkCondition(condition: Condition): void {
		const { module } = this.sheet;
		const key = refKey(condition.ref);
		const reads =
			this.plc
				?.readsOf(key)
				.filter(({ sentAt }) => sentAt >= this.stepStartedAt) ?? [];
		const wasMet = reads.some(({ values }) => {
			const raw = values.get(key);
			return raw !== undefined && isMet(condition, raw);
		});
		if (wasMet) return;
		const spoiled = reads.slice(-4).filter((read) => module.causeIn([read]));
		module.countViolation(
			'falseCondition',
			`${key} ${condition.op} ${condition.value}`,
			spoiled.length > 1 ? module.causeIn(spoiled) : null,
		);
	}
}
