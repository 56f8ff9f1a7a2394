import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { getErrorMessage } from '../../lib/errors';
import { inviteCodeSchema } from '../../lib/student/inviteCodes';
import { createSingleRecord } from '../createSingleRecord';

const UNCHECKED_STATE = { preview: null, isChecking: false, errorMessage: null };

/** Holds the invite that the user is about to accept. Its code survives a sign-in and a restart. */
export function createInviteStore({ database, accountStore }) {
  return createStore((setState, getState) => {
    let storedCode = null;
    let checkCount = 0;
    const record = createSingleRecord({
      database,
      name: 'pendingInvite',
      schema: z.string().nullable(),
      defaultValue: null,
      onChange: (code) => (storedCode = code),
    });

    const callFunction = (name, code) =>
      accountStore.getState().requestServer((server) => server.callFunction(name, { code }));

    function resetCheck() {
      checkCount += 1;
      setState(UNCHECKED_STATE);
    }

    // Never rejects: with a full disk the code is lost only at a restart.
    function saveCode(code, shouldOpen = false) {
      resetCheck();
      setState({ code, shouldOpen });
      return record
        .saveValue(() => code)
        .catch((error) => console.warn('Saving the pending invite code failed', error));
    }

    async function requestPreview(code) {
      try {
        return { preview: await callFunction('previewInvite', code) };
      } catch (error) {
        return { errorMessage: getErrorMessage(error) };
      }
    }

    async function checkCode() {
      resetCheck();
      const { code, shouldOpen } = getState();
      if (code === null || shouldOpen) return;
      const { error } = inviteCodeSchema.safeParse(code);
      if (error) setState({ errorMessage: error.issues[0].message });
      if (error || accountStore.getState().account === null) return;

      const checkNumber = checkCount;
      setState({ isChecking: true });
      const outcome = await requestPreview(code);
      if (checkNumber === checkCount) setState({ ...outcome, isChecking: false });
    }

    accountStore.subscribe((state, previousState) => {
      if (state.account?.uid !== previousState.account?.uid) checkCode();
    });

    return {
      /** Null without an invite. A code from a link may be malformed. */
      code: null,
      /** Whether the code came from a link or a previous launch, and Join has not opened yet. */
      shouldOpen: false,
      /** `preview` is `{ teacherName, studentName }` once the server has confirmed the code. */
      ...UNCHECKED_STATE,

      async loadState() {
        await record.loadValue();
        setState({ code: storedCode, shouldOpen: storedCode !== null });
      },

      receiveLinkCode: (code) => saveCode(code, true),

      openInvite() {
        setState({ shouldOpen: false });
        return checkCode();
      },

      submitCode: (code) => Promise.all([saveCode(code), checkCode()]),
      discardInvite: () => saveCode(null),

      /** Resolves to `{ studentId, teacherName }`. It can be repeated after a timeout. */
      acceptInvite: () => callFunction('acceptInvite', getState().code),
    };
  });
}
