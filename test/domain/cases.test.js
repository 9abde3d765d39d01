import * as domain from '../../functions/domain/index.js';
import { readJson } from '../support/readJson.js';

describe.each(Object.entries(readJson('test/domain/cases.json')))(
  '%s',
  (name, cases) => {
    test.each(cases)('$why', ({ args, want }) => {
      expect(domain[name](...args)).toEqual(
        want?.error ? { error: expect.any(String) } : want,
      );
    });
  },
);
