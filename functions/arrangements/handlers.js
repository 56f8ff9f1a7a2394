export const arrangementHandlers = { callables: {}, triggers: {} };
