import { readdirSync, readFileSync } from 'node:fs';
import {
  CHARGE_CATEGORIES,
  SCREENS,
  SERVICE_TYPES,
  TICKET_CATEGORIES,
} from '@alinha/functions/domain';
import glyphs from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';
import { STATUS_TONES } from '../../src/Constants/statusTones';
import en from '../../src/locales/en.json';
import ptBR from '../../src/locales/pt-BR.json';

const flatten = (tree, prefix = '') =>
  Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flatten(value, `${prefix}${key}.`),
  );

const sourceOf = folder =>
  readdirSync(folder, { recursive: true })
    .filter(name => name.endsWith('.js') && !name.includes('node_modules'))
    .map(name => readFileSync(`${folder}/${name}`, 'utf8'))
    .join('\n');
const captures = (text, pattern) =>
  [...text.matchAll(pattern)].map(([, captured]) => captured);

const KEYS = new Set(
  flatten(en).map(([key]) => key.replace(/_(one|other)$/, '')),
);
const untranslated = keys => [...new Set(keys)].filter(key => !KEYS.has(key));

test('both languages have the same sentences, with the same blanks', () => {
  const shapeOf = locale =>
    flatten(locale).map(([key, text]) => [
      key,
      text !== '',
      text.match(/{{\w+}}/g)?.sort(),
    ]);
  expect(shapeOf(ptBR)).toEqual(shapeOf(en));
});

test('every key that the app names exists', () => {
  const named = captures(
    sourceOf('src'),
    new RegExp(`'((?:${Object.keys(en).join('|')})\\.[\\w.]+)'`, 'g'),
  );
  expect(named.length).toBeGreaterThan(200);
  expect(untranslated(named)).toEqual([]);
});

test('every screen, status, category and service has a name', () => {
  expect(
    untranslated([
      ...Object.keys(SCREENS).map(name => `screens.${name}`),
      ...Object.entries(STATUS_TONES).flatMap(([kind, tones]) =>
        Object.keys(tones).map(status => `status.${kind}.${status}`),
      ),
      ...Object.values(TICKET_CATEGORIES)
        .flat()
        .map(name => `categories.${name}`),
      ...CHARGE_CATEGORIES.map(name => `comparison.causes.${name}`),
      ...SERVICE_TYPES.map(name => `services.${name}`),
    ]),
  ).toEqual([]);
});

test('every error that the server or the carrier names has a sentence', () => {
  const server = sourceOf('functions');
  const lists = captures(
    server,
    /(?:new Refusal|refuseIf|REFUSAL_REASONS =|slotTakenCode)((?:\(| \[)[^;]+;|[:= ]+'\w+')/g,
  );
  const codes = [
    ...lists,
    ...captures(
      sourceOf('functions/domain'),
      /((?:error|Fault\b|Faults\b)[^]*?\n\n)/g,
    ),
  ].flatMap(text => captures(text, /'([a-z]+[A-Z]\w+)'/g));
  expect(new Set(codes).size).toBeGreaterThan(35);
  const onlyForTheCarrier = ['errors.badSignature'];
  expect(untranslated(codes.map(code => `errors.${code}`))).toEqual(
    onlyForTheCarrier,
  );
});

test('every icon that the app names is in the font', () => {
  const icons = captures(
    sourceOf('src'),
    /(?:icon[:=] ?|<Icon(?:Circle)? name=)['"]([\w-]+)/g,
  );
  expect(icons.length).toBeGreaterThan(50);
  expect(icons.filter(name => !glyphs[name])).toEqual([]);
});
