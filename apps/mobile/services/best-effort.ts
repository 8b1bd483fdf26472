/** For comforts such as haptics: a device that refuses one must not fail the action. */
export const bestEffort = (attempt: Promise<unknown>): Promise<unknown> =>
	attempt.catch(() => undefined);
