// Scene coordinates in points, with y downwards. The worklets run on the UI thread.

export const SCENE_WIDTH = 342;
export const SCENE_HEIGHT = 330;
export const SEA_LEVEL_Y = 240;

const MAX_CREST_HEIGHT = 138;
/** How far below sea level the crest is before and after the wave. */
const SUBMERGED_CREST_DEPTH = 8;
const PROFILE_HEIGHT = 150;
const PROFILE_SPREAD = 156;
const HALF_HULL_LENGTH = 28;
/** The boat tilts less than the water, so that it never looks about to capsize. */
const TILT_RATIO = 0.8;

export interface WavePose {
  crestX: number;
  crestY: number;
  boatX: number;
  boatY: number;
  /** Clockwise. */
  boatRadians: number;
}

/** How far the wave's surface is below its crest, at `offsetX` from the crest. */
export function getProfileDepth(offsetX: number): number {
  'worklet';
  return PROFILE_HEIGHT * (1 - Math.exp(-((offsetX / PROFILE_SPREAD) ** 2)));
}

/** As `progress` runs from 0 to 1, the wave lifts the boat, overtakes it and sinks on the right. */
export function getWavePose(progress: number): WavePose {
  'worklet';
  const boatX = 156 + 14 * progress;
  const crestX = boatX - 20 + 250 * progress ** 3;
  const lift = (MAX_CREST_HEIGHT + SUBMERGED_CREST_DEPTH) * Math.sin(Math.PI * progress);
  const crestY = SEA_LEVEL_Y + SUBMERGED_CREST_DEPTH - lift;

  const offsetX = boatX - crestX;
  const sternY = Math.min(SEA_LEVEL_Y, crestY + getProfileDepth(offsetX - HALF_HULL_LENGTH));
  const bowY = Math.min(SEA_LEVEL_Y, crestY + getProfileDepth(offsetX + HALF_HULL_LENGTH));
  return {
    crestX,
    crestY,
    boatX,
    boatY: (sternY + bowY) / 2,
    boatRadians: TILT_RATIO * Math.atan2(bowY - sternY, 2 * HALF_HULL_LENGTH),
  };
}
