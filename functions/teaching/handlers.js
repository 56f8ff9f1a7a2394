export const teachingHandlers = { callables: {}, triggers: {} };
