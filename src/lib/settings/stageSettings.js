export const stageSettings = {};
