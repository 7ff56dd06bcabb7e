rules_version = '2';

// A path that is not matched here is for the Cloud Functions alone.
// The limits repeat those of lib/contracts/feed.ts, history.ts and backup.ts.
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
          'courseDistanceM', 'courseLengthM', 'isOffCourse', 'isPaused', 'pace'])
        && position.index is int && isInRange(position.index, 0, 60479)
        && isRiderTime(position.t)
        && (position.lat == null && position.lon == null
          || !position.isPaused
            && isInRange(position.lat, -90, 90)
            && isInRange(position.lon, -180, 180))
        && isNullOrInRange(position.speedMps, 0, 1000)
        && isInRange(position.courseDistanceM, 0, 10000000)
        && isInRange(position.get('courseLengthM', 1), 1, 10000000)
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

    // Only a function creates a profile, and each write below needs one. So the
    // token of a deleted user, which stays valid for an hour, can write nothing.
    match /profiles/{uid} {
      function isOwner() {
        return request.auth != null && request.auth.uid == uid
          && request.auth.token.firebase.sign_in_provider != 'anonymous';
      }

      // The same request advances the profile's revision.
      function isCommit() {
        return isOwner()
          && getAfter(/databases/$(database)/documents/profiles/$(uid)).data.syncedAt == request.time;
      }

      function changesOnly(fields) {
        return request.resource.data.diff(resource.data).affectedKeys().hasOnly(fields);
      }

      function isText(value, maxSize) {
        return value is string && isInRange(value.size(), 1, maxSize);
      }

      // 120 characters, each of which may be a surrogate pair.
      function isName(value) {
        return isText(value, 240);
      }

      function isSetup(setup) {
        return isNullOrInRange(setup.riderWeightKg, 15, 300)
          && isInRange(setup.bikeWeightKg, 2, 150)
          && setup.bikeType in ['road', 'gravel', 'mountain', 'timeTrial'];
      }

      function isSettings(settings) {
        return settings.keys().hasOnly(['riderWeightKg', 'bikeWeightKg', 'bikeType', 'units'])
          && isSetup(settings)
          && settings.units in [null, 'metric', 'imperial'];
      }

      // Commits form one sequence with increasing times, so a cursor on the time skips none.
      function isNextCommit(before, after) {
        return changesOnly(['revision', 'recentCommitIds', 'syncedAt', 'settings'])
          && after.revision is int && after.revision == before.revision + 1
          && after.syncedAt == request.time && after.syncedAt > before.syncedAt
          && after.recentCommitIds.join(' ').split(' ') == after.recentCommitIds
          && isText(after.recentCommitIds.join(' '), 2000)
          && (after.settings == before.settings || isSettings(after.settings));
      }

      allow get: if isOwner();
      allow update: if isOwner() && isNextCommit(resource.data, request.resource.data);

      match /rides/{rideId} {
        function getRideAfter() {
          return getAfter(/databases/$(database)/documents/profiles/$(uid)/rides/$(rideId)).data;
        }

        function getLastBatchIndex(ride) {
          return int(math.floor((ride.fixCount - 1) / 8192.0));
        }

        function hasBatchAfter(index) {
          return existsAfter(/databases/$(database)/documents/profiles/$(uid)/rides/$(rideId)/fixBatches/$(string(index)));
        }

        // A request may read only 20 documents, and a 100-hour ride has 44 batches.
        function hasEndBatchesAfter(ride, expected) {
          return ride.fixCount == 0
            || hasBatchAfter(0) == expected && hasBatchAfter(getLastBatchIndex(ride)) == expected;
        }

        function hasValidEdits(ride) {
          return ride.syncedAt == request.time
            && isName(ride.name)
            && isSetup(ride)
            && ride.isExcluded is bool
            && (ride.ghostRideId == null || isText(ride.ghostRideId, 64))
            && ride.trimStartIdx is int && ride.trimStartIdx >= 0
            && ride.trimEndIdx is int && ride.trimEndIdx < ride.fixCount
            && (ride.trimEndIdx - ride.trimStartIdx >= 10
              || ride.trimEndIdx - ride.trimStartIdx == ride.fixCount - 1);
        }

        function isNewRide(ride) {
          return ride.keys().hasOnly(['name', 'riderWeightKg', 'bikeWeightKg', 'bikeType',
              'isExcluded', 'ghostRideId', 'trimStartIdx', 'trimEndIdx', 'syncedAt',
              'startedAt', 'endedAt', 'utcOffsetMinutes', 'fixCount', 'eventEntryId'])
            && isRiderTime(ride.startedAt) && isRiderTime(ride.endedAt)
            && isInRange(ride.utcOffsetMinutes, -1440, 1440)
            && ride.fixCount is int && isInRange(ride.fixCount, 0, 10000000)
            && (ride.eventEntryId == null || isText(ride.eventEntryId, 64))
            && hasValidEdits(ride)
            && hasEndBatchesAfter(ride, true);
        }

        function isEdit(ride) {
          return changesOnly(['name', 'riderWeightKg', 'bikeWeightKg', 'bikeType',
              'isExcluded', 'ghostRideId', 'trimStartIdx', 'trimEndIdx', 'syncedAt'])
            && hasValidEdits(ride);
        }

        function isDeletion(ride) {
          return ride == {'deletedAt': request.time};
        }

        allow read: if isOwner();
        allow create: if isCommit()
          && (isDeletion(request.resource.data) || isNewRide(request.resource.data));
        allow update: if isCommit()
          && !('deletedAt' in resource.data)
          && (isDeletion(request.resource.data)
            ? hasEndBatchesAfter(resource.data, false)
            : isEdit(request.resource.data));

        match /fixBatches/{batchId} {
          function isBatchOf(ride, batch) {
            return ride.syncedAt == request.time
              && batchId == string(int(batchId))
              && isInRange(int(batchId), 0, getLastBatchIndex(ride))
              && batch.keys().hasOnly(['data'])
              && batch.data is bytes;
          }

          allow read: if isOwner();
          allow create: if isCommit() && isBatchOf(getRideAfter(), request.resource.data);
          allow delete: if isCommit() && isDeletion(getRideAfter());
        }
      }

      match /climbs/{climbId} {
        function isLatLon(point) {
          return point.keys().hasOnly(['lat', 'lon'])
            && isInRange(point.lat, -90, 90) && isInRange(point.lon, -180, 180);
        }

        function isClimb(climb) {
          return climb.keys().hasOnly(['name', 'geometry', 'view', 'syncedAt'])
            && climb.syncedAt == request.time
            && isName(climb.name)
            && isText(climb.view, 500000)
            && climb.geometry.keys().hasOnly(['start', 'end', 'lengthM', 'gainM'])
            && isLatLon(climb.geometry.start) && isLatLon(climb.geometry.end)
            && isInRange(climb.geometry.lengthM, 1, 10000000)
            && climb.geometry.gainM is number;
        }

        allow read: if isOwner();
        allow create: if isCommit() && isClimb(request.resource.data);
        allow update: if isCommit() && isClimb(request.resource.data)
          && changesOnly(['name', 'syncedAt']);
      }
    }
  }
}
