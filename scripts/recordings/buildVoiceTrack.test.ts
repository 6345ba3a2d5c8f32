import { buildVoiceTrack, SAMPLE_RATE } from './buildVoiceTrack';

const BYTES_PER_SECOND = SAMPLE_RATE * 2;

function synthesizeTwoSeconds() {
  return Buffer.alloc(2 * BYTES_PER_SECOND, 1);
}

test('writes a segment at its start time', () => {
  const track = buildVoiceTrack([[1.5, 'First.']], 5, synthesizeTwoSeconds);

  expect(track.indexOf(1)).toBe(1.5 * BYTES_PER_SECOND);
});

test('returns a track of durationSeconds', () => {
  const track = buildVoiceTrack([[1.5, 'First.']], 5, synthesizeTwoSeconds);

  expect(track.length).toBe(5 * BYTES_PER_SECOND);
});

test('rejects a segment that overlaps the next one', () => {
  const segments = [
    [0, 'First.'],
    [1, 'Second.'],
  ];

  expect(() => buildVoiceTrack(segments, 5, synthesizeTwoSeconds)).toThrow(
    'Segment "First." must end by 1 s, ends at 2.0 s',
  );
});

test('rejects a segment that runs past the end', () => {
  expect(() => buildVoiceTrack([[4, 'Last.']], 5, synthesizeTwoSeconds)).toThrow(
    'Segment "Last." must end by 5 s, ends at 6.0 s',
  );
});
