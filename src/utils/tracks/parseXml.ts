import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { DOMParser, ParseError, type Element } from '@xmldom/xmldom';
import { getEncoding } from 'encoding-sniffer/sniffer';
import { TrackFileError } from './TrackFileError';

// Most of a recording's nodes. Parsing time is proportional to the node count.
const UNUSED_ELEMENT_NAMES = [
  'extensions',
  'time',
  'Extensions',
  'Time',
  'HeartRateBpm',
  'DistanceMeters',
  'Cadence',
];
const MAX_PREFIX_LENGTH = 40;
const TRAILING_PREFIX = /[<\s](?!xml)([A-Za-z_][\w.-]*)$/;
const UNDECLARED_NAMESPACE = 'urn:pacefolk:undeclared';

/**
 * Removes each <name>…</name> and the whitespace around it. It keeps an element that nests or that
 * overlaps a comment or CDATA section, which only the parser can delimit. It uses split because a
 * global regular expression over megabytes of text is very slow on Hermes.
 */
function removeElements(xml: string, name: string): string {
  const startTag = `<${name}>`;
  const endTag = `</${name}>`;
  const [head, ...parts] = xml.split(startTag);
  const remainingParts = parts.map(part => {
    const endIndex = part.indexOf(endTag);
    const content = part.slice(0, endIndex);
    const isRemovable =
      endIndex >= 0 &&
      !content.includes('<!') &&
      !content.includes('-->') &&
      !content.includes(']]>');
    return isRemovable
      ? part.slice(endIndex + endTag.length).trim()
      : startTag + part;
  });
  return head + remainingParts.join('');
}

/** Returns a namespace for every prefix in xml, because exporters omit declarations. */
function buildDefaultNamespaces(xml: string): Record<string, string> {
  const namespaces: Record<string, string> = {};
  for (const part of xml.split(':')) {
    const prefix = TRAILING_PREFIX.exec(part.slice(-MAX_PREFIX_LENGTH))?.[1];
    if (prefix) {
      namespaces[prefix] = UNDECLARED_NAMESPACE;
    }
  }
  return namespaces;
}

/** Returns the root element of a GPX or TCX document, without its times and sensor data. */
export function parseXml(bytes: Uint8Array): Element {
  const encoding = getEncoding(bytes, { defaultEncoding: 'UTF-8' });
  const text = legacyHookDecode(bytes, encoding).trim();
  if (text === '') {
    throw new TrackFileError('empty', 'the file has no content');
  }
  const xml = UNUSED_ELEMENT_NAMES.reduce(removeElements, text);
  const parser = new DOMParser({
    locator: false,
    // Numbers and names are trimmed when they are read.
    normalizeLineEndings: source => source,
    xmlns: buildDefaultNamespaces(xml),
    // Fatal errors still throw. The others, such as "&nbsp;" in a name, affect no point.
    onError: () => {},
  });
  try {
    return parser.parseFromString(xml, 'text/xml').documentElement as Element;
  } catch (error) {
    throw error instanceof ParseError
      ? new TrackFileError('malformed_xml', error.message.slice(0, 200))
      : error;
  }
}
