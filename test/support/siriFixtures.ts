// Builders of XML in the shape of the SIRI-SX feed. Values are inserted as they are, without escaping.

type Translations = Record<string, string>;

function buildTranslations(elementName: string, translations: Translations) {
  return Object.entries(translations)
    .map(([language, text]) => `<${elementName} xml:lang="${language}">${text}</${elementName}>`)
    .join('');
}

/** `stops` maps each `StopPlaceRef` to its name. */
export function buildStopPlacesXml(stops: Record<string, string>) {
  const stopElements = Object.entries(stops).map(
    ([stopRef, name]) =>
      `<AffectedStopPlace><StopPlaceRef>${stopRef}</StopPlaceRef><PlaceName>${name}</PlaceName></AffectedStopPlace>`,
  );
  return `<StopPlaces>${stopElements.join('')}</StopPlaces>`;
}

export function buildLineXml({
  name = 'IR 15',
  operatorRef = 'ch:1:sboid:100001',
  vehicleMode = '',
  stops = { 'ch:1:sloid:2001': 'Zofingen', 'ch:1:sloid:2007': 'Sursee' } as Record<string, string>,
} = {}) {
  return `<Networks><AffectedNetwork>
    ${vehicleMode && `<VehicleMode>${vehicleMode}</VehicleMode>`}
    <AffectedLine>
      <AffectedOperator><OperatorRef>${operatorRef}</OperatorRef></AffectedOperator>
      <PublishedLineName>${name}</PublishedLineName>
      ${buildStopPlacesXml(stops)}
    </AffectedLine>
  </AffectedNetwork></Networks>`;
}

/** `parts` maps a part such as `Summary` or `Reason` to its text by language. */
export function buildContentXml(size: string, parts: Record<string, Translations>) {
  const partElements = Object.entries(parts).map(
    ([part, translations]) => `<${part}Content>${buildTranslations(`${part}Text`, translations)}</${part}Content>`,
  );
  return `<TextualContent><TextualContentSize>${size}</TextualContentSize>${partElements.join('')}</TextualContent>`;
}

export function buildActionXml({
  affects = buildLineXml(),
  perspective = 'general',
  contents = [
    buildContentXml('S', { Summary: { DE: 'Einschränkung Zofingen – Sursee', EN: 'Limited service' } }),
    buildContentXml('L', {
      Summary: { DE: 'Der Bahnverkehr ist eingeschränkt.', EN: 'Rail service is limited.' },
      Reason: { DE: 'Der Grund ist eine Störung.', EN: 'This is due to a fault.' },
    }),
  ],
} = {}) {
  return `<PublishingAction>
    <PublishAtScope><Affects>${affects}</Affects></PublishAtScope>
    <PassengerInformationAction><Perspective>${perspective}</Perspective>${contents.join('')}</PassengerInformationAction>
  </PublishingAction>`;
}

/** Valid on 2027-01-11 from 05:40 to 10:30 UTC. `directXml` is put directly on the situation. */
export function buildSituationXml({
  id = 'ch:1:sstid:1:situation-1',
  version = 1,
  progress = 'published',
  periods = [['2027-01-11T05:40:00Z', '2027-01-11T10:30:00Z']],
  actions = [buildActionXml()],
  directXml = '',
} = {}) {
  const periodElements = periods.map(
    ([start, end]) =>
      `<ValidityPeriod><StartTime>${start}</StartTime>${end ? `<EndTime>${end}</EndTime>` : ''}</ValidityPeriod>`,
  );
  return `<PtSituationElement>
    <SituationNumber>${id}</SituationNumber><Version>${version}</Version><Progress>${progress}</Progress>
    ${periodElements.join('')}${directXml}
    <PublishingActions>${actions.join('')}</PublishingActions>
  </PtSituationElement>`;
}

export function buildSiriXml(situations = [buildSituationXml()]) {
  return `<?xml version="1.0" encoding="UTF-8"?>
<Siri xmlns="http://www.siri.org.uk/siri"><ServiceDelivery><SituationExchangeDelivery>
  <Situations>${situations.join('')}</Situations>
</SituationExchangeDelivery></ServiceDelivery></Siri>`;
}
