import type { Language } from '../../../src/domain/language';

/** Written into XML unescaped, so it must contain neither `&` nor `<`. */
export type Translations = Record<Language, string>;

export interface Notice {
  lines: string[];
  stopNames: string[];
  /** Start and end in hours from the start of the scenario; an end of null means until further notice. */
  validityHours: [number, number | null][];
  summary: Translations;
  reason: Translations;
  consequence: Translations;
  recommendation: Translations;
}

const ALLOW_MORE_TIME: Translations = {
  en: 'Allow more time for your journey, and check the timetable before you leave.',
  de: 'Rechnen Sie mehr Reisezeit ein und prüfen Sie vor der Abfahrt den Fahrplan.',
  fr: 'Prévoyez un temps de trajet plus long et consultez l’horaire avant de partir.',
  it: 'Prevedete un tempo di viaggio maggiore e consultate l’orario prima di partire.',
};

const EXPECT_DELAYS: Translations = {
  en: 'Expect delays of up to 10 minutes and some cancellations.',
  de: 'Es ist mit Verspätungen von bis zu 10 Minuten und einzelnen Ausfällen zu rechnen.',
  fr: 'Des retards jusqu’à 10 minutes et quelques suppressions sont à prévoir.',
  it: 'Sono previsti ritardi fino a 10 minuti e singole soppressioni.',
};

/** The first one is on the commuter's train between Köniz and Bern. */
export const NOTICES: Notice[] = [
  {
    lines: ['S6'],
    stopNames: ['Liebefeld', 'Köniz'],
    validityHours: [[-1, 3]],
    summary: {
      en: 'Restricted service Liebefeld – Köniz',
      de: 'Einschränkung Liebefeld – Köniz',
      fr: 'Trafic restreint Liebefeld – Köniz',
      it: 'Traffico limitato Liebefeld – Köniz',
    },
    reason: {
      en: 'This is due to a fault at a level crossing.',
      de: 'Grund dafür ist eine Störung an einem Bahnübergang.',
      fr: 'La cause est un dérangement à un passage à niveau.',
      it: 'La causa è un guasto a un passaggio a livello.',
    },
    consequence: EXPECT_DELAYS,
    recommendation: {
      en: 'Between Bern and Köniz you can also take bus 10.',
      de: 'Zwischen Bern und Köniz können Sie auch den Bus 10 benützen.',
      fr: 'Entre Bern et Köniz, vous pouvez aussi prendre le bus 10.',
      it: 'Tra Bern e Köniz potete prendere anche il bus 10.',
    },
  },
  {
    lines: ['IC1', 'IR90'],
    stopNames: ['Genève', 'Nyon', 'Morges'],
    validityHours: [[-2, 5]],
    summary: {
      en: 'Single-track running Genève – Morges',
      de: 'Einspurbetrieb Genève – Morges',
      fr: 'Circulation sur une seule voie Genève – Morges',
      it: 'Circolazione su un solo binario Genève – Morges',
    },
    reason: {
      en: 'This is due to damage to the overhead line.',
      de: 'Grund dafür ist ein Schaden an der Fahrleitung.',
      fr: 'La cause est un dommage à la ligne de contact.',
      it: 'La causa è un danno alla linea di contatto.',
    },
    consequence: EXPECT_DELAYS,
    recommendation: ALLOW_MORE_TIME,
  },
  {
    lines: ['RE80'],
    stopNames: ['Faido', 'Airolo'],
    validityHours: [[-30, null]],
    summary: {
      en: 'Speed restriction Faido – Airolo',
      de: 'Langsamfahrstelle Faido – Airolo',
      fr: 'Ralentissement Faido – Airolo',
      it: 'Rallentamento Faido – Airolo',
    },
    reason: {
      en: 'This is due to a risk of rockfall.',
      de: 'Grund dafür ist Steinschlaggefahr.',
      fr: 'La cause est un risque de chutes de pierres.',
      it: 'La causa è il pericolo di caduta massi.',
    },
    consequence: EXPECT_DELAYS,
    recommendation: ALLOW_MORE_TIME,
  },
  {
    lines: ['IR36'],
    stopNames: ['Brugg AG', 'Baden', 'Dietikon'],
    validityHours: [
      [-1, 6],
      [23, 30],
      [47, 54],
    ],
    summary: {
      en: 'Track repairs Brugg AG – Dietikon',
      de: 'Gleisreparatur Brugg AG – Dietikon',
      fr: 'Réparation de la voie Brugg AG – Dietikon',
      it: 'Riparazione dei binari Brugg AG – Dietikon',
    },
    reason: {
      en: 'A damaged set of points is being replaced over three days.',
      de: 'Eine beschädigte Weiche wird während drei Tagen ersetzt.',
      fr: 'Un aiguillage endommagé est remplacé en trois jours.',
      it: 'Uno scambio danneggiato viene sostituito in tre giorni.',
    },
    consequence: EXPECT_DELAYS,
    recommendation: ALLOW_MORE_TIME,
  },
];
