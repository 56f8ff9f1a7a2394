export const SEMITONES_PER_OCTAVE = 12;

// Indexed by the tonic's pitch class.
export const MAJOR_KEYS = 'C Db D Eb E F F# G Ab A Bb B'.split(' ');
export const MINOR_KEYS = 'Cm C#m Dm Ebm Em Fm F#m Gm G#m Am Bbm Bm'.split(' ');
export const DEFAULT_KEY = 'C';

export const DEFAULT_BPM = 90;
export const MIN_BPM = 20;
export const MAX_BPM = 400;

export const DEFAULT_TIME_SIGNATURE = '4/4';
export const COMMON_TIME_SIGNATURES = ['2/4', '3/4', '4/4', '5/4', '6/8', '7/8', '9/8', '12/8'];

export const MAX_CAPO = 11;
export const MAX_TRANSPOSE = 6;

export const MIN_SPEED = 0.5;
export const MAX_SPEED = 1.25;
export const SPEED_STEP = 0.05;
