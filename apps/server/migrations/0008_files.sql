CREATE TABLE files (
  id uuid PRIMARY KEY,
  meeting_id uuid NOT NULL REFERENCES meetings ON DELETE CASCADE,
  uploader_id uuid NOT NULL REFERENCES participants ON DELETE CASCADE,
  name text,
  size_bytes integer NOT NULL CHECK (size_bytes > 0),
  kind text CHECK (kind IN ('pdf', 'image')),
  status text NOT NULL DEFAULT 'uploading' CHECK (status IN ('uploading', 'processing', 'ready', 'failed')),
  error_code text,
  was_shared boolean NOT NULL DEFAULT false,
  -- The time of the last upload request. It stops changing when the upload is complete.
  uploaded_at timestamptz NOT NULL DEFAULT clock_timestamp(),
  CHECK ((kind IS NOT NULL) = (status = 'ready')),
  CHECK ((error_code IS NOT NULL) = (status = 'failed'))
);
CREATE INDEX ON files (meeting_id);
CREATE INDEX ON files (uploader_id);
CREATE INDEX ON files (uploaded_at) WHERE NOT was_shared;

CREATE TABLE file_pages (
  file_id uuid NOT NULL REFERENCES files ON DELETE CASCADE,
  page_index integer NOT NULL,
  -- The size in pixels of the detail image.
  width integer NOT NULL CHECK (width > 0),
  height integer NOT NULL CHECK (height > 0),
  -- Why the last attempt to render the page failed.
  error_code text,
  PRIMARY KEY (file_id, page_index)
);

-- Keeps the audit log to one `file.viewed` entry for each viewer and file.
CREATE TABLE file_views (
  file_id uuid NOT NULL REFERENCES files ON DELETE CASCADE,
  viewer_id uuid NOT NULL,
  PRIMARY KEY (file_id, viewer_id)
);
