import { createHash } from 'node:crypto';

/** A document id that stands for any text. */
export const hashedId = text => createHash('sha256').update(text).digest('hex');
