/** Callbacks that are all called, whatever one of them throws. */
export class Listeners<Event = void> {
	private readonly all = new Set<(event: Event) => void>();

	constructor(private readonly onError: (error: unknown) => void) {}

	get isEmpty(): boolean {
		return this.all.size === 0;
	}

	/** Returns the way to stop listening. */
	add(listener: (event: Event) => void): () => void {
		this.all.add(listener);
		return () => void this.all.delete(listener);
	}

	emit(event: Event): void {
		for (const listener of [...this.all])
			callSafely(() => listener(event), this.onError);
	}
}

/** For calls into the app, which must not interrupt the link's own work. */
export function callSafely(
	call: () => void,
	onError: (error: unknown) => void,
): void {
	try {
		call();
	} catch (error) {
		onError(error);
	}
}
