import { TRANSPORT_MODES, type TransportMode } from '../../../domain/timetable/modes';

const MODE_BY_CATEGORY_CODE: readonly TransportMode[] = [
  'train',
  'train',
  'train',
  'train',
  'boat',
  'train',
  'bus',
  'cableway',
  'train',
  'tram',
];

/** Rail has by far the most categories, so every category that is not listed counts as a train. */
const CATEGORIES_BY_MODE: Record<TransportMode, readonly string[]> = {
  train: [],
  bus: ['B', 'BN', 'BP', 'BUS', 'CAR', 'EV', 'EXB', 'KB', 'NB', 'NFB', 'NFO', 'RUB', 'TRO', 'TX'],
  tram: ['M', 'NFT', 'T', 'TN', 'TRAM'],
  boat: ['BAT', 'BAV', 'FAE', 'KAT', 'SCH'],
  cableway: ['AS', 'ASC', 'CC', 'FUN', 'GB', 'LB', 'PB', 'SB', 'SL', 'ZB'],
};

export function getModeOfCategory(categoryCode: number | null, category: string | null): TransportMode {
  const modeOfCode = categoryCode === null ? undefined : MODE_BY_CATEGORY_CODE[categoryCode];
  if (modeOfCode !== undefined) return modeOfCode;
  // An unscheduled trip has no category when its line is a bare number, as bus lines are.
  if (category === null) return 'bus';
  return TRANSPORT_MODES.find((mode) => CATEGORIES_BY_MODE[mode].includes(category.toUpperCase())) ?? 'train';
}

/** The provider's name of a mode, in `transportations[]` and `icon`. It silently ignores `boat`. */
export function getTransportation(mode: TransportMode): string {
  return mode === 'boat' ? 'ship' : mode;
}

export function getModeOfTransportation(transportation: string | null): TransportMode | undefined {
  return TRANSPORT_MODES.find((mode) => getTransportation(mode) === transportation);
}
