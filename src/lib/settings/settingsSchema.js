import { z } from 'zod';
import { SORT_ORDERS } from '../library/sortSongs';
import { audioSettings } from './audioSettings';
import { guitarSettings } from './guitarSettings';
import { learningSettings } from './learningSettings';
import { stageSettings } from './stageSettings';

/** Every field has a default, so a record that predates a field still opens. */
export const settingsSchema = z.object({
  appearance: z.enum(['dark', 'light', 'system']).default('dark'),
  // null selects the default for the device's size.
  chartFontSize: z.number().positive().nullable().default(null),
  showsFingerings: z.boolean().default(true),
  keepsShapes: z.boolean().default(false),
  hasHaptics: z.boolean().default(true),
  sortOrder: z.enum(Object.keys(SORT_ORDERS)).default('title'),
  reportedDamagedCount: z.int().default(0),
  ...audioSettings,
  ...guitarSettings,
  ...learningSettings,
  ...stageSettings,
});
