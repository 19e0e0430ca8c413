-- One row per UTC day. Each array holds 24 hours in hundredths of its unit; null is unknown.
CREATE TABLE weather_days (
  vineyard_id uuid NOT NULL REFERENCES vineyards ON DELETE CASCADE,
  day date NOT NULL,
  temp_c smallint[] NOT NULL,
  rh_pct smallint[] NOT NULL,
  rain_mm smallint[] NOT NULL,
  leaf_wet_min smallint[] NOT NULL,
  wind_ms smallint[] NOT NULL,
  source text NOT NULL,
  PRIMARY KEY (vineyard_id, day)
);

CREATE VIEW weather_hours AS
SELECT vineyard_id,
       (day + (hour.number - 1) * interval '1 hour') AT TIME ZONE 'UTC' AS time,
       hour.temp_c / 100::float AS temp_c,
       hour.rh_pct / 100::float AS rh_pct,
       hour.rain_mm / 100::float AS rain_mm,
       hour.leaf_wet_min / 100 AS leaf_wet_min,
       hour.wind_ms / 100::float AS wind_ms,
       source
FROM weather_days,
     unnest(temp_c, rh_pct, rain_mm, leaf_wet_min, wind_ms) WITH ORDINALITY
       AS hour (temp_c, rh_pct, rain_mm, leaf_wet_min, wind_ms, number);

-- The state of the weather feed, and the summary of the latest run.
CREATE TABLE vineyard_states (
  vineyard_id uuid PRIMARY KEY REFERENCES vineyards ON DELETE CASCADE,
  -- When the current coordinates were saved.
  located_at timestamptz NOT NULL,
  data_as_of timestamptz,
  -- Database time at which the stored pull started, so that a slower, older pull is discarded.
  pull_started_at timestamptz,
  -- Set while the vineyard waits for its turn in an hourly round.
  round_due_at timestamptz,
  run_at timestamptz,
  bbch int,
  verdict json,
  sugar json,
  leaf_wetness_estimated boolean NOT NULL DEFAULT true,
  rain_dates date[] NOT NULL DEFAULT '{}',
  notification_history json
);

CREATE TABLE model_outputs (
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  vineyard_id uuid NOT NULL REFERENCES vineyards ON DELETE CASCADE,
  model text NOT NULL,
  run_at timestamptz NOT NULL,
  value double precision NOT NULL,
  stage text,
  series json NOT NULL,
  -- A reason code with its figures, formatted when it is read.
  advice json NOT NULL,
  -- The fields specific to the model.
  details json NOT NULL,
  PRIMARY KEY (vineyard_id, model)
);

CREATE TYPE alarm_level AS ENUM ('info', 'warning', 'critical');

CREATE TABLE alarms (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  vineyard_id uuid NOT NULL REFERENCES vineyards ON DELETE CASCADE,
  model text NOT NULL,
  level alarm_level NOT NULL,
  peak_level alarm_level NOT NULL,
  state text NOT NULL CHECK (state IN ('active', 'acknowledged', 'resolved')),
  opened_at timestamptz NOT NULL,
  closed_at timestamptz,
  low_since timestamptz,
  CHECK ((state = 'resolved') = (closed_at IS NOT NULL))
);
CREATE UNIQUE INDEX one_open_alarm_per_model ON alarms (vineyard_id, model) WHERE closed_at IS NULL;
CREATE INDEX ON alarms (vineyard_id, opened_at);

CREATE TABLE observations (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  vineyard_id uuid NOT NULL REFERENCES vineyards ON DELETE CASCADE,
  author_id uuid REFERENCES users ON DELETE SET NULL,
  kind text NOT NULL,
  date date NOT NULL,
  bbch int,
  rain_mm numeric,
  disease text,
  found boolean,
  created_at timestamptz NOT NULL,
  CHECK (
    (kind = 'stage' AND bbch IS NOT NULL)
    OR (kind = 'rain' AND rain_mm IS NOT NULL)
    OR (kind = 'symptoms' AND disease IS NOT NULL AND found IS NOT NULL)
  )
);
CREATE INDEX ON observations (vineyard_id, date);
CREATE INDEX ON observations (author_id);

CREATE TABLE pending_notifications (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  vineyard_id uuid NOT NULL REFERENCES vineyards ON DELETE CASCADE,
  topic text NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (user_id, vineyard_id, topic)
);
CREATE INDEX ON pending_notifications (vineyard_id);
