import { UserError } from './command-line';

const PORTS_TO_TRY = 100;

const PROBLEMS: Partial<Record<string, string>> = {
	EADDRINUSE: 'is in use. Choose another with --port.',
	EACCES: 'needs administrator rights. Choose one above 1023 with --port.',
	EADDRNOTAVAIL: 'cannot be opened: --host is no address of this computer.',
	ENOTFOUND: 'cannot be opened: the name given to --host was not found.',
};

/** Listens on the port that was asked for, or else the first free one from `usual` on. */
export async function listenOn<Server>(
	{ asked, usual }: { asked?: number; usual: number },
	listen: (port: number) => Promise<Server>,
): Promise<Server> {
	const lastPort = asked ?? usual + PORTS_TO_TRY;
	for (let port = asked ?? usual; ; port++) {
		try {
			return await listen(port);
		} catch (error) {
			const { code = '' } = error as NodeJS.ErrnoException;
			if (code === 'EADDRINUSE' && port < lastPort) continue;
			const problem = PROBLEMS[code];
			throw problem ? new UserError(`Port ${port} ${problem}`) : error;
		}
	}
}
