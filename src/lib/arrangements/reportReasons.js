const OFFENSIVE = {
  reason: 'offensive',
  label: 'Offensive or abusive',
  icon: 'alert-circle-outline',
};
const SPAM = { reason: 'spam', label: 'Spam or advertising', icon: 'megaphone-outline' };
const OTHER = { reason: 'other', label: 'Something else', icon: 'ellipsis-horizontal' };

/** The reasons that reportContent accepts, by `targetType`. */
export const REPORT_REASONS = {
  arrangement: [
    { reason: 'copyright', label: 'Shared without permission', icon: 'document-lock-outline' },
    OFFENSIVE,
    SPAM,
    OTHER,
  ],
  profile: [
    { reason: 'impersonation', label: 'Pretending to be someone else', icon: 'person-outline' },
    OFFENSIVE,
    SPAM,
    OTHER,
  ],
};
