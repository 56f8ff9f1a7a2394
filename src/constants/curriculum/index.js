import { sixOpenStrings } from './notes/01-sixOpenStrings';
import { sevenLetters } from './notes/02-sevenLetters';
import { oneFretTwoFrets } from './notes/03-oneFretTwoFrets';
import { sharpsAndFlats } from './notes/04-sharpsAndFlats';
import { inTune } from './notes/05-inTune';
import { yourFirstWords } from './notes/06-yourFirstWords';

export const COURSE_UNITS = [{ number: 1, title: 'The alphabet', subject: 'Notes' }];

export const COURSE_LESSONS = [
  sixOpenStrings,
  sevenLetters,
  oneFretTwoFrets,
  sharpsAndFlats,
  inTune,
  yourFirstWords,
];
