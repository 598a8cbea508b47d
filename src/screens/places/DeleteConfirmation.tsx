import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Confirmation } from '../../components/Confirmation';
import type { Place } from '../../domain/profile/types';
import { useFormatters } from '../../i18n/useFormatters';
import { useAppSelector } from '../../store/hooks';

interface DeleteConfirmationProps {
  place: Place;
  onConfirm(): void;
  onCancel(): void;
}

export function DeleteConfirmation({ place, onConfirm, onCancel }: DeleteConfirmationProps): ReactElement {
  const { t } = useTranslation('places');
  const { formatCount } = useFormatters();
  const count = useAppSelector((state) => state.tripEvents.filter((event) => event.destPlaceId === place.id).length);
  return (
    <Confirmation
      question={t('deleteQuestion', { label: place.label })}
      consequence={
        count === 0 ? t('deleteWithoutTrips') : t('deleteWithTrips', { count, countText: formatCount(count) })
      }
      action={{ label: t('delete'), onPress: onConfirm }}
      isDestructive
      onCancel={onCancel}
    />
  );
}
