import { writeFileSync } from 'node:fs';
import { openApiDocument } from '../functions/carrier/contract/openApi.js';
import { fromRoot } from './stack/root.js';

writeFileSync(
  fromRoot('docs/carrier.openapi.json'),
  `${JSON.stringify(openApiDocument(), null, 2)}\n`,
);
