import { mkdir } from 'node:fs/promises';
import Metro from 'metro';
import { browserMetroConfig } from '../../dev/browser/metroConfig.js';
import { fromRoot } from '../../dev/stack/root.js';

/** A production bundle for the browser; returns its path. */
export async function buildBundle(entry, name) {
  const out = fromRoot(`build/${name}.js`);
  await mkdir(fromRoot('build'), { recursive: true });
  await Metro.runBuild(browserMetroConfig({}), {
    entry,
    out,
    platform: 'web',
    dev: false,
    minify: true,
  });
  return out;
}
