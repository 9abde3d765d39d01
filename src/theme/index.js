export { colors, tones } from './colors';
export { radius, shadow, spacing, TOUCH_TARGET } from './metrics';
export { maxTextScale, typography } from './typography';
