import { z } from 'zod';
import { stageThemes } from '../../constants/tokens';
import { DEFAULT_PEDAL_BINDINGS, PEDAL_ACTIONS } from '../stage/pedals';

export const stageSettings = {
  stageTheme: z.enum(Object.keys(stageThemes)).default('night'),
  // null selects the default for the device's size.
  stageFontSize: z.number().positive().nullable().default(null),
  playsStageTracks: z.boolean().default(true),
  hasStageCountIn: z.boolean().default(true),
  startsSongsAutomatically: z.boolean().default(false),
  pedalBindings: z
    .record(z.string(), z.enum(Object.keys(PEDAL_ACTIONS)))
    .default(DEFAULT_PEDAL_BINDINGS),
  lastSetlistId: z.string().nullable().default(null),
};
