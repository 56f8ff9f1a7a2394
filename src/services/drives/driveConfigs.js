export const DROPBOX_CONFIG = {
  authorizationUrl: 'https://www.dropbox.com/oauth2/authorize',
  tokenUrl: 'https://api.dropboxapi.com/oauth2/token',
  apiUrl: 'https://api.dropboxapi.com/2',
  contentUrl: 'https://content.dropboxapi.com/2',
  redirectUri: 'com.strumcue.app://oauth',
  scopes: ['files.metadata.read', 'files.content.read', 'files.content.write'],
  // Without this parameter Dropbox issues no refresh token.
  extraParams: { token_access_type: 'offline' },
};

export const GOOGLE_DRIVE_CONFIG = {
  authorizationUrl: 'https://accounts.google.com/o/oauth2/v2/auth',
  tokenUrl: 'https://oauth2.googleapis.com/token',
  revocationUrl: 'https://oauth2.googleapis.com/revoke',
  apiUrl: 'https://www.googleapis.com/drive/v3',
  uploadUrl: 'https://www.googleapis.com/upload/drive/v3',
  // Google requires the application id followed by a single slash.
  redirectUri: 'com.strumcue.app:/oauthredirect',
  scopes: ['https://www.googleapis.com/auth/drive.file'],
  // Google issues a refresh token only after a consent prompt.
  extraParams: { access_type: 'offline', prompt: 'consent' },
};
