/** An error is data with a `code`, which the app's catalogue puts into words. */
export type Result<T, E> = { ok: true; value: T } | { ok: false; error: E };

export const succeed = <T>(value: T): Result<T, never> => ({ ok: true, value });

export const fail = <const E>(error: E): Result<never, E> => ({
	ok: false,
	error,
});
