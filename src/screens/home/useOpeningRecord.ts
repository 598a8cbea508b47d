import { useEffect, useEffectEvent } from 'react';
import { useDependencies } from '../../hooks/useDependencies';
import { useDeviceLocation } from '../../hooks/useDeviceLocation';
import { useIsScreenActive } from '../../hooks/useIsScreenActive';
import { useAppDispatch } from '../../store/hooks';
import { recordHomeOpening } from '../../store/tripActions';
import type { HomeOffer } from './useHomeOffers';
import type { HomeOrigin } from './useHomeOrigin';

/** Records where the rider sees which offers, so that an arrival teaches the trip without a tap. */
export function useOpeningRecord(origin: HomeOrigin | null, offers: HomeOffer[]): void {
  const { getCurrentTime } = useDependencies();
  const dispatch = useAppDispatch();
  const isActive = useIsScreenActive();
  // A cached fix can date from the start of the trip that has just ended.
  const { isFixCurrent } = useDeviceLocation();
  const position = isActive && isFixCurrent && origin?.source === 'device' ? origin.position : null;
  const offeredDestinations = offers.flatMap(({ learnableDestination }) => learnableDestination ?? []);
  const offeredStopIds = offeredDestinations.map(({ stopId }) => stopId).join();

  const recordOpening = useEffectEvent(() => {
    if (position !== null) dispatch(recordHomeOpening({ position, offeredDestinations, now: getCurrentTime() }));
  });
  useEffect(() => recordOpening(), [position, offeredStopIds]);
}
