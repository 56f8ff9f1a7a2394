import { describeSignOut } from './describeSignOut';

it('has no warning when everything is sent', () => {
  expect(describeSignOut({ lessonCount: 0, changeCount: 0 })).not.toMatch('to be sent');
});

it('names the unsent lessons and changes', () => {
  expect(describeSignOut({ lessonCount: 1, changeCount: 2 })).toMatch(
    'progress in 1 lesson and 2 changes in Teach or Community.',
  );
});
