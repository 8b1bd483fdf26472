import { cpSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { ROOT } from '../paths';
import { runProgram, runTool, type ToolRun } from '../run-tool';
import { ensureJdk, jdkTool } from './jdk';

const LIBRARY = 'node_modules/react-native-tcp-socket';
const OWN_JAVA = join(ROOT, 'tools/native/java');
/** The first only registers the module. The second has a stub. */
const LEFT_OUT = ['TcpSocketPackage.java', 'SSLCertificateHelper.java'];
/** These runs are too short to repay the optimising compiler. */
const QUICK_JVM = ['-XX:TieredStopAtLevel=1', '-XX:+UseSerialGC'];

/** For each test of SocketTests.java, the end of the line that it must print. */
type Expected = Record<string, string>;

/** The echo shows that the failures are the library's, and not the harness's. */
const WITHOUT_THE_PATCH: Expected = {
	echoesEveryByte: 'ok',
	reportsAReset: 'no error event',
	closesWithAReset: 'closed gracefully',
	choosesWifiUnderAVpn: 'bound to the wrong network',
	choosesAmongTwoWifis: 'bound to the wrong network',
	choosesEthernetOverMobileData: 'bound to the wrong network',
	reachesARoutedPlcAsAsked: 'bound the whole process',
	connectsSixteenAtOnce: 'connects wait for each other',
	leaksNothingOneAtATime: 'threads grow',
	survivesWifiLostBeforeAConnect: 'No socket with id 0',
};

function everyTestPasses(): Expected {
	const source = readFileSync(join(OWN_JAVA, 'tests/SocketTests.java'), 'utf8');
	const names = source.match(/(?<=^\tvoid )\w+(?=\(\))/gm) ?? [];
	return Object.fromEntries(names.map((name) => [name, 'ok']));
}

const javaFilesIn = (folder: string) =>
	readdirSync(folder, { recursive: true, encoding: 'utf8' })
		.filter((file) => file.endsWith('.java'))
		.map((file) => join(folder, file));

/** Tests the library that is installed under `root`, and gives a line for each test that differs. */
async function findSurprises(
	root: string,
	classes: string,
	expected: Expected,
	jvmFlags: string[] = [],
): Promise<string[]> {
	const compiled = await runProgram(jdkTool('javac'), [
		...QUICK_JVM.map((flag) => `-J${flag}`),
		...['-proc:none', '-encoding', 'UTF-8', '-d', classes],
		...javaFilesIn(OWN_JAVA),
		...javaFilesIn(join(root, LIBRARY, 'android/src/main')).filter(
			(file) => !LEFT_OUT.includes(basename(file)),
		),
	]);
	if (!compiled.ok) return [compiled.output];

	const { output } = await runProgram(jdkTool('java'), [
		...QUICK_JVM,
		...jvmFlags,
		// With a hosts file of its own, even a missing one, the JVM asks no DNS server.
		`-Djdk.net.hosts.file=${join(classes, 'no-hosts')}`,
		...['-cp', classes, 'Main', ...Object.keys(expected)],
	]);
	const lines = output.split(/\r?\n/);
	return Object.entries(expected).flatMap(([name, ending]) => {
		const line = lines.find((text) => text.startsWith(`${name}: `));
		return line?.endsWith(`: ${ending}`)
			? []
			: [`Expected "${ending}" from ${line ?? `${name}:\n${output}`}`];
	});
}

async function findSurprisesUnpatched(scratch: string): Promise<string[]> {
	for (const path of [LIBRARY, 'patches'])
		cpSync(join(ROOT, path), join(scratch, path), { recursive: true });
	writeFileSync(join(scratch, 'package.json'), '{}');
	const reversed = await runTool(
		'patch-package',
		['--reverse', '--error-on-fail'],
		{ cwd: scratch },
	);
	if (!reversed.ok) return [reversed.output];
	const surprises = await findSurprises(
		scratch,
		join(scratch, 'unpatched'),
		WITHOUT_THE_PATCH,
		['-Dunpatched=true'],
	);
	return surprises.map((line) => `Without the patch: ${line}`);
}

/** Compiles the socket library's Java, and runs it with the patch and without. */
export async function testSocketLibrary(
	scratch: string,
): Promise<ToolRun & { counts?: { passed: number; failed: number } }> {
	const jdk = await ensureJdk();
	if (!jdk.ok) return jdk;
	const withThePatch = everyTestPasses();
	const surprises = [
		...(await findSurprises(ROOT, join(scratch, 'patched'), withThePatch)),
		...(await findSurprisesUnpatched(scratch)),
	];
	const total = [withThePatch, WITHOUT_THE_PATCH].flatMap(Object.keys).length;
	return {
		ok: surprises.length === 0,
		output: surprises.join('\n'),
		counts: { passed: total - surprises.length, failed: surprises.length },
	};
}
