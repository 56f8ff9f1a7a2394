rules_version = '2';

// Whatever no rule allows is denied, which covers every collection that only the functions use.
service cloud.firestore {
  match /databases/{database}/documents {
    // An ID token outlives its account by up to an hour, so the deletion marker is checked too.
    function isOwner(userId) {
      return request.auth != null
        && request.auth.uid == userId
        && !exists(/databases/$(database)/documents/deletedAccounts/$(request.auth.uid));
    }

    function isIntegerInRange(value, minimum, maximum) {
      return value is int && value >= minimum && value <= maximum;
    }

    match /entitlements/{userId} {
      allow get: if isOwner(userId);
    }

    match /lessonProgress/{progressId} {
      // The document id is checked on every write, so neither userId nor lessonId can change.
      function isValidProgress(progress) {
        return progress.keys().hasOnly([
            'userId', 'lessonId', 'bestScore', 'attempts', 'completedAt', 'pageIndex', 'updatedAt'
          ])
          && progress.lessonId is string
          && isIntegerInRange(progress.lessonId.size(), 1, 100)
          && progressId == progress.userId + '_' + progress.lessonId
          && isIntegerInRange(progress.bestScore, 0, 100)
          && progress.attempts is int && progress.attempts >= 0
          && progress.pageIndex is int && progress.pageIndex >= 0
          && (progress.completedAt == null || progress.completedAt is number)
          && progress.updatedAt is number;
      }

      function keepsBestResult(stored, incoming) {
        return incoming.bestScore >= stored.bestScore
          && (stored.completedAt == null || incoming.completedAt != null);
      }

      // A transaction reads a document before it exists. A generated uid has no underscore.
      allow get: if isOwner(resource == null ? progressId.split('_')[0] : resource.data.userId);
      allow list: if isOwner(resource.data.userId);
      allow create: if isOwner(request.resource.data.userId)
        && isValidProgress(request.resource.data);
      allow update: if isOwner(resource.data.userId)
        && request.resource.data.userId == resource.data.userId
        && isValidProgress(request.resource.data)
        && keepsBestResult(resource.data, request.resource.data);
    }
  }
}
