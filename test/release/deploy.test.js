import { execFile } from 'node:child_process';
import { cp, mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { fromRoot } from '../../dev/stack/root.js';
import { SETTINGS } from '../../functions/settings.js';
import { readJson } from '../support/readJson.js';

const run = promisify(execFile);

const LOAD_AND_DRAW = `
  const functions = await import('./index.js');
  const { drawBill } = await import('./bills/pdf/drawBill.js');
  const [company, bill] = JSON.parse(process.argv[1]);
  const pdf = await drawBill({ company, bill, rows: [], language: 'en', now: 0 });
  console.log(pdf.toString('latin1', 0, 5), ...new Set(Object.values(functions).flatMap(each => each.__endpoint.region)));
`;

test(
  'functions/ loads and draws a PDF outside the checkout, with only the packages that it declares',
  async () => {
    const folder = await mkdtemp(join(tmpdir(), 'alinha-deploy-'));
    try {
      // Copied from this checkout's install, so that the test needs no registry.
      const { stdout: listing } = await run(
        'npm',
        ['ls', '--workspace=functions', '--all', '--parseable', '--omit=dev'],
        { cwd: fromRoot() },
      );
      const packages = listing
        .split('\n')
        .map(path => path.slice(fromRoot().length + 1))
        .filter(path => /^node_modules\/(?!@alinha|.*node_modules)/.test(path));
      for (const path of ['functions', ...packages]) {
        await cp(fromRoot(path), join(folder, path), { recursive: true });
      }

      const { documents } = readJson('test/functions/format1.json');
      const sample = JSON.stringify([
        documents['companies/sample'],
        documents['companies/sample/bills/bill-2027-03'],
      ]);
      const { stdout } = await run(
        process.execPath,
        ['--input-type=module', '-e', LOAD_AND_DRAW, sample],
        { cwd: join(folder, 'functions') },
      );
      expect(stdout.trim()).toBe('%PDF- southamerica-east1');
    } finally {
      await rm(folder, { recursive: true });
    }
  },
  20 * 60 * 1000,
);

test('its dependencies are pinned, since a deploy has no lockfile', () => {
  expect(
    Object.values(readJson('functions/package.json').dependencies).filter(
      version => !/^\d+\.\d+\.\d+$/.test(version),
    ),
  ).toEqual([]);
});

test('the deploying page lists every setting', async () => {
  const [page, example] = await Promise.all(
    ['docs/deploying.md', '.env.example'].map(path =>
      readFile(fromRoot(path), 'utf8'),
    ),
  );
  const names = [
    ...Object.values(SETTINGS).map(setting => setting.name),
    ...example.match(/^\w+(?==)/gm),
  ];
  expect(names.filter(name => !page.includes(`\`${name}\``))).toEqual([]);
});
