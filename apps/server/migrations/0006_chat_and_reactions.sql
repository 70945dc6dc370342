CREATE TABLE chat_messages (
  id uuid PRIMARY KEY,
  meeting_id uuid NOT NULL REFERENCES meetings ON DELETE CASCADE,
  -- NULL is the main room. There is no foreign key, because a message outlives its breakout room.
  room_id uuid,
  -- Identifies any room without NULL, for which an index scan would not return rows in order.
  room_key uuid NOT NULL GENERATED ALWAYS AS (coalesce(room_id, meeting_id)) STORED,
  sender_id uuid NOT NULL REFERENCES participants ON DELETE CASCADE,
  recipient_id uuid REFERENCES participants ON DELETE CASCADE CHECK (recipient_id <> sender_id),
  text text NOT NULL,
  sent_at timestamptz(3) NOT NULL
);
CREATE INDEX ON chat_messages (meeting_id);
CREATE INDEX ON chat_messages (sender_id);
CREATE INDEX chat_messages_public ON chat_messages (room_key, sent_at, id) WHERE recipient_id IS NULL;
CREATE INDEX chat_messages_received ON chat_messages (recipient_id, room_key, sent_at, id)
  WHERE recipient_id IS NOT NULL;
CREATE INDEX chat_messages_sent ON chat_messages (sender_id, room_key, sent_at, id)
  WHERE recipient_id IS NOT NULL;

CREATE TABLE reactions (
  participant_id uuid PRIMARY KEY REFERENCES participants ON DELETE CASCADE,
  emoji text NOT NULL,
  expires_at timestamptz(3) NOT NULL
);
