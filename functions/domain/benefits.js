import { saoPauloDay } from './days.js';

export const audiencesOf = role => [role, 'all'];

export const isPastLastDay = (lastDay, now) => saoPauloDay(now) > lastDay;
