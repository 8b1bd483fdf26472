/** No outside link may steer the app: one could fill in a form, or switch tabs under an open sheet. */
export const redirectSystemPath = ({ initial }: { initial: boolean }) =>
	initial ? '/' : null;
