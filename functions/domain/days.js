import moment from 'moment';

export const MINUTE_MS = 60 * 1000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const DAY_FORMAT = 'YYYY-MM-DD';

const SAO_PAULO_OFFSET = '-03:00';

export const isoTime = time => new Date(time).toISOString();

export const inSaoPaulo = time => moment.utc(time).utcOffset(SAO_PAULO_OFFSET);

export const saoPauloDay = time => inSaoPaulo(time).format(DAY_FORMAT);

export const startOfSaoPauloDay = day =>
  Date.parse(`${day}T00:00:00${SAO_PAULO_OFFSET}`);

export const addDays = (day, count) =>
  moment.utc(day).add(count, 'days').format(DAY_FORMAT);

export const daysBetween = (from, to) =>
  moment.utc(to).diff(moment.utc(from), 'days');

export const isPastLastDay = (lastDay, now) => saoPauloDay(now) > lastDay;
