import which from 'which';
import { listen } from './listen.js';

const PROGRAMS = { java: 'Java', firebase: 'The Firebase CLI' };

export function requirePrograms() {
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
