import { once } from 'node:events';
import { startPreview } from './browser/startPreview.js';
import { DEV_PORTS } from './localSettings.js';
import { addSamples } from './samples/addSamples.js';
import { startStack } from './stack/startStack.js';
import { startTicker } from './stack/startTicker.js';

const interrupt = new AbortController();
const interrupted = once(interrupt.signal, 'abort');
['SIGINT', 'SIGTERM', 'SIGHUP'].forEach(name =>
  process.on(name, () => interrupt.abort()),
);

const printProblems = line =>
  /"severity":"(ERROR|WARNING)"|Failed to load/.test(line) &&
  console.error(line);

function printWelcome({ logins, password }, url) {
  console.log(`\nTest logins (password: ${password})`);
  logins.forEach(({ identifier, who }) =>
    console.log(`  ${identifier.padEnd(20)}${who}`),
  );
  console.log(`\nAlinha is at ${url}\nCtrl-C stops everything.\n`);
}

let stack;
try {
  console.log('Starting the emulators…');
  stack = await startStack({
    ports: DEV_PORTS,
    log: console,
    onLine: printProblems,
    signal: interrupt.signal,
  });
  const samples = addSamples(stack.standIns.world);
  const stopTicker = startTicker(stack);
  console.log('Building the app, which takes a minute or two the first time…');
  const preview = startPreview({ settings: stack.appSettings, samples });
  await Promise.race([
    interrupted,
    preview.then(url => printWelcome(samples, url)),
  ]);
  await interrupted;
  stopTicker();
} catch (error) {
  if (!interrupt.signal.aborted) {
    console.error(error.message);
    process.exitCode = 1;
  }
}
await stack?.stop();
process.exit();
