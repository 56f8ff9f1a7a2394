import { BYTES_PER_MEGABYTE } from './limits';

export const MAX_AUDIO_FILE_BYTES = 200 * BYTES_PER_MEGABYTE;
// Playback from memory holds 46 MB for each stereo minute, and analysis 5 MB.
export const MAX_BUFFERED_TRACK_MINUTES = 10;
export const MAX_ANALYZED_TRACK_MINUTES = 20;
export const MS_PER_MINUTE = 60000;
export const ANALYSIS_SAMPLE_RATE = 11025;

export const MAX_OUTPUT_DELAY_MS = 500;
export const OUTPUT_DELAY_STEP_MS = 10;
