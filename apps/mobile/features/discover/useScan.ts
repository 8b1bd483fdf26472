import {
	Cancellation,
	findStation,
	scanSubnet,
	type ScanResult,
} from '@plc/link';
import { useFocusEffect } from 'expo-router';
import { useCallback, useRef, useState } from 'react';
import { useRuntime } from '#/states/RuntimeProvider';

/** One scan or one station sweep at a time, ended by leaving the screen. */
export function useScan() {
	const { link } = useRuntime();
	const [scanResults, setScanResults] = useState<ScanResult[]>([]);
	const [checked, setChecked] = useState<number | null>(null);
	const [sweep, setSweep] = useState<{
		host: string;
		station: number | null;
	} | null>(null);
	const [isBusy, setIsBusy] = useState(false);
	const current = useRef<Cancellation | null>(null);

	const cancel = useCallback(
		() => current.current?.cancel({ code: 'cancelled' }),
		[],
	);
	useFocusEffect(useCallback(() => cancel, [cancel]));

	async function alone(work: (cancellation: Cancellation) => Promise<void>) {
		if (current.current) return;
		setIsBusy(true);
		await work((current.current = new Cancellation()));
		current.current = null;
		setIsBusy(false);
	}

	const scan = (subnet: string, port: number) =>
		alone((cancellation) => {
			setScanResults([]);
			setSweep(null);
			setChecked(0);
			return scanSubnet(link, { subnet, port }, cancellation, (scanResult) => {
				setChecked((done) => (done ?? 0) + 1);
				if (scanResult) setScanResults((found) => [...found, scanResult]);
			});
		});

	const find = (where: ScanResult) =>
		alone(async (cancellation) => {
			const { host } = where;
			const found = await findStation(link, where, cancellation, (station) =>
				setSweep({ host, station }),
			);
			const isPlc = found?.kind === 'plc';
			if (isPlc)
				setScanResults((all) =>
					all.map((old) => (old === where ? found : old)),
				);
			setSweep(isPlc || cancellation.reason ? null : { host, station: null });
		});

	return { scanResults, checked, sweep, isBusy, scan, find, cancel };
}
