import { parse, type TNode } from 'txml/txml';

import {
  assertElementLength,
  assertRecordCount,
  MAX_ELEMENT_LENGTH,
} from '@/lib/formats/limits';
import { RideFileError } from '@/lib/formats/RideFileError';
import type { StreamParser } from '@/lib/formats/streamParser';

export type XmlElement = TNode;

/** The element that the buffer ends in is parsed again, so a small buffer wastes work. */
const MIN_BUFFER_LENGTH = 32_768;
/** At an unclosed <style> or <script>, txml continues from offset 7 or 8. This ends that loop with an error. */
const BUFFER_PREFIX = '        </>';

const getLocalName = (tagName: string) =>
  tagName.slice(tagName.indexOf(':') + 1);

/** Returns null if the element is malformed. */
function parseElement(xml: string, pos: number, decodeEntities = true) {
  try {
    // txml's types do not cover parseNode and setPos, which return one node with its end offset.
    return parse(xml, {
      pos,
      parseNode: true,
      setPos: true,
      decodeEntities,
      // The default is HTML's void elements, of which <hr> and <link> have content in GPX.
      selfClosingTags: [],
    }) as unknown as XmlElement & { pos: number };
  } catch {
    return null;
  }
}

function countLineBreaks(text: string, endOffset: number): number {
  let count = 0;
  let offset = text.indexOf('\n');
  for (; offset >= 0 && offset < endOffset; count++)
    offset = text.indexOf('\n', offset + 1);
  return count;
}

// Captures the name of a start tag, or of an end tag. Comments match too, so that a tag inside one is skipped.
const createTagPattern = () =>
  /<!--[^]*?(?:-->|$)|<([A-Za-z_][\w.:-]*)(?:[\s/][^<>]*)?>|<\/([\w.:-]+)\s*>/g;

export function findRootName(xml: string): string | null {
  for (const [, tagName] of xml.matchAll(createTagPattern())) {
    if (tagName) return getLocalName(tagName);
  }
  return null;
}

/**
 * Visits the elements of a UTF-8 document in order, holding neither its text nor its tree. An element
 * in `containerNames` is visited without its children, which follow it. Any other is visited whole,
 * unless the file ends inside it.
 */
export class XmlParser implements StreamParser<{ isTruncatedXml: boolean }> {
  private readonly decoder = new TextDecoder();
  private buffer = BUFFER_PREFIX;
  private parseThreshold = MIN_BUFFER_LENGTH;
  /** One search of the buffer saves txml a search of each text and attribute. */
  private hasEntities = false;
  /** Of the buffer's first line. */
  private lineNumber = 1;
  private recordCount = 0;
  private rootName: string | undefined;
  private isRootClosed = false;

  constructor(
    private readonly containerNames: ReadonlySet<string>,
    private readonly visit: (localName: string, element: XmlElement) => void,
  ) {}

  writeChunk(chunk: Uint8Array): void {
    this.buffer += this.decoder.decode(chunk, { stream: true });
    if (this.buffer.length < this.parseThreshold) return;
    const parsedLength = this.parseBuffer(false);
    this.lineNumber += countLineBreaks(this.buffer, parsedLength);
    assertElementLength(this.buffer.length - parsedLength);
    this.buffer = BUFFER_PREFIX + this.buffer.slice(parsedLength);
    // Doubling keeps the cost of a long element linear.
    this.parseThreshold = Math.max(MIN_BUFFER_LENGTH, 2 * this.buffer.length);
  }

  endInput() {
    this.parseBuffer(true);
    return { isTruncatedXml: !this.isRootClosed };
  }

  /** Returns the offset of the first tag, comment or element that may be incomplete. */
  private parseBuffer(isFinal: boolean): number {
    const { buffer } = this;
    this.hasEntities = buffer.includes('&');
    const pattern = createTagPattern();
    let offset = 0;
    for (
      let match;
      (match = pattern.exec(buffer));
      offset = pattern.lastIndex
    ) {
      if (match[2]) {
        this.isRootClosed ||= getLocalName(match[2]) === this.rootName;
        continue;
      }
      if (pattern.lastIndex === buffer.length) return match.index;
      if (match[1]) {
        const endOffset = this.visitElement(match, isFinal);
        if (endOffset === null) return match.index;
        pattern.lastIndex = endOffset;
      }
      assertRecordCount(++this.recordCount);
    }
    const tagOffset = buffer.lastIndexOf('<');
    return tagOffset >= Math.max(offset, BUFFER_PREFIX.length)
      ? tagOffset
      : buffer.length;
  }

  /** Returns the offset to continue from, or null if the buffer ends inside the element. */
  private visitElement(startTag: RegExpExecArray, isFinal: boolean) {
    const { buffer } = this;
    const startOffset = startTag.index;
    const localName = getLocalName(startTag[1]);
    this.rootName ??= localName;
    if (this.containerNames.has(localName)) {
      this.visit(
        localName,
        parseElement(startTag[0], 0) ?? this.throwMalformedXml(startOffset),
      );
      return startOffset + startTag[0].length;
    }

    const element = parseElement(buffer, startOffset, this.hasEntities);
    if (!element) {
      const mayBeIncomplete =
        !isFinal && buffer.length - startOffset <= MAX_ELEMENT_LENGTH;
      return mayBeIncomplete ? null : this.throwMalformedXml(startOffset);
    }
    // txml's offset is unusable if the buffer ends inside a tag.
    const endOffset = element.pos > startOffset ? element.pos : buffer.length;
    assertElementLength(endOffset - startOffset);
    if (endOffset >= buffer.length) return null;
    this.visit(localName, element);
    return endOffset;
  }

  private throwMalformedXml(offset: number): never {
    const lineNumber = this.lineNumber + countLineBreaks(this.buffer, offset);
    throw new RideFileError(
      'malformedXml',
      `The file is damaged: the XML element at line ${lineNumber} is not closed properly.`,
    );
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
  { tagName, children }: XmlElement,
  visit: (localName: string, text: string) => void,
): void {
  // Without a JIT, an iterator for each element costs more than the visit.
  for (let index = 0; index < children.length; index++) {
    const child = children[index];
    if (typeof child === 'string') visit(getLocalName(tagName), child);
    else visitTexts(child, visit);
  }
}
