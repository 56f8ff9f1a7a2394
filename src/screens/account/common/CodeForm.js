import { useState } from 'react';
import { Notice } from '../../../components/ui/Notice';
import { TextField } from '../../../components/ui/TextField';
import { useStoreActions } from '../../../contexts/StoresContext';
import { CODE_LENGTH, extractCodeDigits } from '../../../lib/account/accountSchemas';
import { useRequest } from '../hooks/useRequest';
import { RequestButton } from './RequestButton';

/** Takes the code of `challenge`, which is `{ channel, destination, challengeId }`. The last digit submits it. */
export function CodeForm({ challenge, submitLabel, onSignedIn }) {
  const { requestCode, signInWithCode } = useStoreActions('account');
  const request = useRequest();
  const [challengeId, setChallengeId] = useState(challenge.challengeId);
  const [code, setCode] = useState('');
  const isResent = challengeId !== challenge.challengeId && code === '' && !request.failedName;

  const submitCode = (digits) =>
    request.runRequest('submit', async () => {
      await signInWithCode({ challengeId, code: digits });
      onSignedIn?.();
    });

  function handleChangeText(text) {
    const digits = extractCodeDigits(text);
    setCode(digits);
    if (digits.length === CODE_LENGTH && digits !== code) submitCode(digits);
  }

  const resendCode = () =>
    request.runRequest('resend', async () => {
      setChallengeId(await requestCode(challenge));
      setCode('');
    });

  return (
    <>
      <TextField
        label={`${CODE_LENGTH}-digit code`}
        icon="keypad-outline"
        value={code}
        onChangeText={handleChangeText}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
      />
      {isResent && <Notice tone="success" message="A new code is on its way." />}
      <RequestButton
        request={request}
        name="submit"
        label={submitLabel}
        isDisabled={code.length < CODE_LENGTH}
        onPress={() => submitCode(code)}
      />
      <RequestButton
        request={request}
        name="resend"
        label="Send a new code"
        variant="plain"
        onPress={resendCode}
      />
    </>
  );
}
