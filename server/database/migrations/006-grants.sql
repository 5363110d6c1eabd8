-- One row for each function that a holder shares with a person. Revoking deletes it.
CREATE TABLE grants (
    holder_id TEXT NOT NULL REFERENCES members,
    grantee_id TEXT NOT NULL REFERENCES members,
    function TEXT NOT NULL CHECK (function IN ('harvest_loads', 'statement', 'fund_request')),
    relation TEXT NOT NULL CHECK (relation IN ('family', 'delegate')),
    PRIMARY KEY (holder_id, grantee_id, function),
    CHECK (holder_id <> grantee_id)
) STRICT, WITHOUT ROWID;

CREATE INDEX grants_by_grantee ON grants (grantee_id, function);

-- The registrations that a member has asked about lately, whether or not anyone has them.
CREATE TABLE member_lookups (
    member_id TEXT NOT NULL REFERENCES members,
    registration TEXT NOT NULL,
    expires_at INTEGER NOT NULL
) STRICT;

CREATE INDEX member_lookups_by_member ON member_lookups (member_id, expires_at);
