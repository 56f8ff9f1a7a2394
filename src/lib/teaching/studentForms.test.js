import { createRenameFormSchema } from './studentForms';

it.each([
  [' \n', 'Enter the student’s name'],
  ['x'.repeat(61), 'Use 60 characters or fewer'],
  [' leo ', 'You already have a student with this name'],
])('rejects the name %j', (displayName, expectedMessage) => {
  expect(
    createRenameFormSchema(['Leo']).safeParse({ displayName }).error.issues[0].message,
  ).toMatch(expectedMessage);
});
