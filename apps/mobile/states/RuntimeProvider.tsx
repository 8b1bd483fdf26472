import { createContext, useContext, type ReactNode } from 'react';
import { Provider } from 'react-redux';
import type { Runtime } from './runtime';

const RuntimeContext = createContext<Runtime | null>(null);

type Props = { runtime: Runtime; children: ReactNode };

export const RuntimeProvider = ({ runtime, children }: Props) => (
	<RuntimeContext value={runtime}>
		<Provider store={runtime.store}>{children}</Provider>
	</RuntimeContext>
);

export function useRuntime(): Runtime {
	const runtime = useContext(RuntimeContext);
	if (!runtime) throw new Error('useRuntime needs a RuntimeProvider above it');
	return runtime;
}
