import { z } from 'zod';
import { createNameSchema } from '../remote/nameSchema';

const MAX_NAME_LENGTH = 60;

/** `takenNames` are the names of the other current students, who could not be told apart. */
export function createRenameFormSchema(takenNames) {
  const lowerCaseNames = new Set(takenNames.map((name) => name.toLowerCase()));
  return z.object({
    displayName: createNameSchema(MAX_NAME_LENGTH, 'Enter the student’s name').refine(
      (name) => !lowerCaseNames.has(name.toLowerCase()),
      'You already have a student with this name. Add a surname or an initial.',
    ),
  });
}

export const createStudentFormSchema = (takenNames) =>
  createRenameFormSchema(takenNames).extend({
    teacherName: createNameSchema(MAX_NAME_LENGTH, 'Enter the name your students know you by'),
  });
