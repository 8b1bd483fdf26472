import { FrameSplitter } from '@plc/fatek';
import { TransportError, type PlcTransport } from '@plc/link';
import type { StandInModule } from './module';

/** The module as a `PlcTransport`. Each frame gets a socket of its own. */
export function standInTransport(module: StandInModule): PlcTransport {
	return {
		send: (frame, timeoutMs) =>
			new Promise((resolve, reject) => {
				const splitter = new FrameSplitter();
				const finish = () => {
					cancelDeadline();
					socket.close();
				};
				const giveUp = (code: 'silent' | 'connectionClosed') => {
					finish();
					reject(new TransportError({ code }, true));
				};
				const cancelDeadline = module.clock.after(timeoutMs, () =>
					giveUp('silent'),
				);
				const socket = module.accept({
					onData(chunk) {
						const [reply] = splitter.push(chunk);
						if (reply === undefined) return;
						finish();
						resolve(reply);
					},
					onEnd: () => giveUp('connectionClosed'),
				});
				socket.write(frame);
			}),
	};
}
