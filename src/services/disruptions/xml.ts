import { XMLParser } from 'fast-xml-parser';
import { ServiceError } from '../http/ServiceError';

/** A string for an element with only text; otherwise its children and attributes by name, without prefixes. */
export type XmlElement = string | { [name: string]: XmlElement | XmlElement[] | undefined };

const parser = new XMLParser({
  removeNSPrefix: true,
  ignoreAttributes: false,
  parseTagValue: false,
  // Without this option, numeric character references such as &#233; stay encoded.
  htmlEntities: true,
});

export function parseXml(xml: string): XmlElement {
  // The entities of a DTD can expand far beyond the size limit of the response.
  if (/<!DOCTYPE/i.test(xml)) throw new ServiceError('invalidResponse', 'XML with a DTD is refused');
  try {
    return parser.parse(xml);
  } catch (cause) {
    throw new ServiceError('invalidResponse', 'Response body is not valid XML', { cause });
  }
}

/** Every element at `path` under `parent`. Each step can occur any number of times. */
export function findElements(parent: XmlElement, ...path: string[]): XmlElement[] {
  return path.reduce<XmlElement[]>(
    (elements, name) => elements.flatMap((element) => (typeof element === 'string' ? [] : (element[name] ?? []))),
    [parent],
  );
}

/** The non-empty text of every element at `path`, with whitespace collapsed. */
export function findTexts(parent: XmlElement, ...path: string[]): string[] {
  return findElements(parent, ...path)
    .map((element) => (typeof element === 'string' ? element : element['#text']))
    .map((text) => (typeof text === 'string' ? text.replace(/\s+/g, ' ').trim() : ''))
    .filter((text) => text !== '');
}

/** The first non-empty text at `path`, or ''. */
export function findText(parent: XmlElement, ...path: string[]): string {
  return findTexts(parent, ...path)[0] ?? '';
}

/** The `xml:lang` attribute as a lower-case language code without a region, or ''. */
export function getLanguageCode(element: XmlElement): string {
  return findText(element, '@_lang').slice(0, 2).toLowerCase();
}
