export const learningSettings = {};
