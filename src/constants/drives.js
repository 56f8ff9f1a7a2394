/** The sync providers. `location` is where the user finds the app's directory on that drive. */
export const DRIVES = {
  dropbox: {
    name: 'Dropbox',
    icon: 'logo-dropbox',
    color: 'accentText',
    location: 'Apps › Strumcue',
  },
  gdrive: {
    name: 'Google Drive',
    icon: 'logo-google',
    color: 'success',
    location: 'My Drive › Strumcue',
  },
};

export const DRIVE_PROVIDERS = Object.keys(DRIVES);
