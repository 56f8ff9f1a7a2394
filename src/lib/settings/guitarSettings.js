import { z } from 'zod';
import { TUNINGS } from '../../constants/tunings';

export const guitarSettings = {
  isLeftHanded: z.boolean().default(false),
  tuningId: z.enum(Object.keys(TUNINGS)).default('standard'),
  chordNotation: z.enum(['shapes', 'concert', 'nashville', 'hidden']).default('shapes'),
};
