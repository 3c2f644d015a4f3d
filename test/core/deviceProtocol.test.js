import fc from 'fast-check';
import {
  createLineDecoder,
  encodeLine,
  MAX_LINE_BYTES,
  parseMessage,
} from '../../src/core/deviceProtocol';
import { MAX_NAME_LENGTH } from '../../src/core/limits';
import { encodeUtf8 } from '../../src/utils/utf8';

const BATTERY_LINE = '{"t":"bat","v":78}\n';
const BATTERY_MESSAGE = { type: 'battery', batteryPct: 78 };
const STREAM = encodeUtf8(
  '{"t":"sample","q":"temperature","u":"°C","v":21.5}\n' +
    '{"t":"state","s":"running"}\r\n' +
    '{"t":"err","code":"E12"}\n' +
    BATTERY_LINE,
);
const MESSAGES = [
  { type: 'sample', quantity: 'temperature', unit: '°C', value: 21.5 },
  { type: 'state', state: 'running' },
  { type: 'error', code: 'E12' },
  BATTERY_MESSAGE,
];

function parsePackets(packets) {
  const decodeLines = createLineDecoder();
  return packets
    .flatMap(packet => decodeLines(packet))
    .map(parseMessage)
    .filter(Boolean);
}

function splitStream(offsets) {
  const starts = [0, ...offsets].sort((a, b) => a - b);
  return starts.map((start, index) => STREAM.slice(start, starts[index + 1]));
}

test('Bluetooth fragmentation: a split at every byte offset gives the same messages', () => {
  const results = Array.from(STREAM, (_, offset) =>
    parsePackets(splitStream([offset])),
  );

  expect(results).toEqual(Array(STREAM.length).fill(MESSAGES));
});

test('parses any split of a byte stream the same', () => {
  const offsetLists = fc.array(fc.nat(STREAM.length), {
    maxLength: 60,
    size: 'max',
  });

  fc.assert(
    fc.property(offsetLists, offsets => {
      expect(parsePackets(splitStream(offsets))).toEqual(MESSAGES);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('never throws on random bytes, and parses the line after them', () => {
  const packets = fc.oneof(
    fc.uint8Array({ maxLength: 1500, size: 'max' }),
    fc.jsonValue().map(encodeLine),
    fc
      .record({
        t: fc.constantFrom('sample', 'err', 'bat'),
        q: fc.jsonValue(),
        u: fc.jsonValue(),
        v: fc.jsonValue(),
        code: fc.jsonValue(),
      })
      .map(encodeLine),
  );

  fc.assert(
    fc.property(fc.array(packets), randomPackets => {
      const messages = parsePackets([
        ...randomPackets,
        encodeUtf8(`\n${BATTERY_LINE}`),
      ]);
      expect(messages.at(-1)).toEqual(BATTERY_MESSAGE);
    }),
    { seed: 1, numRuns: 200 },
  );
});

test.each([
  ['broken JSON', '{"t":"sample"'],
  ['an unknown type', '{"t":"hello"}'],
  ['an unknown state', '{"t":"state","s":"paused"}'],
  ['an infinite value', '{"t":"sample","q":"PH3","u":"ppm","v":1e999}'],
  [
    'a value that the server refuses',
    '{"t":"sample","q":"PH3","u":"ppm","v":1e10}',
  ],
  ['a null value', '{"t":"sample","q":"PH3","u":"ppm","v":null}'],
  ['a value as text', '{"t":"sample","q":"PH3","u":"ppm","v":"12"}'],
  ['a blank unit', '{"t":"sample","q":"PH3","u":" ","v":1}'],
  [
    'an overlong quantity',
    `{"t":"sample","q":"${'x'.repeat(25)}","u":"ppm","v":1}`,
  ],
  ['a battery level over 100', '{"t":"bat","v":101}'],
])('discards %s', (_, line) => {
  expect(parsePackets([encodeUtf8(`${line}\n`)])).toEqual([]);
});

test.each([
  [MAX_LINE_BYTES, 1],
  [MAX_LINE_BYTES + 1, 0],
  [MAX_LINE_BYTES + 100, 0],
])('a line of %d bytes gives %d messages', (byteCount, expectedCount) => {
  const line = BATTERY_LINE.padStart(byteCount + 1);

  expect(parsePackets([encodeUtf8(line)])).toHaveLength(expectedCount);
});

test('shortens an overlong error code instead of losing the error', () => {
  expect(parseMessage({ t: 'err', code: 'E'.repeat(500) })).toEqual({
    type: 'error',
    code: 'E'.repeat(MAX_NAME_LENGTH),
  });
});

test('rounds a battery level to the integer that the server requires', () => {
  expect(parseMessage({ t: 'bat', v: 77.6 })).toEqual(BATTERY_MESSAGE);
});
