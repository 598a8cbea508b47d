import type { Disruption, ValidityPeriod } from '../../domain/disruptions/types';
import type { Language } from '../../domain/language';
import { ServiceError } from '../http/ServiceError';
import { mapInSlices } from '../timeSlicing';
import { isRailSituation } from './isRailSituation';
import { parseAffects } from './parseAffects';
import { parseNoticeText } from './parseNoticeText';
import { extractElements, findElements, findText, parseXml, type XmlElement } from './xml';

/** A `PtSituationElement` whose id and validity could be read. */
export interface Situation {
  id: string;
  version: number;
  /** Ordered by start, and never empty. */
  validityPeriods: ValidityPeriod[];
  /** The situation without its `PassengerInformationAction` elements. */
  element: XmlElement;
  /** The content of each `PassengerInformationAction`, unparsed. */
  actionXmls: string[];
}

const CLOSED_PROGRESS_VALUES = ['closing', 'closed'];

function parseInstant(text: string): string | null {
  const epochMs = Date.parse(text);
  return Number.isNaN(epochMs) ? null : new Date(epochMs).toISOString();
}

function parseValidityPeriods(element: XmlElement): ValidityPeriod[] {
  return findElements(element, 'ValidityPeriod')
    .flatMap((period) => {
      const from = parseInstant(findText(period, 'StartTime'));
      return from === null ? [] : [{ from, to: parseInstant(findText(period, 'EndTime')) }];
    })
    .sort((first, second) => Date.parse(first.from) - Date.parse(second.from));
}

function parseSituation(situationXml: string): Situation {
  const { innerXmls: actionXmls, remainingXml } = extractElements(situationXml, 'PassengerInformationAction');
  const element = parseXml(remainingXml);
  return {
    id: findText(element, 'SituationNumber'),
    version: Number(findText(element, 'Version')) || 0,
    validityPeriods: parseValidityPeriods(element),
    element,
    actionXmls,
  };
}

function extractSituationXmls(xml: string): string[] {
  // The entities of a DTD can expand far beyond the size limit of the response.
  if (/<!DOCTYPE/i.test(xml)) throw new ServiceError('invalidResponse', 'XML with a DTD is refused');
  // The parser accepts a truncated document, which would read as a shorter list.
  if (!xml.trimEnd().endsWith('Siri>')) throw new ServiceError('invalidResponse', 'Response body lacks </Siri>');
  const { innerXmls: situationXmls, remainingXml: envelopeXml } = extractElements(xml, 'PtSituationElement');
  const deliveries = findElements(parseXml(envelopeXml), 'Siri', 'ServiceDelivery', 'SituationExchangeDelivery');
  if (deliveries.length === 0 || deliveries.some((delivery) => findText(delivery, 'Status') === 'false')) {
    throw new ServiceError('invalidResponse', 'Response has no successful SituationExchangeDelivery');
  }
  return situationXmls;
}

function getLatestVersions(situations: Situation[]): Situation[] {
  const situationsById = new Map<string, Situation>();
  for (const situation of situations) {
    const latestVersion = situationsById.get(situation.id)?.version ?? -Infinity;
    if (situation.version >= latestVersion) situationsById.set(situation.id, situation);
  }
  return [...situationsById.values()];
}

/** The open situations of all modes. Skips an invalid one, and throws when all are invalid. */
export async function parseSiriResponse(xml: string): Promise<Situation[]> {
  const situations = await mapInSlices(extractSituationXmls(xml), parseSituation);
  const isClosed = ({ element }: Situation): boolean => CLOSED_PROGRESS_VALUES.includes(findText(element, 'Progress'));
  const validSituations = situations.filter(
    (situation) => situation.id !== '' && (situation.validityPeriods.length > 0 || isClosed(situation)),
  );
  if (situations.length > 0 && validSituations.length === 0) {
    throw new ServiceError('invalidResponse', `All ${situations.length} situations lack an id or a validity period`);
  }
  return getLatestVersions(validSituations).filter((situation) => !isClosed(situation));
}

/** Returns null for a situation that does not concern rail or has no text. */
export function createRailDisruption(situation: Situation, language: Language): Disruption | null {
  const { id, validityPeriods, element, actionXmls } = situation;
  const affects = parseAffects(element);
  if (!isRailSituation(id, affects)) return null;
  const { title, text } = parseNoticeText(element, actionXmls, language);
  if (title === '') return null;
  const { lines, stopIds, stopNames } = affects;
  const validFrom = validityPeriods[0].from;
  const validTo = validityPeriods[validityPeriods.length - 1].to;
  return { id, title, text, lines, stopIds, stopNames, validFrom, validTo, validityPeriods };
}
