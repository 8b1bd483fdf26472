import { makeRef } from '@plc/fatek';
import {
	activateProfile,
	type KeyValueStore,
	type Profile,
	type Records,
} from '@plc/records';
import { first, SAMPLE, storeHolding } from '@plc/records/testing';
import {
	StandInModule,
	StandInNetwork,
	StandInPlc,
	type ModuleOptions,
} from '@plc/stand-in';
import { VirtualClock } from '@plc/stand-in/testing';
import {
	act,
	fireEvent,
	render,
	renderHook,
	screen,
	type RenderResult,
} from '@testing-library/react-native';
import { useSyncExternalStore, type ReactElement, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { InViewContext } from '#/states/in-view';
import { createRuntime } from '#/states/runtime';
import { RuntimeProvider } from '#/states/RuntimeProvider';
import { timeControlsBy } from './control-timers';
import { layOutLists } from './lay-out-lists';

export const D = (address: number) => makeRef('D', address);

/** The active profile. */
export const LINE_1: Profile = {
	...first(SAMPLE.records.profiles),
	name: 'Line 1',
	station: 1,
	timeoutMs: 2000,
	retries: 1,
};
/** A second station behind the same module. */
export const LINE_2: Profile = {
	...LINE_1,
	id: 'line-2',
	name: 'Line 2',
	station: 2,
	isActive: false,
};

const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };
/** React draws only as `act` ends, so time passes in steps. */
const STEP_MS = 50;

type Options = {
	records?: Partial<Records>;
	module?: ModuleOptions;
	/** An earlier harness's, for a restart. */
	storage?: KeyValueStore;
};

/**
 * The real runtime on a virtual clock, with the sample records and two stand-in
 * PLCs, for testing a hook or a component without the router or real sockets.
 */
export async function startHarness({
	records,
	module: options,
	storage: oldStorage,
}: Options = {}) {
	const clock = new VirtualClock();
	timeControlsBy(clock);
	const [plc, plc2] = [new StandInPlc(1), new StandInPlc(2)];
	const module = new StandInModule(clock, [plc, plc2], options);
	const network = new StandInNetwork(clock);
	network.place(LINE_1, module);

	const storage =
		oldStorage ??
		(await storeHolding({
			records: { ...SAMPLE.records, profiles: [LINE_1, LINE_2], ...records },
			history: [],
		}));
	let serial = 0;
	const runtime = createRuntime({
		clock,
		dial: network.dial,
		storage,
		random: () => (++serial * Math.SQRT2) % 1,
		onError: (error) => expect(error).toBeUndefined(),
	});
	expect(await runtime.openRecords()).toBeNull();
	await runtime.saveRecords((all) => activateProfile(all, LINE_1.id));

	let opened: RenderResult | undefined;
	let isInView = true;
	const viewListeners = new Set<() => void>();
	const watchView = (listener: () => void) => {
		viewListeners.add(listener);
		return () => viewListeners.delete(listener);
	};
	const wrapper = ({ children }: { children: ReactNode }) => (
		<RuntimeProvider runtime={runtime}>
			<InViewContext value={useSyncExternalStore(watchView, () => isInView)}>
				<SafeAreaInsetsContext value={NO_INSETS}>
					<GestureHandlerRootView>{children}</GestureHandlerRootView>
				</SafeAreaInsetsContext>
			</InViewContext>
		</RuntimeProvider>
	);

	/** Lets virtual time pass, drawing as it goes. */
	async function pass(ms: number) {
		for (let left = ms; left > 0; left -= STEP_MS)
			await act(() => clock.advance(Math.min(left, STEP_MS)));
	}

	return {
		runtime,
		storage,
		clock,
		network,
		module,
		plc,
		plc2,
		render: (element: ReactElement) => render(element, { wrapper }),
		renderHook: <Result, Props>(
			hook: (props: Props) => Result,
			initialProps?: Props,
		) => renderHook(hook, { wrapper, initialProps }),
		pass,
		/** Shows a screen in place of the last one, with the parameters that `router.navigate` was given. */
		async open(element: ReactElement) {
			opened?.unmount();
			opened = render(element, { wrapper });
			layOutLists();
			await pass(600);
		},
		/** Presses each button in turn, too slowly for a double tap. */
		async tap(...names: (string | RegExp)[]) {
			for (const name of names) {
				fireEvent.press(screen.getByRole('button', { name, disabled: false }));
				await pass(600);
				layOutLists();
			}
		},
		setInView: (next: boolean) =>
			act(() => {
				isInView = next;
				for (const listener of viewListeners) listener();
			}),
		/** As a sheet does when it opens. A null id means the active profile. */
		pin(profileId: string | null = null) {
			const target = runtime.link.pinTarget(profileId);
			if (!target) throw new Error('No such profile');
			return target;
		},
		/** The requests that could change a PLC. */
		changesSent: () => module.seen('41', '42', '45', '47', '49'),
		/** Newest first. */
		history: async () => (await runtime.getRecordStore().loadHistory()).entries,
		notices: () => runtime.store.getState().notices,
	};
}
