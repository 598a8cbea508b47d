import type { IconName } from '../../../components/Icon';
import { getAvailableCount, isCarStation } from '../../../domain/sharedMobility/sharingStation';
import type { SharingStation } from '../../../domain/sharedMobility/types';
import type { ColorName } from '../../../theme/colors';

interface StationSymbol {
  icon: IconName;
  iconColor: ColorName;
  textColor: ColorName;
}

const FREE_CAR: StationSymbol = { icon: 'car', iconColor: 'freeCar', textColor: 'freeCar' };
// The struck-through icon tells a booked car from a free one without colour. Its grey is too light for text.
const BOOKED_CAR: StationSymbol = { icon: 'bookedCar', iconColor: 'bookedCar', textColor: 'secondaryText' };
const BIKES: StationSymbol = { icon: 'bike', iconColor: 'text', textColor: 'text' };
const NO_BIKES: StationSymbol = { icon: 'bike', iconColor: 'secondaryText', textColor: 'secondaryText' };

export function getStationSymbol(station: SharingStation): StationSymbol {
  const isAvailable = getAvailableCount(station) > 0;
  if (isCarStation(station)) return isAvailable ? FREE_CAR : BOOKED_CAR;
  return isAvailable ? BIKES : NO_BIKES;
}
