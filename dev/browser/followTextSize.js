// Loading Text puts the rules for the theme's sizes in the page.
import '../../src/Components/Text.js';
import { maxTextScale, typography } from '../../src/theme/index.js';
import { phone } from './public/phone.js';

const LARGE = 2;

function tieRulesToScale() {
  const { cssRules } = document.getElementById('react-native-stylesheet').sheet;
  for (const [variant, sizes] of Object.entries(typography)) {
    const scale = `min(var(--text-scale), ${maxTextScale[variant]})`;
    for (const name of ['fontSize', 'lineHeight']) {
      const size = `${sizes[name]}px`;
      [...cssRules]
        .filter(({ style }) => style?.[name] === size)
        .forEach(({ style }) => (style[name] = `calc(${size} * ${scale})`));
    }
  }
}

/** A phone enlarges the text by itself; react-native-web does not. */
export function followTextSize(handler) {
  function apply(isLarge) {
    const scale = isLarge ? LARGE : 1;
    document.documentElement.style.setProperty('--text-scale', scale);
    handler(scale);
  }
  tieRulesToScale();
  apply(phone.get('largeText'));
  return phone.watch('largeText', apply);
}
