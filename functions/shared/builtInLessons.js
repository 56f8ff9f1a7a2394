const LESSON_ID_PATTERN = /^5c0e7a10-0000-4000-8000-0{10}(0[1-9]|[1-3][0-9]|4[0-8])$/;

export const BUILT_IN_PASS_SCORE = 80;

/** Matches the course in src/constants/curriculum, which is not deployed with the functions. */
export const isBuiltInLesson = (lessonId) => LESSON_ID_PATTERN.test(lessonId);
