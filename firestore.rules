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

    function isSignedIn() {
      return request.auth != null && isOwner(request.auth.uid);
    }

    function getData(collectionName, documentId) {
      return get(/databases/$(database)/documents/$(collectionName)/$(documentId)).data;
    }

    function hasDocument(collectionName, documentId) {
      return exists(/databases/$(database)/documents/$(collectionName)/$(documentId));
    }

    function grantsPremium(entitlement) {
      return entitlement.tier in ['premium', 'lifetime']
        && (entitlement.expiresAt == null || entitlement.expiresAt > request.time.toMillis());
    }

    function isPremium() {
      return isSignedIn() && grantsPremium(getData('entitlements', request.auth.uid));
    }

    function isPremiumOwner(userId) {
      return isPremium() && request.auth.uid == userId;
    }

    // For an id that starts with its owner's uid. A generated uid has no underscore.
    function isIdOwner(documentId) {
      return isOwner(documentId.split('_')[0]);
    }

    function hasExactFields(fields) {
      return request.resource.data.keys().hasOnly(fields)
        && request.resource.data.keys().hasAll(fields);
    }

    function changesOnly(fields) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(fields);
    }

    // The forms count code points, as a pattern does; size() counts UTF-16 units. RE2 limits maxLength to 1000.
    function isText(value, minLength, maxLength) {
      return value is string
        && value.matches('(?s).{' + string(minLength) + ',' + string(maxLength) + '}');
    }

    // One line that is not blank and has no control or direction override character.
    function isName(value, maxLength) {
      return isText(value, 1, maxLength)
        && value.trim() == value
        && value.matches('[^\\p{Cc}\\x{2028}-\\x{202E}\\x{2066}-\\x{2069}]+');
    }

    function isUuid(value) {
      return value.matches('[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}');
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

      // A transaction reads a document before it exists.
      allow get: if resource == null ? isIdOwner(progressId) : isOwner(resource.data.userId);
      allow list: if isOwner(resource.data.userId);
      allow create: if isOwner(request.resource.data.userId)
        && isValidProgress(request.resource.data);
      allow update: if isOwner(resource.data.userId)
        && request.resource.data.userId == resource.data.userId
        && isValidProgress(request.resource.data)
        && keepsBestResult(resource.data, request.resource.data);
    }

    // The functions create and remove students. Removal clears userId.
    match /students/{studentId} {
      allow get: if resource == null && isSignedIn();
      allow read: if isOwner(resource.data.teacherId) || isOwner(resource.data.userId);
      allow update: if isPremiumOwner(resource.data.teacherId)
        && changesOnly(['displayName'])
        && isName(request.resource.data.displayName, 60);
    }

    function isBuiltInLesson(lessonId) {
      return lessonId.matches('5c0e7a10-0000-4000-8000-0{10}(0[1-9]|[1-3][0-9]|4[0-8])');
    }

    match /assignments/{assignmentId} {
      function isCalendarDate(year, month, day) {
        let februaryLength = year % 4 == 0 ? 29 : 28;
        return day <= [31, februaryLength, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31][month - 1];
      }

      function isDueDate(value) {
        return value == null
          || (value.matches('20[0-9]{2}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])')
            && isCalendarDate(int(value[0:4]), int(value[5:7]), int(value[8:10])));
      }

      function isOwnStudent(student) {
        return student.teacherId == request.auth.uid && student.status in ['invited', 'joined'];
      }

      function isAssignableLesson(lessonId) {
        return isBuiltInLesson(lessonId)
          || getData('lessons', lessonId).authorId == request.auth.uid;
      }

      function isValidAssignment(assignment) {
        return hasExactFields(['teacherId', 'studentId', 'lessonId', 'dueDate', 'createdAt'])
          && assignmentId == assignment.studentId + '_' + assignment.lessonId
          && isDueDate(assignment.dueDate)
          && assignment.createdAt == request.time
          && isOwnStudent(getData('students', assignment.studentId))
          && isAssignableLesson(assignment.lessonId);
      }

      allow get: if resource == null && isSignedIn();
      allow read: if isOwner(resource.data.teacherId) || isOwner(resource.data.studentUserId);
      allow create: if isPremiumOwner(request.resource.data.teacherId)
        && isValidAssignment(request.resource.data);
      allow update: if isPremiumOwner(resource.data.teacherId)
        && changesOnly(['dueDate'])
        && isDueDate(request.resource.data.dueDate);
      allow delete: if isOwner(resource.data.teacherId);
    }

    match /lessons/{lessonId} {
      // Rules cannot parse JSON, so the app validates the content when it reads a lesson.
      function isJsonArray(value, maxLength) {
        return value is string && value.size() <= maxLength && value.matches('(?s)\\[\\{.*\\}\\]');
      }

      function isValidLesson(lesson) {
        return isText(lesson.title, 1, 80)
          && isText(lesson.summary, 0, 200)
          && isText(lesson.task, 0, 600)
          && isJsonArray(lesson.pages, 100000)
          && isJsonArray(lesson.exercises, 100000)
          && isIntegerInRange(lesson.passScore, 0, 100)
          && lesson.updatedAt is number;
      }

      function listContentFields() {
        return ['title', 'summary', 'task', 'pages', 'exercises', 'passScore', 'updatedAt'];
      }

      allow get: if resource == null && isIdOwner(lessonId);
      allow read: if isOwner(resource.data.authorId)
        || (isSignedIn() && request.auth.uid in resource.data.readerIds);
      allow create: if isPremiumOwner(request.resource.data.authorId)
        && isIdOwner(lessonId)
        && isText(lessonId, request.auth.uid.size() + 2, 100)
        && hasExactFields(listContentFields().concat(['authorId']))
        && isValidLesson(request.resource.data);
      allow update: if isPremiumOwner(resource.data.authorId)
        && changesOnly(listContentFields())
        && isValidLesson(request.resource.data);
      allow delete: if isOwner(resource.data.authorId);
    }

    // claimHandle creates a profile.
    match /profiles/{userId} {
      allow get: if isOwner(userId);
      allow read: if isPremium();
      allow update: if isPremiumOwner(userId)
        && changesOnly(['displayName', 'bio'])
        && isName(request.resource.data.displayName, 40)
        && isText(request.resource.data.bio, 0, 160);
    }

    match /follows/{followId} {
      function isValidFollow(follow) {
        return hasExactFields(['followerId', 'followeeId', 'createdAt'])
          && followId == follow.followerId + '_' + follow.followeeId
          && follow.followeeId != follow.followerId
          && follow.createdAt == request.time
          && hasDocument('profiles', follow.followerId)
          && hasDocument('profiles', follow.followeeId)
          && !hasDocument('blocks', follow.followeeId + '_' + follow.followerId)
          && !hasDocument('blocks', followId);
      }

      allow get, delete: if isIdOwner(followId);
      allow read: if isOwner(resource.data.followerId) || isPremium();
      allow create: if isPremiumOwner(request.resource.data.followerId)
        && isValidFollow(request.resource.data);
    }

    match /blocks/{blockId} {
      function isValidBlock(block) {
        return hasExactFields(['userId', 'blockedId', 'createdAt'])
          && isText(block.blockedId, 1, 128)
          && blockId == block.userId + '_' + block.blockedId
          && block.blockedId != block.userId
          && block.createdAt == request.time;
      }

      allow get, delete: if isIdOwner(blockId);
      allow list: if isOwner(resource.data.userId);
      allow create: if isPremiumOwner(request.resource.data.userId)
        && isValidBlock(request.resource.data);
    }

    match /arrangements/{arrangementId} {
      function listContentFields() {
        return [
          'title', 'artist', 'chordPro', 'key', 'capo', 'bpm', 'timeSig', 'hasLyrics', 'searchTerms'
        ];
      }

      function isValidArrangement(arrangement) {
        return isName(arrangement.title, 200)
          && (arrangement.artist == null || isName(arrangement.artist, 200))
          && arrangement.chordPro is string
          && isIntegerInRange(arrangement.chordPro.toUtf8().size(), 1, 204800)
          && arrangement.key.matches('[A-G][#b]?m?')
          && isIntegerInRange(arrangement.capo, 0, 11)
          && (arrangement.bpm == null || (arrangement.bpm >= 20 && arrangement.bpm <= 400))
          && arrangement.timeSig.matches('[1-9][0-9]?/[1-9][0-9]?')
          && arrangement.hasLyrics is bool
          && arrangement.searchTerms is list
          && arrangement.searchTerms.size() <= 200
          && arrangement.searchTerms.join('').size() <= 4000;
      }

      // Copy records, awards and reports refer to an id after an unshare, so it stays with its owner.
      function isIdAvailable() {
        return !hasDocument('arrangementIds', arrangementId)
          || getData('arrangementIds', arrangementId).ownerId == request.auth.uid;
      }

      allow get: if resource == null && isSignedIn();
      allow read: if isOwner(resource.data.ownerId) || isPremium();
      allow create: if isPremiumOwner(request.resource.data.ownerId)
        && isUuid(arrangementId)
        && isIdAvailable()
        && hasDocument('profiles', request.auth.uid)
        && hasExactFields(listContentFields().concat(['ownerId', 'createdAt']))
        && request.resource.data.createdAt == request.time
        && isValidArrangement(request.resource.data);
      allow update: if isPremiumOwner(resource.data.ownerId)
        && changesOnly(listContentFields())
        && isValidArrangement(request.resource.data);
      allow delete: if isOwner(resource.data.ownerId);
    }

    // The functions write one item for each follower and arrangement.
    match /feedItems/{feedItemId} {
      allow list: if isPremiumOwner(resource.data.followerId);
    }
  }
}
