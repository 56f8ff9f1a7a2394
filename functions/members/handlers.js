import { claimHandle } from './claimHandle.js';
import { applyBlock, countFollowers } from './follows.js';
import { awardAssignmentPoints, awardLessonPoints } from './lessonPoints.js';

export const memberHandlers = {
  callables: { claimHandle },
  triggers: {
    awardLessonPoints: { collection: 'lessonProgress', handleWrite: awardLessonPoints },
    awardAssignmentPoints: { collection: 'assignments', handleWrite: awardAssignmentPoints },
    countFollowers: { collection: 'follows', handleWrite: countFollowers },
    applyBlock: { collection: 'blocks', handleWrite: applyBlock },
  },
};
