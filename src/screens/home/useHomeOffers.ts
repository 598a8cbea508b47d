import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { HomePlan } from '../../domain/prediction/planHome';
import { createPlaceEndpoint } from '../../domain/profile/createPlaceEndpoint';
import type { Place } from '../../domain/profile/types';
import { createPositionEndpoint } from '../../domain/timetable/endpoint';
import type { Endpoint } from '../../domain/timetable/types';
import { useNearbyStops } from '../../hooks/queries/useNearbyStops';

/** A destination that Home shows. */
export interface HomeOffer {
  id: string;
  title: string;
  destination: Endpoint;
  /** Null for the way back. */
  place: Place | null;
  /** What an arrival there teaches; null while the stop at the end of the way back is unknown. */
  learnableDestination: Endpoint | null;
}

function createPlaceOffer(place: Place): HomeOffer {
  const destination = createPlaceEndpoint(place);
  return { id: place.id, title: place.label, destination, place, learnableDestination: destination };
}

/** Best first; empty for a plan without destinations. */
export function useHomeOffers(plan: HomePlan | null): HomeOffer[] {
  const { t } = useTranslation('home');
  const wayBackStop = useNearbyStops(plan?.kind === 'wayBack' ? plan.position : null).data?.at(0);
  return useMemo(() => {
    if (plan?.kind === 'candidates') return plan.candidates.map(createPlaceOffer);
    if (plan?.kind !== 'wayBack') return [];
    const destination = createPositionEndpoint(plan.position);
    return [
      {
        id: 'wayBack',
        title: wayBackStop ? t('backTo', { destination: wayBackStop.name }) : t('wayBack'),
        destination,
        place: null,
        learnableDestination: wayBackStop ? { ...destination, stopId: wayBackStop.id, name: wayBackStop.name } : null,
      },
    ];
  }, [plan, wayBackStop, t]);
}
