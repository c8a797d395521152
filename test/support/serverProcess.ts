import { fork } from 'node:child_process';
import { once } from 'node:events';

export type Environment = Record<string, string | undefined>;
export type ServerProcess = Awaited<ReturnType<typeof startServerProcess>>;

const SERVER_ENTRY = 'server/src/main.ts';
const OPERATOR_ENTRY = 'server/src/operatorCommand.ts';

/** Only what pg and tsx read, so that no setting of the developer's reaches the server. */
const INHERITED_ENVIRONMENT = Object.fromEntries(
  Object.entries(process.env).filter(([name]) => /^(PG[A-Z]+|HOME|TMPDIR)$/.test(name)),
);

function startEntry(entryPath: string, environment: Environment, entryArguments: string[] = []) {
  const child = fork(entryPath, entryArguments, {
    execArgv: ['--import', 'tsx'],
    env: { ...INHERITED_ENVIRONMENT, ...environment },
    silent: true,
  });
  const output = { stdout: '', stderr: '' };
  child.stdout!.setEncoding('utf8').on('data', (text) => (output.stdout += text));
  child.stderr!.setEncoding('utf8').on('data', (text) => (output.stderr += text));
  const exit = once(child, 'close').then(([exitCode]) => ({ exitCode, ...output }));
  return { child, output, exit };
}

/** For settings that the server is expected to refuse. */
export function runServerToExit(environment: Environment) {
  return startEntry(SERVER_ENTRY, environment).exit;
}

export function runOperatorCommand(databaseUrl: string, ...commandArguments: string[]) {
  return startEntry(OPERATOR_ENTRY, { DATABASE_URL: databaseUrl }, commandArguments).exit;
}

/** Runs the production entry, and resolves once it listens. */
export async function startServerProcess(environment: Environment) {
  const { child, output, exit } = startEntry(SERVER_ENTRY, environment);
  const url = await new Promise<string>((resolve, reject) => {
    child.stdout!.on('data', function findUrl() {
      const match = /Server listening at (http:[^"]+)"/.exec(output.stdout);
      if (!match) return;
      child.stdout!.off('data', findUrl);
      resolve(match[1]);
    });
    void exit.then(({ stderr }) => reject(new Error(`The server exited at start: ${stderr}`)));
  });
  return {
    child,
    output,
    url,
    metricsUrl: /"metricsUrl":"([^"]+)"/.exec(output.stdout)?.[1],
    stop: (signal: NodeJS.Signals) => {
      child.kill(signal);
      return exit;
    },
  };
}
