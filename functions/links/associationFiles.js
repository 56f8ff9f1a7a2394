const ANDROID_RELATIONS = [
  'delegate_permission/common.handle_all_urls',
  'delegate_permission/common.get_login_creds',
];

/** Lets the iOS app open invite links and use the domain's passkeys. */
export const createAppleAssociation = ({ appId }) => ({
  applinks: { details: [{ appIDs: [appId], components: [{ '/': '/join/*' }] }] },
  webcredentials: { apps: [appId] },
});

/** Lets the Android app open invite links and use the domain's passkeys. */
export const createAndroidAssociation = ({ packageName, certificateFingerprints }) => [
  {
    relation: ANDROID_RELATIONS,
    target: {
      namespace: 'android_app',
      package_name: packageName,
      sha256_cert_fingerprints: certificateFingerprints,
    },
  },
];
