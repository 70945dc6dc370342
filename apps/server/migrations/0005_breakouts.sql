-- A set of rooms that open and close together, and so share one status.
CREATE TABLE breakouts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  meeting_id uuid NOT NULL REFERENCES meetings ON DELETE CASCADE,
  status text NOT NULL DEFAULT 'draft' CHECK (status IN ('draft', 'open', 'closing', 'closed')),
  mode text NOT NULL CHECK (mode IN ('automatic', 'manual')),
  closes_at timestamptz(3),
  CHECK ((closes_at IS NULL) = (status IN ('draft', 'open')))
);
CREATE INDEX ON breakouts (meeting_id);
CREATE UNIQUE INDEX one_current_breakout ON breakouts (meeting_id) WHERE status <> 'closed';

CREATE TABLE breakout_rooms (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  breakout_id uuid NOT NULL REFERENCES breakouts ON DELETE CASCADE,
  number int NOT NULL CHECK (number BETWEEN 1 AND 20),
  UNIQUE (breakout_id, number)
);

-- Only the latest broadcast is kept.
CREATE TABLE breakout_broadcasts (
  breakout_id uuid PRIMARY KEY REFERENCES breakouts ON DELETE CASCADE,
  sender_name text NOT NULL,
  text text NOT NULL,
  sent_at timestamptz(3) NOT NULL
);

ALTER TABLE participants
  ADD FOREIGN KEY (breakout_room_id) REFERENCES breakout_rooms ON DELETE SET NULL,
  ADD FOREIGN KEY (room_id) REFERENCES breakout_rooms ON DELETE SET NULL;
CREATE INDEX ON participants (breakout_room_id) WHERE breakout_room_id IS NOT NULL;
CREATE INDEX ON participants (room_id) WHERE room_id IS NOT NULL;
