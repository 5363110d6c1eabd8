CREATE TABLE staff_keys (
    name TEXT PRIMARY KEY,
    key_hash TEXT NOT NULL UNIQUE,
    role TEXT NOT NULL CHECK (role IN ('office', 'counter')),
    created_at INTEGER NOT NULL
) STRICT;

CREATE TABLE audit_entries (
    sequence INTEGER PRIMARY KEY,
    -- No foreign key: an entry outlives the key that made it.
    key_name TEXT NOT NULL,
    method TEXT NOT NULL,
    path TEXT NOT NULL,
    -- The request's JSON body, if it had one.
    body TEXT,
    created_at INTEGER NOT NULL
) STRICT;

CREATE TABLE support_channels (
    sequence INTEGER PRIMARY KEY,
    code TEXT NOT NULL UNIQUE,
    kind TEXT NOT NULL CHECK (kind IN ('phone', 'email')),
    label TEXT NOT NULL,
    value TEXT NOT NULL
) STRICT;
