import { readFileSync } from 'node:fs';
import { fromRoot } from '../../dev/stack/root.js';

export const readJson = path =>
  JSON.parse(readFileSync(fromRoot(path), 'utf8'));
