import { spawnSync } from 'node:child_process';
import {
  existsSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import plist from 'plist';
import { fromRoot } from '../../dev/stack/root.js';
import { LANGUAGES, linkTo } from '../../functions/domain/index.js';
import { readJson } from '../support/readJson.js';

const read = path => readFileSync(fromRoot(path), 'utf8');
const captures = (text, pattern) =>
  [...text.matchAll(pattern)].map(([, found]) => found);
const fontsIn = folder =>
  readdirSync(fromRoot(folder))
    .filter(file => file.endsWith('.ttf'))
    .sort();

const ANDROID = 'android/app/src/main';
const KOTLIN = `${ANDROID}/java/com/alinha/app`;
const gradle = read('android/app/build.gradle');
const project = read('ios/Alinha.xcodeproj/project.pbxproj');
const info = plist.parse(read('ios/Alinha/Info.plist'));

/** Its value for Debug, then for Release. */
const xcodeSetting = name =>
  captures(project, new RegExp(`\\t${name} = (.*);`, 'g'));

test("iOS has package.json's version, in the form that Gradle can number", () => {
  const { version } = readJson('package.json');
  expect(version).toMatch(/^\d+\.\d{1,3}\.\d{1,3}$/);
  expect(xcodeSetting('MARKETING_VERSION')).toEqual([version, version]);
});

test('both have one app id', () => {
  const [id] = captures(gradle, /applicationId "(.*)"/g);
  expect(xcodeSetting('PRODUCT_BUNDLE_IDENTIFIER')).toEqual([id, id]);
});

test('both start the component that the entries register', () => {
  const { name } = readJson('app.json');
  expect(read(`${KOTLIN}/MainActivity.kt`)).toContain(`String = "${name}"`);
  expect(read('ios/Alinha/SceneDelegate.swift')).toContain(
    `withModuleName: "${name}"`,
  );
});

test("both ship the theme's fonts, and iOS lists the icon font", () => {
  const fonts = fontsIn('src/assets/fonts');
  const icons = fontsIn(
    'node_modules/@react-native-vector-icons/material-design-icons/fonts',
  );
  const families = captures(
    read('src/theme/typography.js'),
    /'([A-Z]\w+-\w+)'/g,
  );

  expect(families.map(family => `${family}.ttf`).sort()).toEqual(fonts);
  expect(gradle).toContain('assets.srcDir "../../src/assets"');
  expect(captures(project, /(\S+\.ttf) in Resources \*\/,/g).sort()).toEqual(
    fonts,
  );
  expect([...info.UIAppFonts].sort()).toEqual([...icons, ...fonts].sort());
});

test('the Xcode project compiles every Swift file and names no missing file', () => {
  const paths = captures(project, /path = "?((?:Alinha|\.\.)\/[^";]+)/g);
  expect(paths.filter(path => !existsSync(fromRoot(`ios/${path}`)))).toEqual(
    [],
  );
  expect(captures(project, /(\S+) in Sources \*\/,/g).sort()).toEqual(
    readdirSync(fromRoot('ios/Alinha'))
      .filter(file => file.endsWith('.swift'))
      .sort(),
  );
});

test("both declare the app's languages, with a Face ID text in each", () => {
  const locales = read(`${ANDROID}/res/xml/locales_config.xml`);
  const faceIdTexts = LANGUAGES.flatMap(language =>
    captures(
      read(`ios/Alinha/${language}.lproj/InfoPlist.strings`),
      /"NSFaceIDUsageDescription" = "(.+)";/g,
    ),
  );
  expect(new Set(captures(locales, /name="(.*)"/g))).toEqual(
    new Set(LANGUAGES),
  );
  expect(new Set(info.CFBundleLocalizations)).toEqual(new Set(LANGUAGES));
  expect(new Set(faceIdTexts).size).toBe(LANGUAGES.length);
});

test("both open the app's links", () => {
  const [scheme] = linkTo({ screen: 'Home' }).split(':');
  expect(read(`${ANDROID}/AndroidManifest.xml`)).toContain(
    `android:scheme="${scheme}"`,
  );
  expect(info.CFBundleURLTypes[0].CFBundleURLSchemes).toEqual([scheme]);
});

describe("Xcode's check of the settings", () => {
  const folder = mkdtempSync(join(tmpdir(), 'alinha-'));
  afterAll(() => rmSync(folder, { recursive: true }));

  function check(CONFIGURATION, settings) {
    const ENVFILE = join(folder, '.env');
    writeFileSync(ENVFILE, settings);
    return spawnSync(fromRoot('ios/check-release-settings.sh'), {
      env: { ...process.env, CONFIGURATION, ENVFILE, SRCROOT: fromRoot('ios') },
      encoding: 'utf8',
    });
  }

  test('stops a release and names what is missing', () => {
    const { status, stderr } = check(
      'Release',
      'FIREBASE_API_KEY=""\nFIREBASE_PROJECT_ID=alinha\n',
    );
    expect(status).toBe(1);
    expect(stderr).toContain(
      'Missing settings: FIREBASE_API_KEY, FUNCTIONS_URL.',
    );
  });

  test('passes a release that has them all, and a debug build with none', () => {
    const filled = read('.env.example').replace(/[=]$/gm, '=value');
    expect(check('Release', filled).status).toBe(0);
    expect(check('Debug', '').status).toBe(0);
  });
});
