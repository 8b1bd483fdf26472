type Part = string | false | null | undefined;

/** Leaves out the parts that are empty. */
export const joinParts = (separator: string, parts: readonly Part[]) =>
	parts.filter(Boolean).join(separator);

export const withCommas = (...parts: Part[]) => joinParts(', ', parts);
export const withDots = (...parts: Part[]) => joinParts(' · ', parts);
