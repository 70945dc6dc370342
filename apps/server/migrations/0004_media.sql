CREATE TABLE media_sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  participant_id uuid NOT NULL UNIQUE REFERENCES participants ON DELETE CASCADE,
  meeting_id uuid NOT NULL REFERENCES meetings ON DELETE CASCADE,
  room_id uuid,
  instance_id text NOT NULL,
  -- What the media server needs to resume or close the session from another process.
  handles json,
  created_at timestamptz NOT NULL DEFAULT clock_timestamp()
);
CREATE INDEX ON media_sessions (meeting_id);
