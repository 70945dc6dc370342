CREATE TABLE recordings (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  meeting_id uuid NOT NULL REFERENCES meetings ON DELETE CASCADE,
  status text NOT NULL DEFAULT 'starting'
    CHECK (status IN ('starting', 'recording', 'processing', 'ready', 'failed')),
  failure_reason text CHECK (failure_reason IN ('storage_full', 'storage_unavailable', 'processing_failed')),
  started_at timestamptz(3) NOT NULL,
  stopped_at timestamptz(3),
  -- The job that processes the recording holds a lease, and renews it while it runs.
  lease_id uuid,
  lease_expires_at timestamptz(3),
  expired_lease_count integer NOT NULL DEFAULT 0,
  progress real NOT NULL DEFAULT 0,
  duration_ms integer,
  byte_count bigint,
  opened_at timestamptz(3),
  CHECK ((stopped_at IS NULL) = (status IN ('starting', 'recording'))),
  CHECK ((failure_reason IS NOT NULL) = (status = 'failed')),
  CHECK ((lease_id IS NULL) = (lease_expires_at IS NULL))
);
CREATE INDEX ON recordings (meeting_id, started_at);
CREATE UNIQUE INDEX recordings_one_active ON recordings (meeting_id) WHERE stopped_at IS NULL;

-- What the tracks do not hold: who was in the main room, and what was shared there.
CREATE TABLE recording_events (
  recording_id uuid NOT NULL REFERENCES recordings ON DELETE CASCADE,
  sequence bigint GENERATED ALWAYS AS IDENTITY,
  offset_ms bigint NOT NULL,
  payload json NOT NULL,
  PRIMARY KEY (recording_id, sequence)
);
