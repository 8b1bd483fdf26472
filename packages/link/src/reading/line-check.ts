import { succeed, type Command, type Result } from '@plc/fatek';
import { isAboutThePlc, type Failure } from '../failure';
import type { Station } from '../station';
import type { Target } from '../targets';
import { isAnswered } from '../wire/exchange';
import type { Attempt, RequestOptions } from '../wire/request';

/** Tells whether an earlier reply really answered its command. */
type IsInStep = (command: Command<unknown>, reply: Attempt<unknown>) => boolean;

/**
 * The line keeps its order. So if one more exchange, of another shape, comes back
 * on the same socket, no true reply can still be waiting behind a false one.
 */
export async function checkLine(
	station: Station,
	target: Target,
	options: RequestOptions,
	byNonce = station.channel.foreign.haveBeenSeen,
): Promise<Result<IsInStep, Failure>> {
	const { foreign, nonces } = station.channel;
	const isInStepWith = (check: Attempt<unknown> | null) =>
		succeed<IsInStep>(
			(command, reply) =>
				reply.socket !== null &&
				reply.socket === check?.socket &&
				reply.suspectFrames === check.suspectFrames &&
				!foreign.resemble(target.station, command),
		);
	if (!byNonce) {
		const status = await station.readStatus(target, options);
		return status.ok || isAnswered(status) ? isInStepWith(status) : status;
	}
	// Another client may ask for the status too. A retry would be on a new socket, so there is none.
	const quickly = {
		...target,
		timeoutMs: station.timeouts.forQuickTry(target),
	};
	const nonce = nonces.next(target.station);
	const echo = await station.attempt(quickly, nonce, options);
	if (echo.ok || echo.sent) nonces.noteResult(target.station, nonce, echo);
	if (echo.ok) return isInStepWith(echo);
	return isAboutThePlc(echo.error) ? isInStepWith(null) : echo;
}
