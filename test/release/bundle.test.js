import { readFile } from 'node:fs/promises';
import { buildRelease } from './buildRelease.js';
import { findMissingBuiltIns } from './findMissingBuiltIns.js';
import { isHarmless } from './harmlessUses.js';
import { readModules } from './readModules.js';

const HERMES_MAGIC = 'c61fbc03c103191f';
const SHIPPED =
  /^(index\.js|App\.js|app\.json|src\/|functions\/domain\/|(functions\/)?node_modules\/)/;
const SERVER_OR_BROWSER =
  /node_modules\/(firebase-admin|firebase-functions|pdfkit|zod|express|react-dom|react-native-web)\//;

const builds = {};

beforeAll(async () => {
  [builds.android, builds.ios] = await Promise.all([
    buildRelease('android'),
    buildRelease('ios'),
  ]);
}, 20 * 60 * 1000);

describe.each(['android', 'ios'])('the %s release', platform => {
  let modules;
  beforeAll(async () => {
    modules = await readModules(builds[platform]);
  });

  test('compiles to Hermes bytecode', async () => {
    const bytecode = await readFile(builds[platform].bytecodePath);
    expect(bytecode.toString('hex', 0, 8)).toBe(HERMES_MAGIC);
  });

  test.each([
    ['src/Device/settings.js', 'FIREBASE_API_KEY'],
    [
      'node_modules/@firebase/auth/dist/rn/index.js',
      'getReactNativePersistence',
    ],
  ])('holds %s', (name, text) => {
    expect(modules.find(({ file }) => file === name).code).toContain(text);
  });

  test('holds nothing from dev/, test/ or the server', () => {
    const strays = modules
      .map(({ file }) => file)
      .filter(file => !SHIPPED.test(file) || SERVER_OR_BROWSER.test(file));
    expect(strays).toEqual([]);
  });

  test('needs no built-in that a phone lacks', () => {
    const faults = modules.flatMap(({ file, code }) =>
      findMissingBuiltIns(code)
        .filter(name => !isHarmless(file, name))
        .map(name => `${file}: ${name}`),
    );
    expect(faults).toEqual([]);
  });
});
