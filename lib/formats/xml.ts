import { parse, type TNode } from 'txml/txml';

import type { Coroutine } from '@/lib/formats/coroutine';
import { RideFileError } from '@/lib/formats/RideFileError';

export type XmlElement = TNode;

const ELEMENTS_PER_STEP = 128;

export const getLocalName = (tagName: string) =>
  tagName.slice(tagName.indexOf(':') + 1);

function parseElement(xml: string, pos: number) {
  try {
    // txml's types do not cover parseNode and setPos, which return one node with its end offset.
    return parse(xml, {
      pos,
      parseNode: true,
      setPos: true,
      decodeEntities: true,
      // The default is HTML's void elements, of which <hr> and <link> have content in GPX.
      selfClosingTags: [],
    }) as unknown as XmlElement & { pos: number };
  } catch {
    const lineNumber = xml.slice(0, pos).split('\n').length;
    throw new RideFileError(
      'malformedXml',
      `The file is damaged: the XML element at line ${lineNumber} is not closed properly.`,
    );
  }
}

// Comments match too, so that a tag inside one is skipped.
const createStartTagPattern = () =>
  /<!--[^]*?(?:-->|$)|<([A-Za-z_][\w.:-]*)(?:[\s/][^<>]*)?>/g;

export function findRootName(xml: string): string | null {
  for (const [, tagName] of xml.matchAll(createStartTagPattern())) {
    if (tagName) return getLocalName(tagName);
  }
  return null;
}

/**
 * Visits elements in document order without building the document's tree, which would take many
 * times the file's size. An element in `containerNames` is visited without its children, which
 * follow it. Any other is visited whole, unless the file ends inside it.
 */
export function* visitElements(
  xml: string,
  containerNames: ReadonlySet<string>,
  visit: (localName: string, element: XmlElement) => void,
): Coroutine<void> {
  const pattern = createStartTagPattern();
  for (let match, count = 1; (match = pattern.exec(xml)); count++) {
    if (count % ELEMENTS_PER_STEP === 0) yield;
    if (!match[1]) continue;
    const localName = getLocalName(match[1]);
    if (containerNames.has(localName)) {
      visit(localName, parseElement(match[0], 0));
      continue;
    }
    const element = parseElement(xml, match.index);
    if (element.pos <= match.index || element.pos >= xml.length) return;
    pattern.lastIndex = element.pos;
    visit(localName, element);
  }
}

export const findChild = ({ children }: XmlElement, localName: string) =>
  children
    .filter((child) => typeof child !== 'string')
    .find((child) => getLocalName(child.tagName) === localName);

export function getText({ children }: XmlElement): string | null {
  return (
    children
      .filter((child) => typeof child === 'string')
      .join('')
      .trim() || null
  );
}

/** Visits each text node under `element`, with the local name of the element that holds it. */
export function visitTexts(
  element: XmlElement,
  visit: (localName: string, text: string) => void,
): void {
  for (const child of element.children) {
    if (typeof child === 'string') visit(getLocalName(element.tagName), child);
    else visitTexts(child, visit);
  }
}
