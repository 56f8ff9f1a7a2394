import { DEFAULT_BPM, MAX_SPEED, MIN_SPEED } from '../../constants/music';
import { roundBpm } from '../music/tempo';

const BPM_PER_STEP = 2;

/** Returns the tempo of a song of `songBpm` after `stepCount` nudges, and the limits of `stepCount`. */
export function getNudgedTempo(songBpm, stepCount) {
  const baseBpm = songBpm ?? DEFAULT_BPM;
  const bpm = baseBpm + stepCount * BPM_PER_STEP;
  return {
    bpm: roundBpm(bpm),
    speed: bpm / baseBpm,
    stepCount,
    minStepCount: Math.ceil((baseBpm * (MIN_SPEED - 1)) / BPM_PER_STEP),
    maxStepCount: Math.floor((baseBpm * (MAX_SPEED - 1)) / BPM_PER_STEP),
  };
}
