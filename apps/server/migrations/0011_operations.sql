-- One link a user: issuing another revokes the earlier one.
CREATE TABLE password_links (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  token_hash text NOT NULL UNIQUE,
  expires_at timestamptz NOT NULL
);

-- graphile-worker's pools. The jobs that a pool without a recent heartbeat has locked are released.
CREATE TABLE job_pools (
  id text PRIMARY KEY,
  heartbeat_at timestamptz NOT NULL
);
