import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { runCommand } from './command-line';
import { runPhoneCommand } from './native/phone-command';
import { thisWorkstation } from './native/workstation';
import { APP_DIR } from './paths';

// Expo reads the same file. A variable that is already set wins.
const settings = join(APP_DIR, '.env.local');
if (existsSync(settings)) process.loadEnvFile(settings);

await runCommand(() => runPhoneCommand(thisWorkstation, process.argv.slice(2)));
