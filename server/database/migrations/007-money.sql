CREATE TABLE ledger_entries (
    -- The order of arrival.
    sequence INTEGER PRIMARY KEY,
    id TEXT NOT NULL,
    member_id TEXT NOT NULL REFERENCES members,
    reference TEXT NOT NULL,
    date TEXT NOT NULL,
    description TEXT NOT NULL,
    amount INTEGER NOT NULL,
    -- The member's totals up to and including this entry, so that no statement has to add up their history.
    credits_so_far INTEGER NOT NULL DEFAULT 0 CHECK (credits_so_far >= 0),
    debits_so_far INTEGER NOT NULL DEFAULT 0 CHECK (debits_so_far >= 0),
    UNIQUE (member_id, reference)
) STRICT;

CREATE INDEX ledger_entries_by_date ON ledger_entries (member_id, date);

CREATE TABLE commitments (
    sequence INTEGER PRIMARY KEY,
    id TEXT NOT NULL,
    member_id TEXT NOT NULL REFERENCES members,
    reference TEXT NOT NULL,
    description TEXT NOT NULL,
    due_date TEXT NOT NULL,
    amount INTEGER NOT NULL CHECK (amount >= 0),
    kind TEXT NOT NULL CHECK (kind IN ('payable', 'receivable')),
    -- As the ERP sent it. An open one also shows as overdue once its date has passed.
    status TEXT NOT NULL CHECK (status = 'open' OR status = 'paid' OR status = 'overdue'),
    UNIQUE (member_id, reference)
) STRICT;

CREATE INDEX unpaid_commitments ON commitments (member_id, due_date) WHERE status <> 'paid';

CREATE TABLE reservations (
    sequence INTEGER PRIMARY KEY,
    id TEXT NOT NULL,
    member_id TEXT NOT NULL REFERENCES members,
    reference TEXT NOT NULL,
    item TEXT NOT NULL,
    quantity INTEGER NOT NULL CHECK (quantity >= 0),
    unit TEXT,
    status TEXT NOT NULL CHECK (status = 'active' OR status = 'consumed' OR status = 'cancelled'),
    UNIQUE (member_id, reference)
) STRICT;

CREATE TABLE bank_accounts (
    member_id TEXT NOT NULL REFERENCES members,
    reference TEXT NOT NULL,
    id TEXT NOT NULL,
    label TEXT NOT NULL,
    bank TEXT NOT NULL,
    branch TEXT NOT NULL,
    number TEXT NOT NULL,
    active INTEGER NOT NULL CHECK (active IN (0, 1)),
    PRIMARY KEY (member_id, reference)
) STRICT, WITHOUT ROWID;

CREATE TABLE transfers (
    sequence INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    member_id TEXT NOT NULL REFERENCES members,
    -- A copy of the bank account as the member confirmed it, so that no later file can redirect the money.
    account_label TEXT NOT NULL,
    bank TEXT NOT NULL,
    branch TEXT NOT NULL,
    account_number TEXT NOT NULL,
    amount INTEGER NOT NULL CHECK (amount > 0),
    note TEXT,
    status TEXT NOT NULL DEFAULT 'pending' CHECK (status IN ('pending', 'done', 'rejected')),
    staff_note TEXT,
    -- That of the ledger entry that paid it.
    reference TEXT,
    created_at INTEGER NOT NULL,
    status_changed_at INTEGER,
    CHECK ((status = 'done') = (reference IS NOT NULL)),
    CHECK ((status = 'pending') = (status_changed_at IS NULL)),
    UNIQUE (member_id, reference),
    FOREIGN KEY (member_id, reference) REFERENCES ledger_entries (member_id, reference)
) STRICT;

CREATE INDEX transfers_by_member ON transfers (member_id);
CREATE INDEX transfers_by_status ON transfers (status);
CREATE INDEX pending_transfers ON transfers (member_id, status, amount) WHERE status = 'pending';
