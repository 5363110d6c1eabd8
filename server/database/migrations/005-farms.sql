CREATE TABLE farms (
    id TEXT PRIMARY KEY,
    member_id TEXT NOT NULL REFERENCES members,
    reference TEXT NOT NULL,
    name TEXT NOT NULL,
    municipality TEXT NOT NULL,
    area_ha REAL NOT NULL CHECK (area_ha >= 0),
    UNIQUE (member_id, reference)
) STRICT;
