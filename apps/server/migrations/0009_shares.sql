-- A row exists only while its share is active.
CREATE TABLE shares (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  meeting_id uuid NOT NULL REFERENCES meetings ON DELETE CASCADE,
  room_id uuid REFERENCES breakout_rooms ON DELETE CASCADE,
  presenter_id uuid NOT NULL REFERENCES participants ON DELETE CASCADE,
  active_item_id uuid NOT NULL,
  take_over_requester_id uuid,
  take_over_expires_at timestamptz(3),
  CHECK ((take_over_requester_id IS NULL) = (take_over_expires_at IS NULL))
);
CREATE UNIQUE INDEX one_share_per_room ON shares (meeting_id, coalesce(room_id, meeting_id));

CREATE TABLE share_items (
  id uuid PRIMARY KEY,
  share_id uuid NOT NULL REFERENCES shares ON DELETE CASCADE,
  sequence bigint GENERATED ALWAYS AS IDENTITY,
  kind text NOT NULL CHECK (kind IN ('screen', 'file')),
  page_index integer NOT NULL DEFAULT 0,
  UNIQUE (share_id, id)
);
CREATE UNIQUE INDEX one_screen_per_share ON share_items (share_id) WHERE kind = 'screen';

ALTER TABLE shares ADD FOREIGN KEY (id, active_item_id) REFERENCES share_items (share_id, id)
  DEFERRABLE INITIALLY DEFERRED;

-- The pages of a file item: those of one PDF, or one for each photo.
CREATE TABLE share_pages (
  item_id uuid NOT NULL REFERENCES share_items ON DELETE CASCADE,
  page_index integer NOT NULL,
  file_id uuid NOT NULL,
  file_page_index integer NOT NULL,
  viewport json NOT NULL,
  PRIMARY KEY (item_id, page_index),
  FOREIGN KEY (file_id, file_page_index) REFERENCES file_pages ON DELETE CASCADE
);
CREATE INDEX ON share_pages (file_id, file_page_index);

CREATE TABLE strokes (
  id uuid PRIMARY KEY,
  sequence bigint GENERATED ALWAYS AS IDENTITY,
  item_id uuid NOT NULL,
  page_index integer NOT NULL,
  author_id uuid NOT NULL REFERENCES participants ON DELETE CASCADE,
  color text NOT NULL,
  points json NOT NULL,
  FOREIGN KEY (item_id, page_index) REFERENCES share_pages ON DELETE CASCADE
);
CREATE INDEX ON strokes (item_id, page_index);
