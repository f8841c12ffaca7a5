import {spawnSync} from 'node:child_process';
import {connect} from 'node:net';
import {LOOPBACK_HOST} from '../dev/emulatorClient';
import {findExecutable} from './findExecutable';

function isPortInUse(port: number): Promise<boolean> {
  return new Promise(resolve => {
    const socket = connect(port, LOOPBACK_HOST, () => {
      socket.destroy();
      resolve(true);
    });
    socket.on('error', () => resolve(false));
  });
}

/** Prints each reason that the emulators or `portByServer` cannot start. Returns `true` if there is none. */
export async function checkPrerequisites(
  portByServer: Record<string, number>,
): Promise<boolean> {
  const problems: string[] = [];
  if (!findExecutable('firebase')) {
    problems.push(
      'The Firebase CLI is not on PATH. Install it with: npm install --global firebase-tools@14.27.0',
    );
  }
  // macOS has a `java` executable even when no runtime is installed.
  if (spawnSync('java', ['-version']).status !== 0) {
    problems.push(
      'Java is not on PATH. The Firestore emulator needs Java 17 or later.',
    );
  }
  for (const [serverName, port] of Object.entries(portByServer)) {
    if (await isPortInUse(port)) {
      problems.push(
        `Port ${port} (${serverName}) is in use. Stop the process that listens on it, such as another "npm run dev".`,
      );
    }
  }
  problems.forEach(problem => console.error(problem));
  return problems.length === 0;
}
