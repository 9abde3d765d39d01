import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { rm } from 'node:fs/promises';
import { createInterface } from 'node:readline';
import { PROJECT_ID } from '../localSettings.js';
import { createEmulatorProject } from './emulatorProject.js';
import { HOST } from './listen.js';

const LINES_KEPT_FOR_ERRORS = 20;

/** Starts Auth, Firestore and Functions, and points this process's Admin SDK at them. */
export async function startEmulators({ ports, settings, onLine, signal }) {
  // Otherwise the Admin SDK looks for Google's metadata server, and the CLI for an update.
  Object.assign(process.env, {
    METADATA_SERVER_DETECTION: 'none',
    NO_UPDATE_NOTIFIER: '1',
  });
  const folder = await createEmulatorProject({ ports, settings });
  const cli = spawn(
    'firebase',
    [
      'emulators:start',
      '--only',
      'auth,firestore,functions',
      '--project',
      PROJECT_ID,
    ],
    {
      cwd: folder,
      env: {
        ...process.env,
        TMPDIR: folder,
        FUNCTIONS_EMULATOR_PARALLEL: '4',
        FUNCTIONS_DISCOVERY_TIMEOUT: '120',
      },
      stdio: ['ignore', 'pipe', 'pipe'],
      // Out of reach of Ctrl-C: a second interrupt makes the CLI quit and leave Java running.
      detached: true,
    },
  );
  const exited = once(cli, 'exit').then(() =>
    rm(folder, { recursive: true, force: true }),
  );
  function stop() {
    if (!cli.killed) {
      cli.kill('SIGINT');
    }
    return exited;
  }
  signal?.addEventListener('abort', stop);
  process.once('exit', stop);

  let lastLines = [];
  await new Promise((resolve, reject) => {
    for (const input of [cli.stdout, cli.stderr]) {
      createInterface({ input }).on('line', line => {
        lastLines = [...lastLines.slice(-LINES_KEPT_FOR_ERRORS), line];
        onLine(line);
        if (line.includes('All emulators ready')) {
          resolve();
        }
      });
    }
    exited.then(() =>
      reject(
        new Error(`The emulators did not start:\n${lastLines.join('\n')}`),
      ),
    );
  });

  process.env.FIRESTORE_EMULATOR_HOST = `${HOST}:${ports.firestore}`;
  process.env.FIREBASE_AUTH_EMULATOR_HOST = `${HOST}:${ports.auth}`;
  return { stop, pid: cli.pid };
}
