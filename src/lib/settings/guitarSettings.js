import { z } from 'zod';

export const guitarSettings = {
  isLeftHanded: z.boolean().default(false),
};
