import { plcKey, refKey } from '@plc/fatek';
import type { Station } from '../station';
import type { PinnedTarget, Targets } from '../targets';
import type { Channel } from '../wire/channel';
import {
	validateChange,
	type Change,
	type ChangeOptions,
	type ChangeRecord,
} from './change';
import { PendingChange, type ChangeHost } from './pending-change';

/** Every change to a PLC goes through here. It allows one at a time for each control. */
export class ChangeExecutor {
	/** Oldest first. */
	private readonly pending = new Map<PendingChange, string>();

	constructor(
		private readonly targets: Targets,
		private readonly host: ChangeHost,
	) {}

	/** Whether a change on this module may have left, and is not yet read back. */
	isInFlight(channel: Channel): boolean {
		return [...this.pending.keys()].some(
			({ station, mayHaveLeft }) => mayHaveLeft && station.channel === channel,
		);
	}

	/** Never rejects. */
	async execute(
		station: Station,
		target: PinnedTarget,
		change: Change,
		options: ChangeOptions,
	): Promise<ChangeRecord> {
		const pendingChange = new PendingChange(
			this.host,
			this.targets,
			station,
			target,
			change,
			options,
		);
		const refusal =
			validateChange(target, change) ?? this.targets.invalidReason(target);
		if (refusal) return pendingChange.refuse(refusal);
		// Stop jumps the queue, so a Run still waiting there would undo it.
		if (change.kind === 'stop' && !options.isBatchStep)
			station.events.emit({ type: 'manualStop' });

		const control = `${plcKey(target)} ${change.kind === 'write' ? refKey(change.ref) : 'state'}`;
		const [latest] =
			[...this.pending].reverse().find(([, other]) => other === control) ?? [];
		// A Stop that was cancelled will not be sent, so it must not block a new one.
		const isRepeat =
			latest?.change.kind === change.kind &&
			!(change.kind === 'stop' && latest.isCancelled);
		if (isRepeat) return pendingChange.refuse({ code: 'alreadyPending' });

		this.pending.set(pendingChange, control);
		try {
			return await station.runUserCommand(() => pendingChange.run());
		} finally {
			this.pending.delete(pendingChange);
		}
	}
}
