import { useServices } from './useServices';
import { createTimeFormatter, type TimeFormatter } from '../utils/timeFormatter';

export function useTimeFormatter(): TimeFormatter {
  const { adapters, i18n } = useServices();
  return createTimeFormatter(i18n, adapters.locale.uses24HourClock);
}
