import { lazy, Suspense } from 'react';
import type { SortableRowsProps } from './SortableRows';

// Loading the drag library takes longer than opening a screen should.
const SortableRows = lazy(() => import('./SortableRows'));

/** Rows put in order by their handles or their arrows. Goes in a `Screen` with `ownScroll`. */
export const ReorderList = (props: SortableRowsProps) => (
	<Suspense>
		<SortableRows {...props} />
	</Suspense>
);
