import { resolve } from 'node:path';
import { fileURLToPath } from 'node:url';

export const fromRoot = (path = '') =>
  resolve(fileURLToPath(import.meta.url), '../../..', path);
