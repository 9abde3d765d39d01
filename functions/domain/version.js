import lessThan from 'semver/functions/lt.js';
import valid from 'semver/functions/valid.js';

/** A missing or malformed version locks nobody out. */
export const mustUpdate = (installed, minimum) =>
  Boolean(valid(installed) && valid(minimum)) && lessThan(installed, minimum);
