import type { Disruption, ValidityPeriod } from '../../domain/disruptions/types';
import type { Language } from '../../domain/language';
import { ServiceError } from '../http/ServiceError';
import { isRailSituation } from './isRailSituation';
import { parseAffects } from './parseAffects';
import { parseNoticeText } from './parseNoticeText';
import { createXmlParser, findElements, findText, getRawText, type XmlElement } from './xml';

/** A `PtSituationElement` whose id and validity could be read. */
export interface Situation {
  id: string;
  version: number;
  /** Ordered by start, and never empty. */
  validityPeriods: ValidityPeriod[];
  element: XmlElement;
}

const CLOSED_PROGRESS_VALUES = ['closing', 'closed'];

const parseEnvelopeXml = createXmlParser(['PtSituationElement']);
const parseSituationXml = createXmlParser();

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
  const element = parseSituationXml(situationXml);
  return {
    id: findText(element, 'SituationNumber'),
    version: Number(findText(element, 'Version')) || 0,
    validityPeriods: parseValidityPeriods(element),
    element,
  };
}

function extractSituationXmls(xml: string): string[] {
  // The parser accepts a truncated document, which would read as a shorter list.
  if (!xml.trimEnd().endsWith('Siri>')) throw new ServiceError('invalidResponse', 'Response body lacks </Siri>');
  const deliveries = findElements(parseEnvelopeXml(xml), 'Siri', 'ServiceDelivery', 'SituationExchangeDelivery');
  if (deliveries.length === 0 || deliveries.some((delivery) => findText(delivery, 'Status') === 'false')) {
    throw new ServiceError('invalidResponse', 'Response has no successful SituationExchangeDelivery');
  }
  return deliveries.flatMap((delivery) => findElements(delivery, 'Situations', 'PtSituationElement')).map(getRawText);
}

/** Parsing a usual response in one task would block touches and animations for hundreds of milliseconds. */
async function parseSituationsInTasks(situationXmls: string[]): Promise<Situation[]> {
  const situations: Situation[] = [];
  for (const situationXml of situationXmls) {
    await new Promise((resolve) => setTimeout(resolve, 0));
    situations.push(parseSituation(situationXml));
  }
  return situations;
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
  const situations = await parseSituationsInTasks(extractSituationXmls(xml));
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
  const { id, validityPeriods, element } = situation;
  const affects = parseAffects(element);
  if (!isRailSituation(id, affects)) return null;
  const { title, text } = parseNoticeText(element, language);
  if (title === '') return null;
  const { lines, stopIds, stopNames } = affects;
  const validFrom = validityPeriods[0].from;
  const validTo = validityPeriods[validityPeriods.length - 1].to;
  return { id, title, text, lines, stopIds, stopNames, validFrom, validTo, validityPeriods };
}
