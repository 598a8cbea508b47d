import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/useFormatters';
import { useAppSelector } from '../../store/hooks';

/** The size of the history, such as "48 trips". */
export function useTripCountText(): string {
  const { t } = useTranslation('settings');
  const { formatCount } = useFormatters();
  const count = useAppSelector((state) => state.tripEvents.length);
  return count === 0 ? t('noTrips') : t('tripCount', { count, countText: formatCount(count) });
}
