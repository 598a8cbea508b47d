import { HOUR_MS } from '../../../src/domain/time/duration';
import { getLineStop } from '../../network/lineStops';
import type { Notice, Translations } from './notices';

const SWISS_STOP_ID_BASE = 8_500_000;

function formatElement(name: string, ...children: string[]): string {
  return `<${name}>${children.join('')}</${name}>`;
}

function formatValidityPeriods({ validityHours }: Notice, referenceTime: Date): string[] {
  const fullHour = Math.floor(referenceTime.getTime() / HOUR_MS);
  const formatHour = (hourOffset: number): string => new Date((fullHour + hourOffset) * HOUR_MS).toISOString();
  return validityHours.map(([start, end]) =>
    formatElement(
      'ValidityPeriod',
      formatElement('StartTime', formatHour(start)),
      end === null ? '' : formatElement('EndTime', formatHour(end)),
    ),
  );
}

function formatAffects({ lines, stopNames }: Notice): string {
  const affectedLines = lines.map((line) => formatElement('AffectedLine', formatElement('PublishedLineName', line)));
  const affectedStops = stopNames.map((name) =>
    formatElement(
      'AffectedStopPlace',
      formatElement('StopPlaceRef', `ch:1:sloid:${Number(getLineStop(name).id) - SWISS_STOP_ID_BASE}`),
      formatElement('PlaceName', name),
    ),
  );
  return formatElement(
    'Affects',
    formatElement('Networks', formatElement('AffectedNetwork', ...affectedLines)),
    formatElement('StopPlaces', ...affectedStops),
  );
}

function formatContentPart(part: string, translations: Translations): string {
  const texts = Object.entries(translations).map(
    ([language, text]) => `<${part}Text xml:lang="${language.toUpperCase()}">${text}</${part}Text>`,
  );
  return formatElement(`${part}Content`, ...texts);
}

function formatInformationAction({ summary, reason, consequence, recommendation }: Notice): string {
  return formatElement(
    'PassengerInformationAction',
    formatElement('Perspective', 'general'),
    formatElement('TextualContent', formatElement('TextualContentSize', 'S'), formatContentPart('Summary', summary)),
    formatElement(
      'TextualContent',
      formatElement('TextualContentSize', 'L'),
      formatContentPart('Reason', reason),
      formatContentPart('Consequence', consequence),
      formatContentPart('Recommendation', recommendation),
    ),
  );
}

/** A SIRI-SX document whose validity periods count from the full hour before `referenceTime`. */
export function formatSiriResponse(notices: Notice[], referenceTime: Date): string {
  const situations = notices.map((notice, noticeIndex) =>
    formatElement(
      'PtSituationElement',
      formatElement('SituationNumber', `ch:1:sstid:100001:demo-${noticeIndex}`),
      formatElement('Progress', 'published'),
      ...formatValidityPeriods(notice, referenceTime),
      formatElement(
        'PublishingActions',
        formatElement(
          'PublishingAction',
          formatElement('PublishAtScope', formatAffects(notice)),
          formatInformationAction(notice),
        ),
      ),
    ),
  );
  const delivery = formatElement('SituationExchangeDelivery', formatElement('Situations', ...situations));
  return formatElement('Siri', formatElement('ServiceDelivery', delivery));
}
