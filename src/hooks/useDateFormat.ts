import { useLocales } from 'expo-localization';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

/** Each function takes epoch milliseconds. */
export interface DateFormat {
  formatTime(time: number): string;
  /** "Today", "Yesterday", or the weekday and date. */
  formatDay(time: number): string;
  /** The time alone for today, otherwise with the date. */
  formatDateTime(time: number): string;
}

/** Formats in the app's language, with the device's regional conventions for that language. */
export function useDateFormat(): DateFormat {
  const { t, i18n } = useTranslation();
  const regionalLocale = useLocales().find(({ languageCode }) => languageCode === i18n.language);
  const locale = regionalLocale?.languageTag ?? (i18n.language === 'de' ? 'de-DE' : 'en-GB');

  return useMemo(() => {
    const timeFormat = new Intl.DateTimeFormat(locale, { timeStyle: 'short' });
    const dayFormat = new Intl.DateTimeFormat(locale, { dateStyle: 'full' });
    const dateTimeFormat = new Intl.DateTimeFormat(locale, {
      dateStyle: 'medium',
      timeStyle: 'short',
    });
    return {
      formatTime: (time) => timeFormat.format(time),
      formatDay(time) {
        if (isDaysAgo(time, 0)) return t('common.today');
        return isDaysAgo(time, 1) ? t('common.yesterday') : dayFormat.format(time);
      },
      formatDateTime: (time) => (isDaysAgo(time, 0) ? timeFormat : dateTimeFormat).format(time),
    };
  }, [locale, t]);
}

function isDaysAgo(time: number, dayCount: number): boolean {
  const day = new Date();
  day.setDate(day.getDate() - dayCount);
  return day.toDateString() === new Date(time).toDateString();
}
