rules_version = '2';

// A path that is not matched here is for the Cloud Functions alone.
// The limits repeat those of lib/contracts/feed.ts and history.ts.
service cloud.firestore {
  match /databases/{database}/documents {
    function getEntry(entryId) {
      return get(/databases/$(database)/documents/entries/$(entryId)).data;
    }

    function isRider(entry) {
      return request.auth != null && request.auth.uid == entry.uid;
    }

    // Refuses a superseded phone, an erased ride and an expired one.
    function canWriteRide(entry, rideId) {
      return isRider(entry)
        && entry.ride != null
        && entry.ride.id == rideId
        && request.time.toMillis() < entry.ride.expiresAt;
    }

    function isInRange(value, min, max) {
      return value is number && value >= min && value <= max;
    }

    function isNullOrInRange(value, min, max) {
      return value == null || isInRange(value, min, max);
    }

    // Any time that a Date can hold: the rider's clock may be wrong.
    function isRiderTime(value) {
      return isInRange(value, -8640000000000000, 8640000000000000);
    }

    function isPosition(position) {
      return position.keys().hasOnly(['index', 't', 'lat', 'lon', 'speedMps',
          'courseDistanceM', 'isOffCourse', 'isPaused', 'pace'])
        && position.index is int && isInRange(position.index, 0, 60479)
        && isRiderTime(position.t)
        && (position.lat == null && position.lon == null
          || !position.isPaused
            && isInRange(position.lat, -90, 90)
            && isInRange(position.lon, -180, 180))
        && isNullOrInRange(position.speedMps, 0, 1000)
        && isInRange(position.courseDistanceM, 0, 10000000)
        && position.isOffCourse is bool
        && position.isPaused is bool
        && position.pace.keys().hasOnly(['recentSpeedMps', 'terrainEffort'])
        && isNullOrInRange(position.pace.recentSpeedMps, 0, 1000)
        && isNullOrInRange(position.pace.terrainEffort, 0, 1000);
    }

    match /events/{code} {
      allow get: if true;
    }

    match /entries/{entryId} {
      // A phone must be able to tell a released entry from a refusal.
      allow get: if request.auth != null && (resource == null || isRider(resource.data));
      allow list: if isRider(resource.data);

      match /livePositions/{chunkId} {
        function canWriteChunk(entry, chunk) {
          return canWriteRide(entry, chunk.rideId)
            && chunk.keys().hasOnly(['rideId', 'chunkIndex', 'positions', 'expiresAt'])
            && chunk.chunkIndex is int && isInRange(chunk.chunkIndex, 0, 1007)
            && chunkId == chunk.rideId + '_' + string(chunk.chunkIndex)
            && chunk.expiresAt == timestamp.value(entry.ride.expiresAt)
            && chunk.positions is list
            && isInRange(chunk.positions.size(), 1, 60)
            // Only a list of strings survives this round trip.
            && chunk.positions.join('\n').split('\n') == chunk.positions
            && chunk.positions.join('').size() <= 24000;
        }

        allow read: if isRider(getEntry(entryId));
        allow create, update: if canWriteChunk(getEntry(entryId), request.resource.data);
      }
    }

    match /feeds/{feedId} {
      function isFeedUpdate(before, after) {
        return after.diff(before).affectedKeys()
            .hasOnly(['rideId', 'position', 'positionCount', 'sentAt', 'updatedAt'])
          && after.updatedAt == request.time
          && isRiderTime(after.sentAt)
          && after.positionCount is int
          && isInRange(after.positionCount, before.positionCount, 60480)
          && (after.position == before.position
            || before.liveState == 'live'
              && isPosition(after.position)
              && (before.position == null || after.position.index >= before.position.index));
      }

      allow get: if true;
      allow update: if resource.data.isOpen
        && canWriteRide(getEntry(resource.data.entryId), request.resource.data.rideId)
        && isFeedUpdate(resource.data, request.resource.data);
    }
  }
}
