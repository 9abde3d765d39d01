import babel from '@babel/core';
import { hasGlobal, hasMember } from './phoneRuntime.js';

const PARSING = {
  configFile: false,
  browserslistConfigFile: false,
  sourceType: 'script',
};

/** The names in this code that a phone lacks. One that it tests with `typeof` counts as handled. */
export function findMissingBuiltIns(code) {
  const missing = new Set();
  const tested = new Set();
  const note = (name, { parent }) =>
    (parent.operator === 'typeof' ? tested : missing).add(name);

  babel.traverse(babel.parseSync(code, PARSING), {
    ReferencedIdentifier(path) {
      const { name } = path.node;
      if (!hasGlobal(name) && !path.scope.getBinding(name)) {
        note(name, path);
      }
    },
    'MemberExpression|OptionalMemberExpression'(path) {
      const { object, property, computed } = path.node;
      if (!computed) {
        [property.name, `${object.name}.${property.name}`]
          .filter(name => !hasMember(name))
          .forEach(name => note(name, path));
      }
    },
  });
  return [...missing].filter(name => !tested.has(name));
}
