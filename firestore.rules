rules_version = '2';

// No rule allows a write: the owner writes through callable functions, which
// validate each record and assign its sequence number. A collection without a
// rule (phoneCodes, rateLimits, deletedUsers) is readable only by the server.
service cloud.firestore {
  match /databases/{database}/documents {
    // An ID token outlives its account by up to an hour, so the marker is checked too.
    function isActiveOwner(userId) {
      return request.auth != null
        && request.auth.uid == userId
        && !exists(/databases/$(database)/documents/deletedUsers/$(userId));
    }

    match /users/{userId}/{document=**} {
      allow read: if isActiveOwner(userId);
    }
  }
}
