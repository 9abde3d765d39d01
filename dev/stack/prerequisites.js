import { readFileSync } from 'node:fs';
import which from 'which';
import { listen } from './listen.js';
import { fromRoot } from './root.js';

const PROGRAMS = { java: 'Java', firebase: 'The Firebase CLI' };

export function requirePrograms() {
  const oldestNode = JSON.parse(
    readFileSync(fromRoot('package.json')),
  ).engines.node.replace('>=', '');
  if (
    process.versions.node.localeCompare(oldestNode, 'en', { numeric: true }) < 0
  ) {
    throw new Error(
      `Node ${oldestNode} or later is needed; this is ${process.versions.node}.`,
    );
  }
  for (const [command, name] of Object.entries(PROGRAMS)) {
    if (!which.sync(command, { nothrow: true })) {
      throw new Error(`${name} is missing: there is no "${command}" on PATH.`);
    }
  }
}

export async function requireFreePorts(ports) {
  for (const [name, port] of Object.entries(ports)) {
    const probe = await listen(() => {}, port).catch(() => {
      throw new Error(`Port ${port} (${name}) is busy.`);
    });
    await probe.close();
  }
}
