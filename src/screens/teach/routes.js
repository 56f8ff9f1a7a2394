export const teachRoutes = [
  {
    name: 'RosterStudent',
    getComponent: () => require('./RosterStudentScreen').RosterStudentScreen,
  },
  { name: 'ChooseLesson', getComponent: () => require('./ChooseLessonScreen').ChooseLessonScreen },
  { name: 'AssignLesson', getComponent: () => require('./AssignLessonScreen').AssignLessonScreen },
  {
    name: 'LessonAssignments',
    getComponent: () => require('./LessonAssignmentsScreen').LessonAssignmentsScreen,
  },
];
