/** For comforts such as haptics: a device that refuses one must not fail the action. */
export const bestEffort = (attempt: Promise<void>): Promise<void> =>
	attempt.catch(() => undefined);
