import type { Position } from '../geometry/position';
import type { IsoInstant } from '../time/duration';

export interface SharedOffer extends Position {
  id: string;
  providerName: string;
  /** An https link to the provider's app, when the feed has one. */
  appUrl: string | null;
  /** The provider's own timestamp, not the fetch time. */
  updatedAt: IsoInstant;
}

/** The cars of one station have the ids `<station id>#<index>`. */
export interface SharedCar extends SharedOffer {
  /** Empty for a free-floating car. */
  stationName: string;
  available: boolean;
}

export interface BikeStation extends SharedOffer {
  name: string;
  bikesAvailable: number;
}

/** The cars of one station, or one free-floating car. */
export interface CarStation extends SharedOffer {
  /** Empty for a free-floating car. */
  name: string;
  /** 0 when every car is booked. */
  freeCarCount: number;
}

export type SharingStation = CarStation | BikeStation;
