import type { Disruption } from '../../domain/disruptions/types';
import type { Language } from '../../domain/language';
import { findElements, findText, findTexts, getLanguageCode, type XmlElement } from './xml';

const FALLBACK_LANGUAGE = 'de';
const TITLE_SIZES = ['S', 'M', 'L'];
const BODY_SIZES = ['L', 'M', 'S'];
/** The children of `TextualContent`, in reading order. */
const CONTENT_PARTS = ['Summary', 'Reason', 'Description', 'Consequence', 'Recommendation', 'Duration', 'Remark'];
/** The texts that some producers put directly on the situation. */
const DIRECT_PARTS = ['Description', 'Detail'];

/** Picks `language`, then German, then any translation; '' when all are empty. */
function selectTranslation(translations: XmlElement[], language: Language): string {
  const candidates = translations.filter((translation) => findText(translation) !== '');
  const findByLanguage = (code: string): XmlElement | undefined =>
    candidates.find((candidate) => getLanguageCode(candidate) === code);
  return findText(findByLanguage(language) ?? findByLanguage(FALLBACK_LANGUAGE) ?? candidates[0] ?? '');
}

function getPartTexts(content: XmlElement, part: string, language: Language): string[] {
  return findElements(content, `${part}Content`)
    .map((partContent) => selectTranslation(findElements(partContent, `${part}Text`), language))
    .filter((text) => text !== '');
}

/** The `TextualContent` elements of the action for the general public, or else of the first action with any. */
function findContents(situation: XmlElement): XmlElement[] {
  const actions = findElements(situation, 'PublishingActions', 'PublishingAction', 'PassengerInformationAction').filter(
    (action) => findElements(action, 'TextualContent').length > 0,
  );
  const generalAction = actions.find((action) => findTexts(action, 'Perspective').includes('general'));
  return findElements(generalAction ?? actions[0] ?? '', 'TextualContent');
}

/** Orders `contents` as `sizes` does. One without a size comes last. */
function sortBySize(contents: XmlElement[], sizes: string[]): XmlElement[] {
  return [...sizes, ''].flatMap((size) =>
    contents.filter((content) => findText(content, 'TextualContentSize') === size),
  );
}

function getParagraphs(situation: XmlElement, contents: XmlElement[], language: Language): string[] {
  for (const content of sortBySize(contents, BODY_SIZES)) {
    const paragraphs = CONTENT_PARTS.flatMap((part) => getPartTexts(content, part, language));
    if (paragraphs.length > 0) return paragraphs;
  }
  const directTexts = DIRECT_PARTS.map((part) => selectTranslation(findElements(situation, part), language));
  return directTexts.filter((text) => text !== '');
}

/** Without a summary the first paragraph is the title, and both are empty for a situation without any text. */
export function parseNoticeText(situation: XmlElement, language: Language): Pick<Disruption, 'title' | 'text'> {
  const contents = findContents(situation);
  const paragraphs = getParagraphs(situation, contents, language);
  const titleCandidates = [
    ...sortBySize(contents, TITLE_SIZES).flatMap((content) => getPartTexts(content, 'Summary', language)),
    selectTranslation(findElements(situation, 'Summary'), language),
    ...paragraphs,
  ];
  const title = titleCandidates.find((candidate) => candidate !== '') ?? '';
  return { title, text: paragraphs.length > 0 ? [...new Set(paragraphs)].join('\n\n') : title };
}
