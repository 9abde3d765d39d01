import { execFile } from 'node:child_process';
import { mkdir } from 'node:fs/promises';
import { promisify } from 'node:util';
import { fromRoot } from '../../dev/stack/root.js';

const HERMESC = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
}[process.platform];

const run = (program, args) =>
  promisify(execFile)(program, args, { cwd: fromRoot() });

/** Bundles and compiles the app with the options that Gradle and Xcode use for a release. */
export async function buildRelease(platform) {
  const bundlePath = fromRoot(`build/release/${platform}.js`);
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = fromRoot(`build/release/${platform}.hbc`);
  await mkdir(fromRoot('build/release'), { recursive: true });

  await run(process.execPath, [
    'node_modules/react-native/cli.js',
    'bundle',
    '--entry-file=index.js',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=true',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
  ]);
  await run(fromRoot(`node_modules/hermes-compiler/hermesc/${HERMESC}`), [
    '-O',
    '-w',
    '-emit-binary',
    // Moves the debug tables out of the bytecode, into a map that is not shipped.
    '-output-source-map',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);
  return { bundlePath, sourceMapPath, bytecodePath };
}
