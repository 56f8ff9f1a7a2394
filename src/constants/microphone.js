export const MICROPHONE_SAMPLE_RATE = 22050;
/** 93 ms at MICROPHONE_SAMPLE_RATE, which holds six periods of the lowest string. */
export const PITCH_FRAME_LENGTH = 2048;
/** The number of samples between two analysed frames. */
export const PITCH_HOP_LENGTH = 1024;
