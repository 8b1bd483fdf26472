import {
	Cancellation,
	findStation,
	scanSubnet,
	type ScanResult,
} from '@plc/link';
import { useEffect, useRef, useState } from 'react';
import { useSingleFlight } from '#/hooks/useSingleFlight';
import { useIsInView } from '#/states/in-view';
import { useRuntime } from '#/states/RuntimeProvider';
import { discoverySlice } from '#/states/slices/discovery';

const { started, probed, stationFound } = discoverySlice.actions;

/** The station that is being asked, or null once none has answered. */
export type Sweep = { host: string; station: number | null };

/** One scan or one station sweep at a time, ended by leaving the screen. The results go to the store. */
export function useScan() {
	const { link, store, clock } = useRuntime();
	const [sweep, setSweep] = useState<Sweep | null>(null);
	const current = useRef<Cancellation>(undefined);
	const cancel = () => current.current?.cancel({ code: 'cancelled' });
	const isInView = useIsInView();
	useEffect(() => (isInView ? cancel : undefined), [isInView]);

	const [runAlone, isBusy] = useSingleFlight(
		(work: (cancellation: Cancellation) => Promise<void>) => {
			const cancellation = new Cancellation();
			current.current = cancellation;
			return work(cancellation);
		},
	);

	const scan = (subnet: string, port: number) =>
		runAlone((cancellation) => {
			setSweep(null);
			store.dispatch(started({ subnet, port, startedAt: clock.wallTime() }));
			return scanSubnet(link, { subnet, port }, cancellation, (result) =>
				store.dispatch(probed(result)),
			);
		});

	const find = (silent: ScanResult) =>
		runAlone(async (cancellation) => {
			const { host } = silent;
			const found = await findStation(link, silent, cancellation, (station) =>
				setSweep({ host, station }),
			);
			const isPlc = found?.kind === 'plc';
			if (isPlc) store.dispatch(stationFound(found));
			setSweep(isPlc || cancellation.reason ? null : { host, station: null });
		});

	return { sweep, isBusy, scan, find, cancel };
}
