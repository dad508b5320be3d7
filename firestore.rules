rules_version = '2';

// Only a document's owner writes it. Every document that a team shares is owned by the server, which
// bypasses these rules. A path without a rule here is closed to all clients.
service cloud.firestore {
  match /databases/{database}/documents {
    // An ID token outlives its revocation by up to an hour, so its auth_time is checked as well.
    function isSignedIn() {
      return request.auth != null
        && isTokenCurrent(/databases/$(database)/documents/tokenRevocations/$(request.auth.uid));
    }

    function isTokenCurrent(revocationPath) {
      return !exists(revocationPath)
        || request.auth.token.auth_time >= get(revocationPath).data.validAfterSec;
    }

    function isUser(userId) {
      return isSignedIn() && request.auth.uid == userId;
    }

    function isText(value, maxLength) {
      return value is string && value.trim().size() > 0 && value.size() <= maxLength;
    }

    function isList(value, maxLength) {
      return value is list && value.size() <= maxLength;
    }

    match /users/{userId} {
      function isValidProfile(profile) {
        return profile.keys().hasOnly(['id', 'email', 'displayName', 'createdAt'])
          && profile.id == userId
          && profile.email == request.auth.token.email
          && isText(profile.displayName, 60)
          && profile.createdAt is int;
      }

      function isValidPreferences(preferences) {
        return preferences.keys().hasOnly(['mutedKinds', 'blockedUserIds', 'lastReadAt'])
          && isList(preferences.get('mutedKinds', []), 20)
          && isList(preferences.get('blockedUserIds', []), 500)
          && preferences.get('lastReadAt', 0) is number;
      }

      allow get: if isUser(userId);
      allow create, update: if isUser(userId) && isValidProfile(request.resource.data);

      match /teamPreferences/{teamId} {
        allow read: if isUser(userId);
        allow create, update: if isUser(userId)
          && exists(/databases/$(database)/documents/teams/$(teamId)/memberships/$(userId))
          && isValidPreferences(request.resource.data);
      }

      match /notifications/{notificationId} {
        allow read: if isUser(userId);
      }
    }

    // The Team picker lists a user's own memberships across teams.
    match /{parentPath=**}/memberships/{membershipId} {
      allow list: if isUser(resource.data.userId);
    }

    match /teams/{teamId} {
      function getMembershipPath() {
        return /databases/$(database)/documents/teams/$(teamId)/memberships/$(request.auth.uid);
      }

      function isMember() {
        return isSignedIn() && exists(getMembershipPath());
      }

      function hasStaffRole() {
        return get(getMembershipPath()).data.role in ['coach', 'manager'];
      }

      allow get: if isMember();

      match /{collectionName}/{documentId} {
        allow read: if collectionName in [
          'announcements', 'availability', 'broadcasts', 'events', 'gameStates', 'memberships',
          'messages', 'playerPhotos', 'playerStatistics', 'players', 'scoreEvents'
        ] && isMember();

        allow read: if collectionName in ['messageReports', 'playerLinkRequests']
          && isMember()
          && (hasStaffRole() || resource.data.submittedBy == request.auth.uid);
      }

      match /messages/{clientId} {
        function isValidMessage(message) {
          return message.keys().hasOnly(['id', 'teamId', 'authorId', 'body', 'clientId', 'sentAt', 'deleted'])
            && clientId.matches('[A-Za-z0-9-]{1,128}')
            && message.id == clientId
            && message.clientId == clientId
            && message.teamId == teamId
            && message.authorId == request.auth.uid
            && isText(message.body, 2000)
            && message.sentAt == request.time
            && message.deleted == false;
        }

        function isErasure(storedMessage, message) {
          return message.diff(storedMessage).affectedKeys().hasOnly(['body', 'deleted'])
            && message.body == ''
            && message.deleted == true;
        }

        function canChat() {
          return isMember() && get(/databases/$(database)/documents/teams/$(teamId)).data.features.chat;
        }

        allow create: if canChat() && isValidMessage(request.resource.data);
        allow update: if canChat()
          && resource.data.authorId == request.auth.uid
          && isErasure(resource.data, request.resource.data);
      }

      match /destinations/{destinationId} {
        function isSharedWithBroadcaster(destination) {
          return destination.teamShared == true
            && destination.approvedBy != null
            && get(getMembershipPath()).data.isBroadcaster;
        }

        allow read: if isMember()
          && (hasStaffRole()
            || resource.data.ownerUserId == request.auth.uid
            || isSharedWithBroadcaster(resource.data));
      }

      match /mediaItems/{mediaItemId} {
        allow read: if isMember() && (hasStaffRole() || resource.data.published == true);
      }
    }
  }
}
