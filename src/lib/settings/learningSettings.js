import { z } from 'zod';

export const learningSettings = {
  answersByMicrophone: z.boolean().default(false),
};
