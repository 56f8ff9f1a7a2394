import { z } from 'zod';
import { MAX_OUTPUT_DELAY_MS } from '../../constants/audio';
import { MAX_SPEED, MIN_SPEED, SPEED_STEP } from '../../constants/music';

export const audioSettings = {
  studioPlaysTrack: z.boolean().default(true),
  studioPlaysGuitar: z.boolean().default(true),
  studioPlaysClick: z.boolean().default(false),
  studioCountsIn: z.boolean().default(false),
  trainerStep: z.number().positive().max(MAX_SPEED).default(SPEED_STEP),
  trainerTargetSpeed: z.number().min(MIN_SPEED).max(MAX_SPEED).default(1),
  outputDelayMs: z.int().min(0).max(MAX_OUTPUT_DELAY_MS).default(0),
};
