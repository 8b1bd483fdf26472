import { fail, succeed, tidyTyped, type Result } from '@plc/fatek';
import type { FieldProblem } from './problem';

const MAX_HOSTNAME_LENGTH = 253;
const LABEL = /^[a-z\d]([a-z\d-]{0,61}[a-z\d])?$/i;
// Resolvers take a name with such an ending for an address: 1.2.3 is 1.2.0.3.
const NUMERIC_ENDING = /(^|\.)(\d+|0x[\da-f]*)$/i;

// A Chinese or Japanese keyboard types 。 on the full-stop key.
const tidyHost = (text: string) => tidyTyped(text).replaceAll('。', '.');

/** Drops leading zeros, which a resolver would read as octal. */
function asIpAddress(typed: string): string | null {
	if (!/^\d{1,3}(\.\d{1,3}){3}$/.test(typed)) return null;
	const octets = typed.split('.').map(Number);
	return octets.every((octet) => octet <= 255) ? octets.join('.') : null;
}

function asHostname(typed: string): string | null {
	const name = typed.replace(/\.$/, '');
	const wellFormed =
		name.length <= MAX_HOSTNAME_LENGTH &&
		!NUMERIC_ENDING.test(name) &&
		name.split('.').every((label) => LABEL.test(label));
	// One spelling per host, because profiles on one module share a socket.
	return wellFormed ? name.toLowerCase() : null;
}

/** An IPv4 address or a hostname, in the form that is stored and dialled. */
export function parseHost(text: string): Result<string, FieldProblem> {
	const typed = tidyHost(text);
	if (typed === '') return fail({ code: 'required' });
	const host = asIpAddress(typed) ?? asHostname(typed);
	return host === null ? fail({ code: 'notHost' }) : succeed(host);
}

/** The two fields of a pasted `host:port`, still unchecked; null for other text. */
export function splitHostPort(
	text: string,
): { host: string; port: string } | null {
	const [, host, port] = /^([^\s:]+)\s*:\s*(\d+)$/.exec(tidyHost(text)) ?? [];
	return host && port ? { host, port } : null;
}
