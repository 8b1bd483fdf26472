import { runCommand } from '../command-line';
import { WEB_DIR } from '../paths';
import { buildWeb } from './web';

await runCommand(buildWeb);
console.log(`The web build in ${WEB_DIR} is up to date.`);
