CREATE TABLE passwords (
    member_id TEXT PRIMARY KEY REFERENCES members,
    hash TEXT NOT NULL
) STRICT;

CREATE TABLE activation_codes (
    member_id TEXT PRIMARY KEY REFERENCES members,
    code_hash TEXT NOT NULL,
    resets_factor INTEGER NOT NULL CHECK (resets_factor IN (0, 1)),
    expires_at INTEGER NOT NULL
) STRICT;

CREATE TABLE wrong_attempts (
    kind TEXT NOT NULL CHECK (kind IN ('password', 'code')),
    -- A member's id, or the keyed hash of an identifier that belongs to nobody.
    subject TEXT NOT NULL,
    expires_at INTEGER NOT NULL
) STRICT;

CREATE INDEX wrong_attempts_by_subject ON wrong_attempts (subject, kind);

-- Confirmed factors only. One that is being set up waits in challenges or factor_resets.
CREATE TABLE second_factors (
    member_id TEXT PRIMARY KEY REFERENCES members,
    encrypted_secret TEXT NOT NULL
) STRICT;

CREATE TABLE spent_codes (
    member_id TEXT NOT NULL REFERENCES second_factors ON DELETE CASCADE,
    -- The code's 30-second step, counted from the epoch.
    step INTEGER NOT NULL,
    expires_at INTEGER NOT NULL,
    PRIMARY KEY (member_id, step)
) STRICT, WITHOUT ROWID;

CREATE TABLE trusted_devices (
    id TEXT PRIMARY KEY,
    member_id TEXT NOT NULL REFERENCES members,
    token_hash TEXT NOT NULL UNIQUE,
    label TEXT,
    expires_at INTEGER NOT NULL
) STRICT;

CREATE INDEX trusted_devices_by_member ON trusted_devices (member_id);

CREATE TABLE sessions (
    id TEXT PRIMARY KEY,
    member_id TEXT NOT NULL REFERENCES members,
    device_id TEXT REFERENCES trusted_devices ON DELETE SET NULL,
    last_active_at INTEGER NOT NULL,
    expires_at INTEGER NOT NULL
) STRICT, WITHOUT ROWID;

CREATE INDEX sessions_by_member ON sessions (member_id);
CREATE INDEX sessions_by_device ON sessions (device_id);

CREATE TABLE refresh_tokens (
    sequence INTEGER PRIMARY KEY,
    token_hash TEXT NOT NULL UNIQUE,
    session_id TEXT NOT NULL REFERENCES sessions ON DELETE CASCADE,
    used INTEGER NOT NULL DEFAULT 0 CHECK (used IN (0, 1))
) STRICT;

CREATE INDEX refresh_tokens_by_session ON refresh_tokens (session_id);

CREATE TABLE challenges (
    id_hash TEXT PRIMARY KEY,
    member_id TEXT NOT NULL REFERENCES members,
    -- The idle session that the right code revives. Without one, the code starts a session.
    session_id TEXT REFERENCES sessions ON DELETE CASCADE,
    encrypted_secret TEXT,
    expires_at INTEGER NOT NULL
) STRICT;

CREATE INDEX challenges_by_member ON challenges (member_id);
CREATE INDEX challenges_by_session ON challenges (session_id);

CREATE TABLE factor_resets (
    session_id TEXT PRIMARY KEY REFERENCES sessions ON DELETE CASCADE,
    encrypted_secret TEXT NOT NULL,
    expires_at INTEGER NOT NULL
) STRICT;
