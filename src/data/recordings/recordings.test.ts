import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { RECORDINGS } from './recordings';

const BOX_HEADER_BYTE_COUNT = 8;

function readAsset({ assetPath }) {
  return readFileSync(join(__dirname, '../../..', assetPath));
}

/** Maps the type of each MP4 box in `buffer` to its payload, in file order. */
function parseBoxes(buffer) {
  const boxes = new Map();
  let offset = 0;
  while (offset < buffer.length) {
    const size = buffer.readUInt32BE(offset);
    if (size < BOX_HEADER_BYTE_COUNT) throw new RangeError(`Unsupported box size ${size}`);
    const type = buffer.toString('latin1', offset + 4, offset + BOX_HEADER_BYTE_COUNT);
    boxes.set(type, buffer.subarray(offset + BOX_HEADER_BYTE_COUNT, offset + size));
    offset += size;
  }
  return boxes;
}

/** Reads a version 0 movie header. */
function readDurationSeconds(file) {
  const movieHeader = parseBoxes(parseBoxes(file).get('moov')).get('mvhd');
  const unitsPerSecond = movieHeader.readUInt32BE(12);
  return movieHeader.readUInt32BE(16) / unitsPerSecond;
}

test('the recordings last 26, 16 and 9 minutes', () => {
  expect(Object.values(RECORDINGS).map(({ durationSec }) => durationSec / 60)).toEqual([26, 16, 9]);
});

test.each(Object.values(RECORDINGS))('$assetPath is within 1 s of durationSec', (recording) => {
  const durationSeconds = readDurationSeconds(readAsset(recording));

  expect(Math.abs(durationSeconds - recording.durationSec)).toBeLessThanOrEqual(1);
});

test('the files total under 20 MB', () => {
  expect(Buffer.concat(Object.values(RECORDINGS).map(readAsset)).length).toBeLessThan(20_000_000);
});
