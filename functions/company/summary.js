import { countLines } from '../domain/index.js';
import { companyPath } from './paths.js';

const summaryPath = companyId => companyPath(companyId, 'summary', 'home');

/** Home's figures. Only refreshers touch it, since the whole company shares it. */
export const readSummary = async (docs, companyId) =>
  (await docs.get(summaryPath(companyId))) ?? {
    lines: countLines([]),
    directoryShards: 1,
    openTickets: 0,
  };

export const updateSummary = async (docs, companyId, fields) =>
  docs.set(summaryPath(companyId), {
    ...(await readSummary(docs, companyId)),
    ...fields,
  });
