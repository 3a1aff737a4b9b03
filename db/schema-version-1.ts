export const SCHEMA_VERSION_1 = `
CREATE TABLE salons (
  id TEXT PRIMARY KEY DEFAULT (lower(hex(randomblob(16)))),
  name TEXT NOT NULL CHECK (name <> ''),
  name_key TEXT NOT NULL UNIQUE
) STRICT;

CREATE TABLE tags (
  id TEXT PRIMARY KEY DEFAULT (lower(hex(randomblob(16)))),
  name TEXT NOT NULL CHECK (name <> ''),
  name_key TEXT NOT NULL UNIQUE
) STRICT;

CREATE TABLE records (
  id TEXT PRIMARY KEY,
  date TEXT NOT NULL CHECK (date IS date(date, '+0 days')),
  created_at TEXT NOT NULL,
  updated_at TEXT NOT NULL,
  salon_id TEXT REFERENCES salons (id) ON DELETE SET NULL,
  technician TEXT NOT NULL,
  type TEXT CHECK (type IN ('gel', 'regular-polish', 'acrylic', 'dip', 'press-on', 'other')),
  shape TEXT CHECK (shape IN ('round', 'square', 'squoval', 'oval', 'almond', 'coffin', 'stiletto')),
  length TEXT CHECK (length IN ('short', 'medium', 'long', 'extra-long')),
  technique TEXT NOT NULL,
  price INTEGER CHECK (price >= 0),
  currency TEXT NOT NULL CHECK (currency GLOB '[A-Z][A-Z][A-Z]'),
  wear_rating INTEGER CHECK (wear_rating BETWEEN 1 AND 5),
  finish_rating INTEGER CHECK (finish_rating BETWEEN 1 AND 5),
  design_rating INTEGER CHECK (design_rating BETWEEN 1 AND 5),
  favorite INTEGER NOT NULL CHECK (favorite IN (0, 1)),
  source_record_id TEXT REFERENCES records (id) ON DELETE SET NULL DEFERRABLE INITIALLY DEFERRED,
  from_idea_id TEXT REFERENCES ideas (id) ON DELETE SET NULL DEFERRABLE INITIALLY DEFERRED,
  imported INTEGER NOT NULL CHECK (imported IN (0, 1)),
  rating_reminder_at TEXT,
  notes TEXT NOT NULL,
  search_text TEXT NOT NULL
) STRICT;

-- The Journal's sort key, followed by the columns that it filters on, so a search reads only this index.
CREATE INDEX records_by_journal_order ON records (date, created_at, id, favorite, shape, search_text);
CREATE INDEX records_by_salon ON records (salon_id, date, wear_rating) WHERE salon_id IS NOT NULL;
-- Covers the columns that polish statistics read through colors.record_id.
CREATE INDEX records_by_id_with_wear ON records (id, date, created_at, wear_rating);
CREATE INDEX records_by_price_date ON records (date, currency, price) WHERE price IS NOT NULL;
CREATE INDEX records_by_wear_rating ON records (wear_rating, date, created_at) WHERE wear_rating IS NOT NULL;
CREATE INDEX records_by_finish_rating ON records (finish_rating, date, created_at) WHERE finish_rating IS NOT NULL;
CREATE INDEX records_by_design_rating ON records (design_rating, date, created_at) WHERE design_rating IS NOT NULL;
CREATE INDEX records_by_source ON records (source_record_id) WHERE source_record_id IS NOT NULL;
CREATE INDEX records_by_idea ON records (from_idea_id) WHERE from_idea_id IS NOT NULL;

CREATE TABLE ideas (
  id TEXT PRIMARY KEY,
  title TEXT NOT NULL,
  notes TEXT NOT NULL,
  pin TEXT NOT NULL CHECK (pin IN ('next', 'someday')),
  status TEXT NOT NULL CHECK (status IN ('open', 'done')),
  sort_index INTEGER NOT NULL,
  record_id TEXT UNIQUE REFERENCES records (id) DEFERRABLE INITIALLY DEFERRED,
  created_at TEXT NOT NULL,
  CHECK ((status = 'done') = (record_id IS NOT NULL))
) STRICT;

CREATE TABLE record_tags (
  record_id TEXT NOT NULL REFERENCES records (id) ON DELETE CASCADE,
  tag_id TEXT NOT NULL REFERENCES tags (id) ON DELETE CASCADE,
  sort_index INTEGER NOT NULL CHECK (sort_index BETWEEN 0 AND 49),
  PRIMARY KEY (record_id, tag_id)
) STRICT, WITHOUT ROWID;

CREATE INDEX record_tags_by_tag ON record_tags (tag_id);

CREATE TABLE idea_tags (
  idea_id TEXT NOT NULL REFERENCES ideas (id) ON DELETE CASCADE,
  tag_id TEXT NOT NULL REFERENCES tags (id) ON DELETE CASCADE,
  sort_index INTEGER NOT NULL CHECK (sort_index BETWEEN 0 AND 49),
  PRIMARY KEY (idea_id, tag_id)
) STRICT, WITHOUT ROWID;

CREATE INDEX idea_tags_by_tag ON idea_tags (tag_id);

-- A photo has exactly one owner. The range of its unique sort_index limits the number of photos per owner.
CREATE TABLE photos (
  id TEXT PRIMARY KEY,
  record_id TEXT REFERENCES records (id) ON DELETE CASCADE,
  idea_id TEXT REFERENCES ideas (id) ON DELETE CASCADE,
  file_name TEXT NOT NULL UNIQUE,
  role TEXT NOT NULL CHECK (role IN ('finished', 'before', 'closeup', 'other')),
  sort_index INTEGER NOT NULL CHECK (sort_index BETWEEN 0 AND iif(idea_id IS NULL, 11, 5)),
  width INTEGER NOT NULL CHECK (width > 0),
  height INTEGER NOT NULL CHECK (height > 0),
  taken_at TEXT,
  asset_id TEXT,
  CHECK ((record_id IS NULL) <> (idea_id IS NULL))
) STRICT;

CREATE UNIQUE INDEX photos_by_record ON photos (record_id, sort_index) WHERE record_id IS NOT NULL;
CREATE UNIQUE INDEX photos_by_idea ON photos (idea_id, sort_index) WHERE idea_id IS NOT NULL;
CREATE INDEX photos_by_asset ON photos (asset_id) WHERE asset_id IS NOT NULL;

-- polish_key is NULL when an earlier color of the record is the same polish, so a record counts once per polish.
CREATE TABLE colors (
  id TEXT NOT NULL UNIQUE,
  record_id TEXT NOT NULL REFERENCES records (id) ON DELETE CASCADE,
  sort_index INTEGER NOT NULL CHECK (sort_index BETWEEN 0 AND 19),
  brand TEXT NOT NULL,
  code TEXT NOT NULL,
  hex TEXT NOT NULL CHECK (hex GLOB '#[0-9A-F][0-9A-F][0-9A-F][0-9A-F][0-9A-F][0-9A-F]'),
  polish_key TEXT,
  PRIMARY KEY (record_id, sort_index)
) STRICT, WITHOUT ROWID;

CREATE UNIQUE INDEX colors_by_polish ON colors (polish_key, record_id);
CREATE INDEX colors_by_hex ON colors (hex);

CREATE TABLE nails (
  id INTEGER PRIMARY KEY,
  record_id TEXT NOT NULL REFERENCES records (id) ON DELETE CASCADE,
  hand TEXT NOT NULL CHECK (hand IN ('left', 'right')),
  finger TEXT NOT NULL CHECK (finger IN ('thumb', 'index', 'middle', 'ring', 'pinky')),
  color_id TEXT REFERENCES colors (id) ON DELETE SET NULL,
  note TEXT NOT NULL,
  UNIQUE (record_id, hand, finger)
) STRICT;

CREATE INDEX nails_by_color ON nails (color_id) WHERE color_id IS NOT NULL;

-- id is the id of the record or idea that the draft saves to. file_names is a JSON array of the photos it uses.
CREATE TABLE drafts (
  id TEXT PRIMARY KEY,
  kind TEXT NOT NULL CHECK (kind IN ('record', 'idea')),
  content TEXT NOT NULL CHECK (json_valid(content)),
  file_names TEXT NOT NULL CHECK (json_valid(file_names)),
  updated_at TEXT NOT NULL
) STRICT;

CREATE TABLE installation (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  first_launch_at TEXT NOT NULL
) STRICT;
`;
