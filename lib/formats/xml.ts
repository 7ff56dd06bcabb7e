import { parse, type TNode } from 'txml/txml';

import type { Coroutine } from '@/lib/analysis/coroutine';
import {
  assertElementLength,
  assertRecordCount,
  MAX_ELEMENT_LENGTH,
} from '@/lib/formats/limits';
import { RideFileError } from '@/lib/formats/RideFileError';

export type XmlElement = TNode;

const ELEMENTS_PER_STEP = 128;

const getLocalName = (tagName: string) =>
  tagName.slice(tagName.indexOf(':') + 1);

/** Returns null if the element is malformed. */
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
    return null;
  }
}

function throwMalformedXml(xml: string, offset: number): never {
  let lineNumber = 1;
  for (let index = 0; index < offset; index++) {
    if (xml[index] === '\n') lineNumber++;
  }
  throw new RideFileError(
    'malformedXml',
    `The file is damaged: the XML element at line ${lineNumber} is not closed properly.`,
  );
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
  // txml sees only this window, which bounds the tree of one element.
  let window = '';
  let windowOffset = -Infinity;

  for (let match, count = 1; (match = pattern.exec(xml)); count++) {
    assertRecordCount(count);
    if (count % ELEMENTS_PER_STEP === 0) yield;
    if (!match[1]) continue;
    const startOffset = match.index;
    const localName = getLocalName(match[1]);
    if (containerNames.has(localName)) {
      visit(
        localName,
        parseElement(match[0], 0) ?? throwMalformedXml(xml, startOffset),
      );
      continue;
    }
    if (startOffset - windowOffset >= MAX_ELEMENT_LENGTH) {
      windowOffset = startOffset;
      window = xml.slice(startOffset, startOffset + 2 * MAX_ELEMENT_LENGTH);
    }
    const element =
      parseElement(window, startOffset - windowOffset) ??
      throwMalformedXml(xml, startOffset);
    // txml's offset is unusable if the window ends inside a tag.
    const endOffset =
      windowOffset +
      (windowOffset + element.pos > startOffset ? element.pos : window.length);
    assertElementLength(endOffset - startOffset);
    if (endOffset >= xml.length) return;
    pattern.lastIndex = endOffset;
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
