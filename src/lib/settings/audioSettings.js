export const audioSettings = {};
