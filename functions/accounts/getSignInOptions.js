export function getSignInOptions(request, { config }) {
  return {
    isPhoneEnabled: config.sms !== undefined,
    phoneCountryCodes: config.sms?.countryCodes ?? [],
    isPasskeyEnabled: config.passkeys !== undefined,
  };
}
