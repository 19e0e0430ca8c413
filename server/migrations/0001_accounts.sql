CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL UNIQUE,
  role text CHECK (role IN ('grower', 'technician', 'org_manager')),
  display_name text NOT NULL DEFAULT '',
  units text NOT NULL DEFAULT 'metric' CHECK (units IN ('metric', 'imperial')),
  notifications jsonb NOT NULL DEFAULT
    '{"diseases": true, "insects": true, "abiotic": true, "nutrients": false, "weeds": false, "weather": true}',
  created_at timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE sign_in_codes (
  email text PRIMARY KEY,
  code_salt bytea NOT NULL,
  code_hash bytea NOT NULL,
  attempt_count int NOT NULL DEFAULT 0,
  expires_at timestamptz NOT NULL
);

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  token_hash bytea NOT NULL UNIQUE,
  last_used_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON sessions (user_id);

-- A token belongs to a session, so signing out stops the device's pushes.
CREATE TABLE push_tokens (
  token text PRIMARY KEY,
  session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE
);
CREATE INDEX ON push_tokens (session_id);

CREATE TABLE rate_limits (
  key_hash bytea PRIMARY KEY,
  request_count int NOT NULL,
  expires_at timestamptz NOT NULL
);

CREATE TABLE worker_heartbeats (
  pool_id text PRIMARY KEY,
  seen_at timestamptz NOT NULL
);
