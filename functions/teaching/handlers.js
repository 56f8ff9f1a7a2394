import { acceptInvite, previewInvite } from './joining.js';
import { leaveTeacher, removeStudent } from './removal.js';
import { addStudent, renewInvite } from './roster.js';
import { copyLessonResult, restoreLessonReaders, syncAssignment } from './triggers.js';

export const teachingHandlers = {
  callables: { addStudent, renewInvite, removeStudent, previewInvite, acceptInvite, leaveTeacher },
  triggers: {
    syncAssignment: { collection: 'assignments', handleWrite: syncAssignment },
    copyLessonResult: { collection: 'lessonProgress', handleWrite: copyLessonResult },
    restoreLessonReaders: { collection: 'lessons', handleWrite: restoreLessonReaders },
  },
};
