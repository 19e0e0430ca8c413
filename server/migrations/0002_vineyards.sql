CREATE TABLE varieties (
  id text PRIMARY KEY,
  name text NOT NULL,
  synonyms text[] NOT NULL,
  calibration text NOT NULL,
  phenology_params json NOT NULL
);

CREATE TABLE farms (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  name text NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON farms (owner_id);

CREATE TABLE vineyards (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  farm_id uuid NOT NULL REFERENCES farms ON DELETE CASCADE,
  name text NOT NULL,
  lat double precision NOT NULL CHECK (lat BETWEEN -90 AND 90),
  lon double precision NOT NULL CHECK (lon BETWEEN -180 AND 180),
  time_zone text NOT NULL,
  area_ha numeric NOT NULL CHECK (area_ha > 0),
  variety_id text NOT NULL REFERENCES varieties,
  planting_year int,
  training text NOT NULL,
  soil text NOT NULL,
  irrigated boolean NOT NULL,
  parcel_reference text NOT NULL,
  expected_yield_t_ha numeric,
  black_rot_advice boolean NOT NULL,
  grey_mould_advice boolean NOT NULL,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON vineyards (farm_id);

-- In both tables, a null vineyard_ids covers all of the grower's vineyards, including later ones.
CREATE TABLE invitations (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  grower_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  role text NOT NULL CHECK (role IN ('technician', 'org_manager')),
  vineyard_ids uuid[],
  code_hash bytea NOT NULL UNIQUE,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON invitations (grower_id);

CREATE TABLE links (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  grower_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  role text NOT NULL CHECK (role IN ('technician', 'org_manager')),
  vineyard_ids uuid[],
  granted_at timestamptz NOT NULL,
  UNIQUE (user_id, grower_id)
);
CREATE INDEX ON links (grower_id);

-- Derived from links, so that a new vineyard or an ended link takes effect immediately.
CREATE VIEW access AS
SELECT md5(links.id::text || vineyards.id::text)::uuid AS id,
       vineyards.id AS vineyard_id, links.user_id, links.role, links.granted_at, links.id AS link_id
FROM links
JOIN farms ON farms.owner_id = links.grower_id
JOIN vineyards ON vineyards.farm_id = farms.id
WHERE links.vineyard_ids IS NULL OR vineyards.id = ANY (links.vineyard_ids);

-- The single definition of who can see a vineyard. Every query on vineyard data joins it.
CREATE FUNCTION list_permitted_vineyards(caller_id uuid)
RETURNS TABLE (vineyard_id uuid, role text)
LANGUAGE sql STABLE AS $$
  SELECT vineyards.id, 'owner'
  FROM farms JOIN vineyards ON vineyards.farm_id = farms.id
  WHERE farms.owner_id = caller_id
  UNION ALL
  SELECT access.vineyard_id, access.role FROM access WHERE access.user_id = caller_id
$$;
