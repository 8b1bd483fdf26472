import { runExpo } from './run-tool';

const { ok } = await runExpo(process.argv.slice(2), { interactive: true });
process.exitCode = ok ? 0 : 1;
