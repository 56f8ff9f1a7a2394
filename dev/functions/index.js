import { createFunctions } from '../../functions/createFunctions.js';
import { createServices } from '../../functions/createServices.js';
import { RATE_LIMITS } from '../../functions/shared/rateLimits.js';
import { createDevelopmentConfig } from './developmentConfig.js';
import { verifyFakeProof } from './verifyFakeProof.js';

// Every local client shares one IP address, so only the limits for a destination or a user stay in force.
const LIFTED_LIMIT_NAMES = [
  'codesPerAddress',
  'callsPerAddress',
  'emailCodesInTotal',
  'phoneCodesInTotal',
  'inviteGuessesPerAddress',
];

const rateLimits = {
  ...RATE_LIMITS,
  ...Object.fromEntries(
    LIFTED_LIMIT_NAMES.map((name) => [name, { ...RATE_LIMITS[name], maxCount: Infinity }]),
  ),
};

// recheckPurchases is left out: no emulator runs a schedule.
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
} = createFunctions({
  loadServices: () =>
    createServices({
      config: createDevelopmentConfig({
        smtpPort: Number(process.env.LOCAL_SMTP_PORT),
        previewPort: process.env.PREVIEW_PORT,
      }),
      storeVerifiers: new Map([['fake', verifyFakeProof]]),
      rateLimits,
    }),
});
