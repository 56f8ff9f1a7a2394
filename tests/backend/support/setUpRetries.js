// The Firestore emulator can fail a contended transaction with an error that the Admin SDK does not
// retry: see docs/server.md. The first failure is still printed.
if (process.env.CI) jest.retryTimes(1, { logErrorsBeforeRetry: true });
