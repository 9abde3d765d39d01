import { lengthFault } from './text.js';

const MAX_QUESTION_LENGTH = 500;

export function questionFault(typed) {
  return lengthFault(typed, MAX_QUESTION_LENGTH, {
    missing: 'questionMissing',
    tooLong: 'questionTooLong',
  });
}
