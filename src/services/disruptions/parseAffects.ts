import { getStationId } from '../../domain/timetable/getStationId';
import { findElements, findText, findTexts, type XmlElement } from './xml';

/** What a situation applies to. Each list is free of duplicates. */
export interface Affects {
  lines: string[];
  stopIds: string[];
  stopNames: string[];
  operatorRefs: string[];
  vehicleModes: string[];
}

function collectElements(parents: XmlElement[], ...path: string[]): XmlElement[] {
  return parents.flatMap((parent) => findElements(parent, ...path));
}

function collectTexts(parents: XmlElement[], ...path: string[]): string[] {
  return [...new Set(parents.flatMap((parent) => findTexts(parent, ...path)))];
}

export function parseAffects(situation: XmlElement): Affects {
  const affects = [
    ...findElements(situation, 'Affects'),
    ...findElements(situation, 'PublishingActions', 'PublishingAction', 'PublishAtScope', 'Affects'),
  ];
  const networks = collectElements(affects, 'Networks', 'AffectedNetwork');
  const lines = collectElements(networks, 'AffectedLine');
  const journeys = collectElements(affects, 'VehicleJourneys', 'AffectedVehicleJourney');
  // The stops of a journey are not read: they cover its whole run, not the disrupted section.
  const stopParents = [...affects, ...lines];
  const stops = [
    ...collectElements(stopParents, 'StopPlaces', 'AffectedStopPlace'),
    ...collectElements(stopParents, 'StopPoints', 'AffectedStopPoint'),
  ];
  const operators = [
    ...collectElements(affects, 'Operators', 'AffectedOperator'),
    ...collectElements([...networks, ...lines], 'AffectedOperator'),
    ...collectElements(journeys, 'Operator'),
  ];
  const stopRefs = stops.map((stop) => findText(stop, 'StopPlaceRef') || findText(stop, 'StopPointRef'));
  const stopNames = stops.map((stop) => findText(stop, 'PlaceName') || findText(stop, 'StopPointName'));
  return {
    lines: collectTexts([...lines, ...journeys], 'PublishedLineName'),
    stopIds: collectTexts(stopRefs.map(getStationId)),
    stopNames: collectTexts(stopNames),
    operatorRefs: collectTexts(operators, 'OperatorRef'),
    vehicleModes: collectTexts([...networks, ...lines], 'VehicleMode'),
  };
}
