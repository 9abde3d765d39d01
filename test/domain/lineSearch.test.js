import { indexLines, searchLines } from '../../functions/domain/index.js';

const lines = indexLines([
  { id: 'joao', msisdn: '+5511987654321', holderLabel: 'João Conceição' },
  { id: 'south', msisdn: '+5555991230000', holderLabel: 'Loja 42' },
  { id: 'blank', msisdn: '+5521970001111', holderLabel: '' },
  { id: 'agata', msisdn: '+5531960002222', holderLabel: 'Ágata (vendas)' },
]);
const found = query => searchLines(lines, query).map(line => line.id);

test.each([
  '+55 11 98765-4321',
  '+55 (11) 98765 4321',
  '(11) 98765-4321',
  '5511987654321',
  '011 98765-4321',
  '\u202a+55\u00a011\u00a098765\u20114321\u202c',
])('%s finds its line from the fourth character typed to the last', typed => {
  for (let length = 4; length < typed.length; length++) {
    expect(found(typed.slice(0, length))).toContain('joao');
  }
  expect(found(typed)).toEqual(['joao']);
});

test.each([
  ['', ['agata', 'joao', 'south', 'blank']],
  ['4321', ['joao']],
  ['0 15 11 98765-4321', ['joao']],
  ['(55) 99', ['south']],
  ['55', ['south']],
  ['42', ['south']],
  ['  CONCEICAO  joão', ['joao']],
  ['agata 2222', ['agata']],
  ['(vendas', ['agata']],
  ['.*', []],
])('"%s" finds %j', (query, ids) => {
  expect(found(query)).toEqual(ids);
});
