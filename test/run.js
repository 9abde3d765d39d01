// node test/run.js [suite,suite…] [arguments for the suite's runner]
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { constants, setPriority } from 'node:os';
import { text } from 'node:stream/consumers';
import { fromRoot } from '../dev/stack/root.js';
import { buildBundle } from './support/buildBundle.js';
import { startTestStack } from './support/startTestStack.js';

const JEST = 'node_modules/jest/bin/jest.js';
const nodeJest = name => [
  '--experimental-vm-modules',
  '--no-warnings',
  JEST,
  '-c',
  'test/jest.node.config.js',
  `--selectProjects=${name}`,
  '--',
];
const playwright = name => [
  'node_modules/@playwright/test/cli.js',
  'test',
  '-c',
  `test/${name}/playwright.config.js`,
];

const SUITES = {
  domain: { command: nodeJest('domain') },
  app: { command: [JEST, '-c', 'test/app/jest.config.js'] },
  rules: { command: nodeJest('rules'), needsServers: true },
  functions: { command: nodeJest('functions'), needsServers: true },
  e2e: { command: playwright('e2e'), needsServers: true, needsBundle: true },
  release: { command: nodeJest('release'), inBackground: true },
  screenshots: {
    command: playwright('e2e'),
    needsServers: true,
    needsBundle: true,
    env: { SCREENSHOTS: '1' },
  },
  bench: {
    command: ['test/bench/run.js'],
    needsServers: true,
    needsBundle: true,
  },
};

const [names = 'domain,app,rules,functions,e2e,release', ...passed] =
  process.argv.slice(2);
const suites = names.split(',').map(name => ({ name, ...SUITES[name] }));
if (suites.some(suite => !suite.command)) {
  throw new Error(`The suites are: ${Object.keys(SUITES).join(', ')}.`);
}

function start({ command, env }, stdio) {
  const runner = spawn(process.execPath, [...command, ...passed], {
    cwd: fromRoot(),
    env: { ...process.env, ...env },
    stdio,
  });
  return { runner, exit: once(runner, 'close') };
}

/** Runs a suite on whatever time the others leave idle, and holds its output until its turn. */
function startInBackground(suite) {
  const { runner, exit } = start(suite, ['ignore', 'pipe', 'pipe']);
  setPriority(runner.pid, constants.priority.PRIORITY_BELOW_NORMAL);
  return {
    exit,
    output: Promise.all([runner.stdout, runner.stderr].map(text)),
  };
}

const early = new Map(
  suites
    .filter(suite => suite.inBackground)
    .map(suite => [suite, startInBackground(suite)]),
);

const [stack] = await Promise.all([
  suites.some(suite => suite.needsServers) ? startTestStack() : null,
  suites.some(suite => suite.needsBundle) &&
    buildBundle('dev/browser/index.js', 'app'),
]);

const failed = [];
for (const suite of suites) {
  console.log(`\n== ${suite.name}`);
  const { exit, output = [] } = early.get(suite) ?? start(suite, 'inherit');
  process.stdout.write((await output).join(''));
  const [code] = await exit;
  if (code !== 0) {
    failed.push(suite.name);
  }
}

await stack?.stop();
failed.forEach(name => console.log(`Failed: ${name}`));
console.log(
  `\nsuites: ${suites.length - failed.length} passed, ${failed.length} failed`,
);
process.exit(failed.length > 0 ? 1 : 0);
