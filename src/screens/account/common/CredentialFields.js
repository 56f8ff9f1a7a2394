import { useRef } from 'react';
import { EmailField } from './EmailField';
import { PasswordField } from './PasswordField';

/** The address and the password. The keyboard's return key moves to the password, then calls `onSubmit`. */
export function CredentialFields({ control, onSubmit, ...passwordProps }) {
  const passwordRef = useRef(null);
  return (
    <>
      <EmailField
        control={control}
        // Password managers pair a password only with a field that is marked as the user name.
        autoComplete="username"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => passwordRef.current.focus()}
      />
      <PasswordField
        ref={passwordRef}
        control={control}
        onSubmitEditing={onSubmit}
        {...passwordProps}
      />
    </>
  );
}
