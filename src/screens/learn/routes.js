import { ExerciseScreen } from './ExerciseScreen';
import { LessonBuilderScreen } from './LessonBuilderScreen';
import { LessonScreen } from './LessonScreen';
import { OwnLessonsScreen } from './OwnLessonsScreen';
import { ProgressScreen } from './ProgressScreen';
import { ReferenceScreen } from './ReferenceScreen';
import { ReviewScreen } from './ReviewScreen';
import { SongQuizScreen } from './SongQuizScreen';
import { TeachersScreen } from './TeachersScreen';

export const learnRoutes = [
  { name: 'Lesson', component: LessonScreen },
  { name: 'Exercise', component: ExerciseScreen },
  { name: 'Review', component: ReviewScreen },
  { name: 'SongQuiz', component: SongQuizScreen },
  { name: 'Progress', component: ProgressScreen },
  { name: 'Reference', component: ReferenceScreen },
  { name: 'Teachers', component: TeachersScreen },
  { name: 'OwnLessons', component: OwnLessonsScreen },
  { name: 'LessonBuilder', component: LessonBuilderScreen },
];
