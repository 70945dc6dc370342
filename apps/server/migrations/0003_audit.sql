-- No foreign keys: entries outlive the meetings and participants that they name.
CREATE TABLE audit_entries (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  occurred_at timestamptz(3) NOT NULL DEFAULT clock_timestamp(),
  action text NOT NULL,
  meeting_id uuid,
  meeting_number text,
  actor_id uuid,
  actor_user_id uuid,
  actor_name text,
  target_id uuid,
  target_name text
);
CREATE INDEX ON audit_entries (occurred_at);

CREATE FUNCTION reject_audit_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION 'audit_entries is append-only; % is not allowed', TG_OP;
END;
$$;

CREATE TRIGGER audit_entries_append_only
  BEFORE UPDATE OR DELETE OR TRUNCATE ON audit_entries
  FOR EACH STATEMENT EXECUTE FUNCTION reject_audit_change();
