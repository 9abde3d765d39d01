import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import Config from 'react-native-config';
import { readSettings } from '../../../src/Device/settings';

jest.mock('react-native-config', () => ({}));

beforeEach(() => {
  Object.assign(Config, {
    FIREBASE_API_KEY: 'key ',
    FIREBASE_PROJECT_ID: 'alinha',
    FUNCTIONS_URL: 'https://functions.example/',
  });
});

test('drops stray spaces and a closing slash', () => {
  expect(readSettings()).toEqual({
    apiKey: 'key',
    projectId: 'alinha',
    functionsUrl: 'https://functions.example',
  });
});

test('names every setting that is absent or blank', () => {
  delete Config.FIREBASE_API_KEY;
  Config.FUNCTIONS_URL = ' ';
  expect(readSettings).toThrow(
    new Error('Missing settings: FIREBASE_API_KEY, FUNCTIONS_URL'),
  );
});

test('needs exactly the names in .env.example, which the native builds check', () => {
  const example = parseEnv(
    readFileSync(require.resolve('../../../.env.example'), 'utf8'),
  );
  Object.keys(Config).forEach(name => delete Config[name]);
  expect(readSettings).toThrow(
    new Error(`Missing settings: ${Object.keys(example).join(', ')}`),
  );
});
