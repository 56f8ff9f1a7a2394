export const learnRoutes = [
  { name: 'Lesson', getComponent: () => require('./LessonScreen').LessonScreen },
  { name: 'Exercise', getComponent: () => require('./ExerciseScreen').ExerciseScreen },
  { name: 'Review', getComponent: () => require('./ReviewScreen').ReviewScreen },
  { name: 'SongQuiz', getComponent: () => require('./SongQuizScreen').SongQuizScreen },
  { name: 'Progress', getComponent: () => require('./ProgressScreen').ProgressScreen },
  { name: 'Reference', getComponent: () => require('./ReferenceScreen').ReferenceScreen },
  { name: 'Teachers', getComponent: () => require('./TeachersScreen').TeachersScreen },
  { name: 'OwnLessons', getComponent: () => require('./OwnLessonsScreen').OwnLessonsScreen },
  {
    name: 'LessonBuilder',
    getComponent: () => require('./LessonBuilderScreen').LessonBuilderScreen,
  },
];
