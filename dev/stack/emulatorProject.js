import {
  mkdir,
  mkdtemp,
  readdir,
  readFile,
  symlink,
  writeFile,
} from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import getPort from 'get-port';
import { SETTINGS } from '../../functions/settings.js';
import { HOST } from './listen.js';
import { fromRoot } from './root.js';

const envFile = (settings, secret) =>
  Object.entries(SETTINGS)
    .filter(([, setting]) => Boolean(setting.secret) === secret)
    .map(([key, { name }]) => `${name}=${settings[key]}\n`)
    .join('');

async function configOn(ports) {
  const config = JSON.parse(await readFile(fromRoot('firebase.json')));
  for (const name of [
    'auth',
    'firestore',
    'functions',
    'hub',
    'logging',
    'eventarc',
    'tasks',
  ]) {
    config.emulators[name] = {
      host: HOST,
      port: ports[name] ?? (await getPort({ host: HOST })),
    };
  }
  config.emulators.firestore.websocketPort = await getPort({ host: HOST });
  return config;
}

/**
 * A temporary Firebase project that links to the real code. Each run thus has its
 * own ports, settings and logs, and never sees a deployment's `.env` files.
 */
export async function createEmulatorProject({ ports, settings }) {
  const folder = await mkdtemp(join(tmpdir(), 'alinha-'));
  await mkdir(join(folder, 'functions'));
  const sources = (await readdir(fromRoot('functions'))).filter(
    name => !/^(\.|node_modules$)/.test(name),
  );

  await Promise.all([
    ...[
      'firestore.rules',
      'firestore.indexes.json',
      ...sources.map(name => `functions/${name}`),
    ].map(path => symlink(fromRoot(path), join(folder, path))),
    symlink(fromRoot('node_modules'), join(folder, 'functions/node_modules')),
    writeFile(join(folder, 'functions/.env.local'), envFile(settings, false)),
    writeFile(join(folder, 'functions/.secret.local'), envFile(settings, true)),
    writeFile(
      join(folder, 'firebase.json'),
      JSON.stringify(await configOn(ports)),
    ),
  ]);
  return folder;
}
