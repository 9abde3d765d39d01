import { textLength } from './text.js';

const MAX_QUESTION_LENGTH = 500;

export function questionFault(typed) {
  if (textLength(typed) === 0) {
    return 'questionMissing';
  }
  return textLength(typed) > MAX_QUESTION_LENGTH ? 'questionTooLong' : null;
}
