import { createInstance, type i18n as I18n } from 'i18next';
import { LANGUAGES, type Language } from '../domain/language';
import { commonMessages } from './messages/common';
import { connectionMessages } from './messages/connection';
import { datePickerMessages } from './messages/datePicker';
import { departuresMessages } from './messages/departures';
import { homeMessages } from './messages/home';
import { mapMessages } from './messages/map';
import { placesMessages } from './messages/places';
import { searchMessages } from './messages/search';
import { settingsMessages } from './messages/settings';
import { sharingMessages } from './messages/sharing';
import { trafficMessages } from './messages/traffic';
import { transitMessages } from './messages/transit';

const NAMESPACES = {
  common: commonMessages,
  connection: connectionMessages,
  datePicker: datePickerMessages,
  departures: departuresMessages,
  home: homeMessages,
  map: mapMessages,
  places: placesMessages,
  search: searchMessages,
  settings: settingsMessages,
  sharing: sharingMessages,
  traffic: trafficMessages,
  transit: transitMessages,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: { [Namespace in keyof typeof NAMESPACES]: (typeof NAMESPACES)[Namespace]['en'] };
  }
}

export function createI18n(language: Language): I18n {
  const i18n = createInstance();
  void i18n.init({
    lng: language,
    supportedLngs: LANGUAGES,
    fallbackLng: false,
    defaultNS: 'common',
    resources: {},
    initAsync: false,
    // React Native renders text, not HTML.
    interpolation: { escapeValue: false },
  });
  for (const [namespace, messages] of Object.entries(NAMESPACES)) {
    i18n.addResourceBundle(language, namespace, messages[language]);
  }
  return i18n;
}
