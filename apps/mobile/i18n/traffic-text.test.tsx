import { encodeFrame } from '@plc/fatek';
import { D, LINE_1, LINE_2, startHarness } from '#/testing/harness';
import { frameLine } from './traffic-text';

test('each frame has its station and meaning, and says when it is someone else’s', async () => {
	const { runtime, module, plc, pass } = await startHarness();
	const { link } = runtime;
	plc.refusedAddresses.add('D99');
	module.queueFault('40', { kind: 'badLrc' });
	void link.read(LINE_1, [0, 1, 2, 3, 4, 5, 6, 7].map(D));
	await pass(500);
	void link.read(LINE_1, [D(99)]);
	void link.test(LINE_2);
	await pass(500);
	module.routing = 'everyone';
	const frame = encodeFrame({ station: 1, code: '46', body: '01R00000' });
	module.addClient({ frame, everyMs: 100 });
	await pass(200);

	const lines = link
		.traffic(LINE_1)
		.report()
		.frames.map((frame) =>
			frameLine(frame, 1).replace(/^[\d:.]+ (.*) · <STX>\w+<ETX>$/, '$1'),
		);
	for (const line of [
		'Sent · station 1 · Loop-back check',
		'Sent · station 1 · Read D0–D7',
		'Received · station 1 · Reply: Read D0–D7',
		'Received · Damaged reply: bad LRC checksum',
		'Received · station 1 · PLC error A: illegal address',
		'Sent · station 2 · Another station · Read status',
		'Received · station 2 · Another station · Status: RUN',
		'Received · station 1 · Another client, or late · Reply to command 46',
	])
		expect(lines).toContain(line);
});
