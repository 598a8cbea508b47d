import { useState } from 'react';
import { v4 as createUuid } from 'uuid';
import { createLearnedPlace, findPlace } from '../../domain/profile/places';
import type { Place } from '../../domain/profile/types';
import type { Endpoint } from '../../domain/timetable/types';
import { useDependencies } from '../../hooks/useDependencies';
import { useAppSelector } from '../../store/hooks';

/** The Place at `destination` when the screen opened, or a new one that is not stored yet. */
export function useDestinationPlace(destination: Endpoint): Place {
  const { getCurrentTime } = useDependencies();
  const places = useAppSelector((state) => state.places);
  const [place] = useState(
    () => findPlace(places, destination) ?? createLearnedPlace(createUuid(), destination, getCurrentTime()),
  );
  return place;
}
