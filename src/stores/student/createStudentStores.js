import { createEnrollmentStore } from './createEnrollmentStore';
import { createInviteStore } from './createInviteStore';

export function createStudentStores({ database }, { account, outbox, queries }) {
  return {
    invite: createInviteStore({ database, accountStore: account }),
    enrollments: createEnrollmentStore({ outboxStore: outbox, queryStore: queries }),
  };
}
