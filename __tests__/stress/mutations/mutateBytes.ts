const MAX_INSERTED_BYTES = 1_000_000;

// prettier-ignore
const NUMBERS = [
  '', '0', '-0', '-1', '00', '24', '60', '99', '90', '-90', '180', '-180', '0000', '0001', '1969', '9999',
  '99999', '1e-320', '1e15', '1e308', '-1e308', '1e999', 'NaN', '0x7f', '1,5', '٣',
];
// prettier-ignore
const TOKENS = [
  ' ', '\n', '\r', '\0', '\ufeff', '\u202e', '🚲', 'a', '0', '"', "'", ',', ':', '/', '<', '>', '</', '<a', '<a>', '<a ',
  '<!--', '<![CDATA[', '<!DOCTYPE a [', '<?', '&', '&amp;', '&#0;', '&#xD800;', '&#x110000;', '[', '{"a":', 'null',
  ' __proto__="a"', '<trk>', '<trkseg>', '</trkseg><trkseg>', '<trkpt/>', '<Track>', '<Activity>',
];
const TIME_ZONES = ['', '+14:00', '-12', '+0530', '+24:00', '-99:99'];
const FIELD_VALUES = [0, 1, 0x7f, 0x80, 0xfe, 0xff];

const spliceBytes = (bytes, offset, removedCount, inserted) =>
  Buffer.concat([
    bytes.subarray(0, offset),
    Buffer.from(inserted),
    bytes.subarray(offset + removedCount),
  ]);

function repeatBytes(random, bytes) {
  if (bytes.length === 0) return bytes;
  const count = random.pickSize(MAX_INSERTED_BYTES / bytes.length);
  return Buffer.alloc(count * bytes.length, bytes);
}

const pickTokens = (random) =>
  repeatBytes(random, Buffer.from(random.pickItem(TOKENS)));

function replaceMatch(random, bytes, pattern, replacement) {
  const match = random.pickItem([
    ...bytes.toString('latin1').matchAll(pattern),
  ]);
  return match
    ? spliceBytes(bytes, match.index, match[0].length, replacement)
    : bytes;
}

function applyMutation(random, bytes) {
  // Headers and directories are at the two ends.
  const offset = random.pickItem([
    random.pickInteger(0, bytes.length),
    random.pickSize(bytes.length + 1) - 1,
    bytes.length + 1 - random.pickSize(bytes.length + 1),
  ]);
  const slice = bytes.subarray(offset, offset + random.pickSize(2000));
  const field = Buffer.alloc(random.pickSize(4), random.pickItem(FIELD_VALUES));
  const bitMask = 1 << random.pickInteger(0, 7);
  return random.pickItem([
    () => bytes.subarray(0, offset),
    () => spliceBytes(bytes, offset, 1, [bytes[offset] ^ bitMask]),
    () => spliceBytes(bytes, offset, field.length, field),
    () => spliceBytes(bytes, offset, slice.length, []),
    () => spliceBytes(bytes, offset, 0, repeatBytes(random, slice)),
    () => spliceBytes(bytes, offset, 0, pickTokens(random)),
    () => replaceMatch(random, bytes, /(?<=[>"])/g, pickTokens(random)),
    () =>
      replaceMatch(
        random,
        bytes,
        /(?<=<(name|type|Notes)>)/g,
        pickTokens(random),
      ),
    () => replaceMatch(random, bytes, /\d+/g, random.pickItem(NUMBERS)),
    () =>
      replaceMatch(
        random,
        bytes,
        /-?[\d.]{1,20}(?=["<,\]])/g,
        random.pickItem(NUMBERS),
      ),
    () => replaceMatch(random, bytes, /Z(?=<)/g, random.pickItem(TIME_ZONES)),
  ])();
}

/** Applies up to 4 mutations, and more if the result still equals `original`. */
export function mutateBytes(random, original) {
  let bytes = Buffer.from(original);
  let remainingCount = random.pickSize(4);
  while (remainingCount-- > 0 || bytes.equals(original))
    bytes = applyMutation(random, bytes);
  return new Uint8Array(bytes);
}
