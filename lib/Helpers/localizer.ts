import {format} from 'date-fns/format';
import {enGB} from 'date-fns/locale/en-GB';
import {ko} from 'date-fns/locale/ko';
import {getTranslator} from '../../locales';
import type {Translator} from '../../locales';
import {
  getDatePart,
  getTimePart,
  MIN_DATE,
  toSystemDate,
} from '../Domain/dates';
import type {
  LocalDate,
  LocalDateTime,
  LocalMonth,
  LocalTime,
} from '../Domain/dates';
import type {Language} from '../Domain/profile';

/** `short`: 5월 12일. `weekday`: 5월 12일 (수). `heading`: 5월 12일 수요일. */
export type DateStyle = 'short' | 'weekday' | 'heading' | 'withYear';

export interface Localizer {
  language: Language;
  t: Translator;
  /** Includes the year when it differs from the year of `today`. */
  formatDate(date: LocalDate, style?: DateStyle): string;
  formatTime(time: LocalTime): string;
  formatDateTime(dateTime: LocalDateTime): string;
  formatMonth(month: LocalMonth): string;
  formatShortMonth(month: LocalMonth): string;
  formatNumber(value: number): string;
  formatAmount(amountKrw: number): string;
}

const FORMATS = {
  ko: {
    locale: ko,
    short: 'M월 d일',
    weekday: 'M월 d일 (E)',
    heading: 'M월 d일 EEEE',
    time: 'a h:mm',
    month: 'yyyy년 M월',
    shortMonth: 'M월',
    addYear: (pattern: string): string => `yyyy년 ${pattern}`,
    addCurrency: (amount: string): string => `${amount}원`,
  },
  en: {
    locale: enGB,
    short: 'd MMM',
    weekday: 'E d MMM',
    heading: 'EEEE d MMMM',
    time: 'h:mm a',
    month: 'MMMM yyyy',
    shortMonth: 'MMM',
    addYear: (pattern: string): string => `${pattern} yyyy`,
    addCurrency: (amount: string): string => `₩${amount}`,
  },
};

export function createLocalizer(
  language: Language,
  today: LocalDate,
): Localizer {
  const formats = FORMATS[language];
  const options = {locale: formats.locale};

  function formatDate(date: LocalDate, style: DateStyle = 'short'): string {
    const isCurrentYear = date.slice(0, 4) === today.slice(0, 4);
    const dayPattern = formats[style === 'withYear' ? 'short' : style];
    const pattern =
      isCurrentYear && style !== 'withYear'
        ? dayPattern
        : formats.addYear(dayPattern);
    return format(toSystemDate(date), pattern, options);
  }

  function formatTime(time: LocalTime): string {
    return format(toSystemDate(MIN_DATE, time), formats.time, options);
  }

  function formatNumber(value: number): string {
    return value.toLocaleString(language);
  }

  return {
    language,
    t: getTranslator(language),
    formatDate,
    formatTime,
    formatDateTime(dateTime) {
      const dateText = formatDate(getDatePart(dateTime), 'weekday');
      const time = getTimePart(dateTime);
      return time === null ? dateText : `${dateText} ${formatTime(time)}`;
    },
    formatMonth: month =>
      format(toSystemDate(`${month}-01`), formats.month, options),
    formatShortMonth: month =>
      format(toSystemDate(`${month}-01`), formats.shortMonth, options),
    formatNumber,
    formatAmount: amountKrw => formats.addCurrency(formatNumber(amountKrw)),
  };
}
