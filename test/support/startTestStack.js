import { Console } from 'node:console';
import { createWriteStream, mkdirSync } from 'node:fs';
import getPort from 'get-port';
import { createPages } from '../../dev/browser/pages.js';
import { HOST, listen } from '../../dev/stack/listen.js';
import { fromRoot } from '../../dev/stack/root.js';
import { startStack } from '../../dev/stack/startStack.js';

/** The whole stack on free ports. Child processes find it through `stackSettings.js`. */
export async function startTestStack() {
  const ports = {};
  for (const name of ['auth', 'firestore', 'functions', 'standIns']) {
    ports[name] = await getPort({ host: HOST });
  }
  mkdirSync(fromRoot('test-results'), { recursive: true });
  const log = new Console(
    createWriteStream(fromRoot('test-results/servers.log')),
  );
  const starting = startStack({ ports, log, onLine: line => log.info(line) });
  const quit = () =>
    starting.then(started => started.stop()).finally(() => process.exit(1));
  ['SIGINT', 'SIGTERM'].forEach(signal => process.on(signal, quit));
  const stack = await starting;

  const pages = createPages({
    settings: stack.appSettings,
    samples: { logins: [], companies: [], password: '' },
  });
  pages.get('/dev/browser/index.bundle', (_, response) =>
    response.sendFile('app.js', { root: fromRoot('build') }),
  );
  const site = await listen(pages, 0);

  process.env.ALINHA_STACK = JSON.stringify({
    ...stack.appSettings,
    siteUrl: site.url,
    server: stack.standIns.settings,
    emulatorsPid: stack.emulatorsPid,
  });
  return { ...stack, stop: () => Promise.all([site.close(), stack.stop()]) };
}
