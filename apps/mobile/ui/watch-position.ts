import { Dimensions, type View } from 'react-native';
import { clock } from '#/services/clock';

const CHECK_MS = 100;
const TOLERANCE = 8;

/** Calls `onMoved` if the window turns or the view leaves its place. Returns a function that stops watching. */
export function watchPosition(
	view: View | null,
	onMoved: () => void,
): () => void {
	const resizing = Dimensions.addEventListener('change', onMoved);
	let start: { x: number; y: number } | undefined;
	let cancelCheck: () => void;
	// A view gets no layout event when it is an ancestor that moves.
	function check() {
		cancelCheck = clock.after(CHECK_MS, check);
		view?.measure((_left, _top, _width, _height, x, y) => {
			start ??= { x, y };
			if (Math.hypot(x - start.x, y - start.y) > TOLERANCE) onMoved();
		});
	}
	check();
	return () => {
		resizing.remove();
		cancelCheck();
	};
}
