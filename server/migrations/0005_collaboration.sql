CREATE TABLE visits (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- Null after the technician's account is deleted: the grower keeps the recommendation.
  technician_id uuid REFERENCES users ON DELETE SET NULL,
  vineyard_id uuid NOT NULL REFERENCES vineyards ON DELETE CASCADE,
  alarm_id uuid REFERENCES alarms ON DELETE SET NULL,
  date date NOT NULL,
  status text NOT NULL DEFAULT 'planned' CHECK (status IN ('planned', 'done', 'cancelled')),
  reason text NOT NULL,
  recommendation text NOT NULL DEFAULT ''
);
CREATE INDEX ON visits (vineyard_id);
CREATE INDEX ON visits (technician_id);
CREATE INDEX ON visits (alarm_id);

-- A manager's account has one organisation, so org_id is the manager's user id.
CREATE TABLE targets (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  org_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  metric text NOT NULL CHECK (metric IN ('yield_t_ha', 'sugar_brix', 'treatments_max')),
  value numeric NOT NULL CHECK (value > 0),
  season int NOT NULL,
  UNIQUE (org_id, season, metric)
);

CREATE TABLE lots (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  org_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  name text NOT NULL,
  season int NOT NULL,
  UNIQUE (id, season)
);
CREATE INDEX ON lots (org_id);

CREATE TABLE lot_vineyards (
  lot_id uuid NOT NULL,
  season int NOT NULL,
  vineyard_id uuid NOT NULL REFERENCES vineyards ON DELETE CASCADE,
  -- Ending the membership removes its vineyards from the organisation's lots.
  link_id uuid NOT NULL REFERENCES links ON DELETE CASCADE,
  FOREIGN KEY (lot_id, season) REFERENCES lots (id, season) ON DELETE CASCADE,
  CONSTRAINT one_lot_per_vineyard_and_season PRIMARY KEY (vineyard_id, season)
);
CREATE INDEX ON lot_vineyards (lot_id);
CREATE INDEX ON lot_vineyards (link_id);

CREATE TABLE deliveries (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  lot_id uuid NOT NULL REFERENCES lots ON DELETE CASCADE,
  date date NOT NULL,
  expected_t numeric NOT NULL CHECK (expected_t > 0)
);
CREATE INDEX ON deliveries (lot_id);
