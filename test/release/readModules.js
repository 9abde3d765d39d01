import { readFile } from 'node:fs/promises';
import { relative, sep } from 'node:path';
import { fromRoot } from '../../dev/stack/root.js';

/** Each module of a bundle: its `file`, from the project's root, and its compiled `code`. */
export async function readModules({ bundlePath, sourceMapPath }) {
  const { sources } = JSON.parse(await readFile(sourceMapPath, 'utf8'));
  const [, ...modules] = (await readFile(bundlePath, 'utf8')).split(
    /^(?=__d\()/m,
  );
  // The map lists Metro's prelude and polyfills, then the modules in the bundle's order.
  return sources.slice(-modules.length).map((source, index) => ({
    file: relative(fromRoot(), source).replaceAll(sep, '/'),
    code: modules[index],
  }));
}
