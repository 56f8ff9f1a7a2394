export const memberHandlers = { callables: {}, triggers: {} };
