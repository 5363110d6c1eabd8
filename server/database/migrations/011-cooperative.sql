CREATE TABLE calendar_events (
    sequence INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    code TEXT NOT NULL UNIQUE,
    title TEXT NOT NULL,
    starts_at INTEGER NOT NULL,
    place TEXT NOT NULL,
    description TEXT
) STRICT;

CREATE INDEX calendar_events_by_start ON calendar_events (starts_at);

CREATE TABLE external_links (
    id TEXT PRIMARY KEY,
    code TEXT NOT NULL UNIQUE,
    title TEXT NOT NULL,
    url TEXT NOT NULL CHECK (url GLOB 'https://*'),
    position INTEGER NOT NULL,
    topic TEXT NOT NULL CHECK (topic IN ('research', 'agronomy', 'publications', 'figures', 'other')),
    description TEXT
) STRICT;

CREATE TABLE program_page (
    only_row INTEGER PRIMARY KEY CHECK (only_row = 1),
    title TEXT NOT NULL,
    -- A JSON list of {title, body}, always written and read whole.
    sections TEXT NOT NULL CHECK (json_valid(sections)),
    updated_at INTEGER NOT NULL
) STRICT;
