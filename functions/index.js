import { defineJsonSecret } from 'firebase-functions/params';
import { createFunctions } from './createFunctions.js';
import { createServices } from './createServices.js';
import { createStoreVerifiers } from './purchases/createStoreVerifiers.js';
import { serverConfigSchema } from './serverConfig.js';

const serverConfig = defineJsonSecret('SERVER_CONFIG');

export const {
  getSignInOptions,
  requestSignInCode,
  verifySignInCode,
  beginPasskeySignIn,
  finishPasskeySignIn,
  beginPasskeyRegistration,
  finishPasskeyRegistration,
  listPasskeys,
  removePasskey,
  verifyPurchases,
  deleteAccount,
  addStudent,
  renewInvite,
  removeStudent,
  previewInvite,
  acceptInvite,
  leaveTeacher,
  claimHandle,
  copyArrangement,
  reportContent,
  syncAssignment,
  copyLessonResult,
  restoreLessonReaders,
  awardLessonPoints,
  awardAssignmentPoints,
  countFollowers,
  applyBlock,
  fanOutArrangement,
  fanOutFollow,
  reserveArrangementId,
  serveLinks,
  recheckPurchases,
} = createFunctions({
  secrets: [serverConfig],
  loadServices() {
    const config = serverConfigSchema.parse(serverConfig.value());
    return createServices({ config, storeVerifiers: createStoreVerifiers(config) });
  },
});
