import { copyArrangement } from './copyArrangement.js';
import { fanOutArrangement, fanOutFollow } from './fanOut.js';
import { reportContent } from './reportContent.js';
import { reserveArrangementId } from './reserveArrangementId.js';

export const arrangementHandlers = {
  callables: { copyArrangement, reportContent },
  triggers: {
    fanOutArrangement: { collection: 'arrangements', handleWrite: fanOutArrangement },
    fanOutFollow: { collection: 'follows', handleWrite: fanOutFollow },
    reserveArrangementId: { collection: 'arrangements', handleWrite: reserveArrangementId },
  },
};
