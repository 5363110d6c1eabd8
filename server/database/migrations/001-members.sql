-- In every table, moments are epoch milliseconds, dates YYYY-MM-DD, money cents and quantities thousandths.

CREATE TABLE members (
    id TEXT PRIMARY KEY,
    registration TEXT NOT NULL UNIQUE,
    tax_id_type TEXT NOT NULL CHECK (tax_id_type IN ('individual', 'company')),
    tax_id TEXT NOT NULL UNIQUE,
    name TEXT NOT NULL,
    email TEXT,
    phone TEXT,
    address TEXT,
    active INTEGER NOT NULL DEFAULT 1 CHECK (active IN (0, 1)),
    -- That of the member's last sign-in.
    language TEXT NOT NULL DEFAULT 'pt' CHECK (language IN ('en', 'pt')),
    created_at INTEGER NOT NULL
) STRICT;

CREATE TABLE idempotency_keys (
    member_id TEXT NOT NULL REFERENCES members,
    key TEXT NOT NULL,
    content_hash TEXT NOT NULL,
    reply TEXT NOT NULL,
    expires_at INTEGER NOT NULL,
    PRIMARY KEY (member_id, key)
) STRICT;

CREATE TABLE notifications (
    sequence INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    member_id TEXT NOT NULL REFERENCES members,
    title TEXT NOT NULL,
    body TEXT NOT NULL,
    link TEXT,
    created_at INTEGER NOT NULL,
    read_at INTEGER
) STRICT;

CREATE INDEX notifications_by_member ON notifications (member_id);
CREATE INDEX unread_notifications ON notifications (member_id) WHERE read_at IS NULL;
