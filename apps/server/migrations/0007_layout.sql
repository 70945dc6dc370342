CREATE TABLE layouts (
  meeting_id uuid PRIMARY KEY REFERENCES meetings ON DELETE CASCADE,
  tile_order uuid[] NOT NULL,
  deployed boolean NOT NULL,
  updated_by uuid NOT NULL,
  updated_at timestamptz(3) NOT NULL DEFAULT now()
);

CREATE TABLE spotlights (
  meeting_id uuid PRIMARY KEY REFERENCES meetings ON DELETE CASCADE,
  participant_ids uuid[] NOT NULL CHECK (cardinality(participant_ids) <= 9)
);
