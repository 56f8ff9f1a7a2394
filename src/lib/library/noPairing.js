/** The pairing fields of a song without a backing track. */
export const NO_PAIRING = { backingTrackId: null, trackOffsetMs: 0, trackKeyOffset: 0 };
