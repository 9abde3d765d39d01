import { openApiDocument } from '../../functions/carrier/contract/openApi.js';
import { readSettings } from '../../functions/settings.js';
import { readJson } from '../support/readJson.js';

test('the OpenAPI file matches the schemas ("npm run openapi" rewrites it)', () => {
  expect(readJson('docs/carrier.openapi.json')).toEqual(
    JSON.parse(JSON.stringify(openApiDocument())),
  );
});

test('missing settings are named', () => {
  expect(() => readSettings({ CARRIER_KEY: 'key', CARRIER_URL: ' ' })).toThrow(
    'Missing settings: CARRIER_URL, CARRIER_WEBHOOK_SECRET',
  );
});
