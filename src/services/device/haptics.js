import * as Haptics from 'expo-haptics';

const FEEDBACK_BY_KIND = {
  selection: () => Haptics.selectionAsync(),
  impact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

export const haptics = {
  /** `kind` is selection, impact, success or error. Never rejects: a device may have no motor. */
  playFeedback: (kind) => Promise.allSettled([FEEDBACK_BY_KIND[kind]()]),
};
