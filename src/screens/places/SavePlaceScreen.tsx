import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DividedList } from '../../components/Divider';
import { playSuccessHaptic } from '../../components/haptics';
import { ListRow } from '../../components/ListRow';
import { SheetPage } from '../../components/pages/SheetPage';
import { getPlaceIcon } from '../../components/transit/getPlaceIcon';
import { findReplacedPlace } from '../../domain/profile/places';
import type { Place } from '../../domain/profile/types';
import type { ScreenProps } from '../../navigation/routes';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { savePlace } from '../../store/placeActions';
import { ReplaceConfirmation } from './ReplaceConfirmation';
import { useDestinationPlace } from './useDestinationPlace';

const UNIQUE_KINDS = ['home', 'work'] as const;

/** Saves a destination as home or work in one tap. A custom label is typed on a page, which can guard its text. */
export function SavePlaceScreen({ route, navigation }: ScreenProps<'SavePlace'>): ReactElement {
  const { destination } = route.params;
  const { t } = useTranslation('places');
  const dispatch = useAppDispatch();
  const places = useAppSelector((state) => state.places);
  const place = useDestinationPlace(destination);
  const [replacement, setReplacement] = useState<{ newPlace: Place; replacedPlace: Place } | null>(null);

  function saveAndClose(newPlace: Place): void {
    dispatch(savePlace(newPlace));
    playSuccessHaptic();
    navigation.goBack();
  }

  function selectKind(kind: (typeof UNIQUE_KINDS)[number]): void {
    const newPlace = { ...place, kind, label: t(`kinds.${kind}`) };
    const replacedPlace = findReplacedPlace(places, newPlace);
    if (replacedPlace) setReplacement({ newPlace, replacedPlace });
    else saveAndClose(newPlace);
  }

  return (
    <SheetPage title={t('saveStop', { stop: place.stopName })}>
      {replacement ? (
        <ReplaceConfirmation
          {...replacement}
          onConfirm={() => saveAndClose(replacement.newPlace)}
          onCancel={() => setReplacement(null)}
        />
      ) : (
        <DividedList>
          {UNIQUE_KINDS.map((kind) => (
            <ListRow
              key={kind}
              icon={getPlaceIcon(kind)}
              title={t(`kinds.${kind}`)}
              value={places.find((other) => other.kind === kind)?.stopName}
              accessory={null}
              onPress={() => selectKind(kind)}
            />
          ))}
          <ListRow
            icon={getPlaceIcon('custom')}
            title={t('customName')}
            onPress={() => navigation.replace('NamePlace', { destination, kind: 'custom' })}
          />
        </DividedList>
      )}
    </SheetPage>
  );
}
