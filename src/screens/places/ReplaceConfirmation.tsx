import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Confirmation } from '../../components/Confirmation';
import type { Place } from '../../domain/profile/types';

interface ReplaceConfirmationProps {
  replacedPlace: Place;
  newPlace: Place;
  onConfirm(): void;
  onCancel(): void;
}

export function ReplaceConfirmation({
  replacedPlace,
  newPlace,
  onConfirm,
  onCancel,
}: ReplaceConfirmationProps): ReactElement {
  const { t } = useTranslation('places');
  return (
    <Confirmation
      question={t('replaceQuestion', { label: replacedPlace.label })}
      consequence={t('replaceConsequence', { newStop: newPlace.stopName, oldStop: replacedPlace.stopName })}
      action={{ label: t('replace'), onPress: onConfirm }}
      onCancel={onCancel}
    />
  );
}
