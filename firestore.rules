rules_version = '2';

// Clients only read, and only with a custom token from the server. The server's own key passes all rules.
service cloud.firestore {
  match /databases/{database}/documents {
    // A Firebase session lasts until it is revoked, so the server's token says when it ends.
    function isSignedIn() {
      return request.auth != null && request.time.toMillis() < request.auth.token.get('endsAt', 0);
    }

    function worksAt(practiceId) {
      return request.auth.token.get('practiceId', '') == practiceId
        && exists(/databases/$(database)/documents/practices/$(request.auth.token.practiceId)/staff/$(request.auth.uid));
    }

    function isDevice() {
      return !('practiceId' in request.auth.token);
    }

    function mayRead(practiceId, owner) {
      return isDevice() ? request.auth.uid == owner : worksAt(practiceId);
    }

    // Queue lengths are public in the API too.
    match /practices/{practiceId}/queues/{queueId} {
      allow read: if isSignedIn() && (isDevice() || worksAt(practiceId));
    }

    // A phone may start to listen a moment before its new ticket is mirrored.
    match /tickets/{ticketId} {
      allow get: if isSignedIn() && resource == null;
      allow read: if isSignedIn() && mayRead(resource.data.practiceId, resource.data.owner);
    }

    // A thread's id is the practice's id, an underscore and the device's uid.
    match /threads/{threadId}/messages/{messageId} {
      allow read: if isSignedIn() && mayRead(threadId.split('_')[0], threadId.split('_')[1]);
    }
  }
}
