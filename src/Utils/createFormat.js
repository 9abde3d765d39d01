import { inSaoPaulo, MB_PER_GB } from '@alinha/functions/domain';
import moment from 'moment';
import 'moment/locale/pt-br';

const STYLES = {
  en: {
    locale: 'en',
    day: 'D MMM YYYY',
    shortDay: 'D MMM',
    month: 'MMMM YYYY',
    group: ',',
    decimal: '.',
  },
  'pt-BR': {
    locale: 'pt-br',
    day: 'DD/MM/YYYY',
    shortDay: 'DD/MM',
    month: 'MMMM [de] YYYY',
    group: '.',
    decimal: ',',
  },
};

export const capitalize = text => text.charAt(0).toUpperCase() + text.slice(1);

export function createFormat(language) {
  const style = STYLES[language];
  const unbroken = text => text.replace(/ /g, '\u00a0');
  const date = pattern => day =>
    moment.utc(day).locale(style.locale).format(pattern);

  function number(value, decimals = 0) {
    const [whole, fraction] = String(Number(value.toFixed(decimals))).split(
      '.',
    );
    return (
      whole.replace(/\B(?=(\d{3})+$)/g, style.group) +
      (fraction ? style.decimal + fraction : '')
    );
  }

  function data(mb) {
    const power = Math.min(2, Math.floor(Math.log2(Math.max(1, mb)) / 10));
    return `${number(mb / MB_PER_GB ** power, power === 0 ? 0 : 2)}\u00a0${
      ['MB', 'GB', 'TB'][power]
    }`;
  }

  return {
    number,
    data,
    voice: minutes => `${number(minutes)}\u00a0min`,
    day: date(unbroken(style.day)),
    shortDay: date(unbroken(style.shortDay)),
    dayWithWeekday: day =>
      capitalize(date(`dddd, ${unbroken(style.day)}`)(day)),
    weekdayInitial: day => date('dddd')(day).charAt(0).toUpperCase(),
    month: month => date(style.month)(`${month}-01`),
    /** The day in São Paulo, which is the carrier's. */
    dayOf: time =>
      inSaoPaulo(time).locale(style.locale).format(unbroken(style.day)),
    /** By the phone's clock. */
    time: time => moment(time).format('HH:mm'),
    dayAndTime: time =>
      moment(time).locale(style.locale).format(`${style.day}, HH:mm`),
  };
}
