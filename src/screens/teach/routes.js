import { AssignLessonScreen } from './AssignLessonScreen';
import { ChooseLessonScreen } from './ChooseLessonScreen';
import { LessonAssignmentsScreen } from './LessonAssignmentsScreen';
import { RosterStudentScreen } from './RosterStudentScreen';

export const teachRoutes = [
  { name: 'RosterStudent', component: RosterStudentScreen },
  { name: 'ChooseLesson', component: ChooseLessonScreen },
  { name: 'AssignLesson', component: AssignLessonScreen },
  { name: 'LessonAssignments', component: LessonAssignmentsScreen },
];
