rules_version = '2';

// Whatever is not allowed here is denied. The server bypasses these rules.
service cloud.firestore {
  match /databases/{database}/documents {
    function user() {
      return get(/databases/$(database)/documents/users/$(request.auth.uid)).data;
    }

    function membership(id) {
      return get(/databases/$(database)/documents/users/$(request.auth.uid)/memberships/$(id)).data;
    }

    // A sign-in lasts 30 days, or until the password changes.
    function signedIn() {
      return request.auth != null
        && request.auth.token.auth_time >= user().validAfter
        && request.time < timestamp.value(request.auth.token.auth_time * 1000) + duration.value(30, 'd');
    }

    function isUser(userId) {
      return request.auth != null && request.auth.uid == userId && signedIn();
    }

    // The role claim and the membership document. A removed membership has no role.
    function holds(membershipId) {
      return signedIn() && membership(membershipId).role in request.auth.token.roles;
    }

    function holdsRole(role) {
      return request.auth != null && holds(role + ':' + user().companyByRole[role]);
    }

    function manages(companyId) {
      return holds('manager:' + companyId);
    }

    function worksAt(companyId) {
      return holds('employee:' + companyId);
    }

    match /config/app {
      allow get: if true;
    }

    match /packageOffers/{offerId} {
      allow read: if holdsRole('employee');
    }

    match /benefitOffers/{offerId} {
      allow read: if (resource.data.audience in ['manager', 'all'] && holdsRole('manager'))
        || (resource.data.audience in ['employee', 'all'] && holdsRole('employee'));
    }

    match /users/{userId} {
      allow get: if isUser(userId);
      allow update: if isUser(userId)
        && request.resource.data.diff(resource.data).affectedKeys().hasOnly(['biometricEnabled'])
        && request.resource.data.biometricEnabled is bool;

      match /memberships/{membershipId}/messages/{messageId} {
        allow read: if isUser(userId) && holds(membershipId);
      }

      match /redemptions/{offerId} {
        allow read: if isUser(userId);
      }
    }

    match /feedback/{feedbackId} {
      function isValid(feedback) {
        return feedback.keys().hasOnly(['userId', 'rating', 'comment', 'createdAt', 'format'])
          && feedback.rating is int && feedback.rating >= 1 && feedback.rating <= 5
          // A pattern counts code points, as the form does.
          && feedback.comment is string && feedback.comment.matches('(?s).{0,500}')
          && feedback.createdAt == request.time
          && feedback.format == 1;
      }

      allow create: if isUser(request.resource.data.userId) && isValid(request.resource.data);
    }

    // The app listens to an order from before it exists.
    match /orders/{orderId} {
      allow get: if orderId.matches('.+:.+') && isUser(orderId.split(':')[0])
        && (resource == null || holds(resource.data.membershipId));
    }

    match /imports/{companyId} {
      allow get: if manages(companyId) || worksAt(companyId);
    }

    match /companies/{companyId} {
      function ownLineId() {
        return membership('employee:' + companyId).lineId;
      }

      function ownLine() {
        return get(/databases/$(database)/documents/companies/$(companyId)/lines/$(ownLineId())).data;
      }

      // The line too, or a removed manager would keep what they asked for other lines.
      function isOwn(userId) {
        return worksAt(companyId) && userId == request.auth.uid && resource.data.lineId == ownLineId();
      }

      allow get: if manages(companyId);

      match /{collection}/{documentId} {
        allow read: if collection in [
          'summary', 'directory', 'lines', 'simSwaps', 'usage', 'usageOverviews',
          'bills', 'billComparisons', 'purchases', 'tickets', 'visits'
        ] && manages(companyId);
      }

      match /lines/{lineId}/history/{entryId} {
        allow read: if manages(companyId);
      }

      match /bills/{billId}/charges/{chunkId} {
        allow read: if manages(companyId);
      }

      match /lines/{lineId} {
        allow get: if worksAt(companyId) && lineId == ownLineId();
      }

      match /usage/{usageId} {
        allow get: if worksAt(companyId) && usageId == ownLineId() + ':' + ownLine().cycleStart;
      }

      match /purchases/{purchaseId} {
        allow read: if isOwn(resource.data.buyerId);
      }

      match /tickets/{ticketId} {
        allow read: if isOwn(resource.data.requesterId);
      }

      match /visits/{visitId} {
        allow read: if isOwn(resource.data.requesterId);
      }
    }
  }
}
