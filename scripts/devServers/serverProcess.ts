import {spawn} from 'node:child_process';
import {createInterface} from 'node:readline';

export interface ServerCommand {
  name: string;
  commandLine: [executable: string, ...commandArguments: string[]];
  environment?: Record<string, string>;
  hiddenLinePattern?: RegExp;
}

export interface ServerProcess {
  name: string;
  exited: Promise<void>;
  stop(): Promise<void>;
}

export function startServerProcess({
  name,
  commandLine: [executable, ...commandArguments],
  environment,
  hiddenLinePattern,
}: ServerCommand): ServerProcess {
  // In its own process group the server receives only the signal from `stop`, not the
  // terminal's. On a second SIGINT the Firebase CLI exits without exporting its data.
  const child = spawn(executable, commandArguments, {
    detached: true,
    env: {...process.env, ...environment},
    stdio: ['ignore', 'pipe', 'pipe'],
  });

  function printLine(line: string): void {
    if (line.trim() !== '' && !hiddenLinePattern?.test(line)) {
      console.log(`[${name}] ${line}`);
    }
  }

  createInterface(child.stdout).on('line', printLine);
  createInterface(child.stderr).on('line', printLine);
  const exited = new Promise<void>(resolve => {
    child.on('exit', () => resolve());
    child.on('error', error => {
      printLine(error.message);
      resolve();
    });
  });
  return {
    name,
    exited,
    stop() {
      child.kill('SIGINT');
      return exited;
    },
  };
}
