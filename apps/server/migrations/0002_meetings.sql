CREATE TABLE meetings (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  number text NOT NULL UNIQUE CHECK (number ~ '^[0-9]{11}$'),
  host_id uuid NOT NULL REFERENCES users,
  title text NOT NULL,
  start_at timestamptz(3) NOT NULL,
  passcode_hash text,
  invitation_token text NOT NULL,
  waiting_room boolean NOT NULL,
  auto_record boolean NOT NULL,
  allow_pinning boolean NOT NULL DEFAULT false,
  allow_own_layout boolean NOT NULL DEFAULT false,
  locked boolean NOT NULL DEFAULT false,
  status text NOT NULL DEFAULT 'scheduled' CHECK (status IN ('scheduled', 'live', 'ended')),
  started_at timestamptz(3),
  last_departure_at timestamptz(3),
  ended_at timestamptz(3),
  created_at timestamptz(3) NOT NULL DEFAULT now()
);
CREATE INDEX meetings_by_host ON meetings (host_id, (status = 'ended'), start_at, id);

CREATE TABLE participants (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  meeting_id uuid NOT NULL REFERENCES meetings ON DELETE CASCADE,
  user_id uuid REFERENCES users,
  -- The account session that obtained the participant token. Revoking it ends the participation.
  session_id uuid,
  installation_id uuid,
  token_hash text NOT NULL UNIQUE,
  display_name text NOT NULL,
  role text NOT NULL CHECK (role IN ('host', 'cohost', 'guest')),
  state text NOT NULL DEFAULT 'prejoin'
    CHECK (state IN ('prejoin', 'waiting', 'admitted', 'denied', 'left', 'removed')),
  departure_reason text
    CHECK (departure_reason IN ('left', 'denied', 'removed', 'ended', 'replaced', 'expired', 'timeout')),
  can_pin boolean NOT NULL DEFAULT false,
  breakout_room_id uuid,
  room_id uuid,
  audio_muted boolean NOT NULL DEFAULT true,
  video_on boolean NOT NULL DEFAULT false,
  hand_raised_at timestamptz(3),
  connection_id uuid UNIQUE,
  heartbeat_at timestamptz(3),
  disconnected_at timestamptz(3) DEFAULT now(),
  joined_at timestamptz(3) NOT NULL DEFAULT now(),
  first_admitted_at timestamptz(3),
  CHECK ((connection_id IS NULL) = (disconnected_at IS NOT NULL)),
  CHECK ((departure_reason IS NULL) = (state IN ('prejoin', 'waiting', 'admitted')))
);
CREATE INDEX ON participants (meeting_id, state);
CREATE INDEX ON participants (user_id) WHERE user_id IS NOT NULL;

-- The outbox. Rows are inserted under the meeting's lock, so within a meeting `sequence` follows commit
-- order. There is no foreign key, because the events that announce a deletion outlive the meeting.
CREATE TABLE meeting_events (
  meeting_id uuid NOT NULL,
  sequence bigint GENERATED ALWAYS AS IDENTITY,
  name text NOT NULL,
  payload json NOT NULL,
  recipient_ids uuid[] NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (meeting_id, sequence)
);
