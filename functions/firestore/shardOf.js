import { createHash } from 'node:crypto';

/** Spreads ids evenly over `count` documents. */
export const shardOf = (id, count) =>
  createHash('sha1').update(id).digest().readUInt32BE() % count;
