CREATE TABLE products (
  id text PRIMARY KEY,
  source text NOT NULL CHECK (source IN ('starter', 'ephy', 'user')),
  owner_id uuid REFERENCES users ON DELETE CASCADE,
  name text NOT NULL,
  aliases text[] NOT NULL,
  category text NOT NULL CHECK (category IN ('protection', 'herbicide', 'fertiliser')),
  functions text[] NOT NULL,
  active_substances text[] NOT NULL,
  mobility text CHECK (mobility IN ('contact', 'translaminar', 'systemic')),
  mode_of_action text NOT NULL,
  formulation text NOT NULL,
  concentration text NOT NULL,
  targets text[] NOT NULL,
  persistence_days int,
  rainfastness_mm double precision,
  protection jsonb NOT NULL,
  authorisation_number text NOT NULL,
  max_dose numeric,
  max_dose_unit text,
  harvest_interval_days int,
  uses jsonb NOT NULL,
  n_pct numeric,
  p_pct numeric,
  k_pct numeric,
  country text,
  edition date,
  withdrawn boolean NOT NULL,
  updated_at timestamptz NOT NULL DEFAULT clock_timestamp(),
  CHECK ((source = 'user') = (owner_id IS NOT NULL))
);
CREATE INDEX ON products (owner_id);
CREATE INDEX ON products (updated_at) WHERE owner_id IS NULL;

CREATE TABLE operations (
  id uuid PRIMARY KEY,
  vineyard_id uuid NOT NULL REFERENCES vineyards ON DELETE CASCADE,
  author_id uuid REFERENCES users ON DELETE SET NULL,
  date date NOT NULL,
  start_time time,
  -- start_time, else first_updated_at if it falls on date, else local noon.
  started_at timestamptz NOT NULL,
  type text NOT NULL CHECK (
    type IN ('spray', 'fertilising', 'weeding', 'irrigation', 'pruning', 'canopy', 'harvest', 'other')
  ),
  water_l_ha numeric CHECK (water_l_ha > 0),
  area_ha numeric NOT NULL CHECK (area_ha > 0),
  operator text NOT NULL,
  notes text NOT NULL,
  harvest_t numeric,
  harvest_brix numeric,
  first_updated_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL
);
CREATE INDEX ON operations (vineyard_id, date, started_at, id);
CREATE INDEX ON operations (author_id);

-- product_id has no foreign key: the snapshot outlives a product whose owner deleted their account.
CREATE TABLE operation_products (
  operation_id uuid NOT NULL REFERENCES operations ON DELETE CASCADE,
  position int NOT NULL,
  product_id text NOT NULL,
  dose numeric NOT NULL CHECK (dose > 0),
  unit text NOT NULL CHECK (unit IN ('kg_ha', 'l_ha', 'g_hl', 'ml_hl')),
  snapshot jsonb NOT NULL,
  PRIMARY KEY (operation_id, position)
);

-- The hash of every accepted write, so that a repeated request changes nothing.
CREATE TABLE operation_writes (
  operation_id uuid NOT NULL REFERENCES operations ON DELETE CASCADE,
  request_hash bytea NOT NULL,
  PRIMARY KEY (operation_id, request_hash)
);

-- Tombstones, so that a late write cannot restore a deleted operation.
CREATE TABLE deleted_operations (
  id uuid PRIMARY KEY,
  vineyard_id uuid NOT NULL REFERENCES vineyards ON DELETE CASCADE,
  last_version json NOT NULL
);
CREATE INDEX ON deleted_operations (vineyard_id);

CREATE TABLE export_jobs (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  kind text NOT NULL CHECK (kind IN ('register', 'report')),
  format text NOT NULL CHECK (format IN ('csv', 'pdf')),
  "from" date NOT NULL,
  "to" date NOT NULL,
  -- No foreign key: the export of a vineyard stays available after its deletion.
  vineyard_id uuid,
  state text NOT NULL DEFAULT 'queued' CHECK (state IN ('queued', 'running', 'done', 'failed')),
  file_path text,
  failure text,
  -- The app has polled the final state, so no push is needed.
  is_outcome_seen boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON export_jobs (user_id);

-- Files are stored in the database, so that any API process can serve any worker's output.
CREATE TABLE export_chunks (
  export_id uuid NOT NULL REFERENCES export_jobs ON DELETE CASCADE,
  position int NOT NULL,
  content bytea NOT NULL,
  PRIMARY KEY (export_id, position)
);
