import { defineMessages } from '../defineMessages';

export const datePickerMessages = defineMessages({
  en: { title: 'Date and time', done: 'Done' },
  de: { title: 'Datum und Zeit', done: 'Fertig' },
  fr: { title: 'Date et heure', done: 'OK' },
  it: { title: 'Data e ora', done: 'Fine' },
});
