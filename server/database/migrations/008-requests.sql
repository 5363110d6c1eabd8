CREATE TABLE fund_purposes (
    sequence INTEGER PRIMARY KEY,
    code TEXT NOT NULL UNIQUE,
    label TEXT NOT NULL
) STRICT;

CREATE TABLE fund_requests (
    sequence INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    member_id TEXT NOT NULL REFERENCES members,
    -- The member, or someone who acted for them.
    requester_id TEXT NOT NULL REFERENCES members,
    -- As it was then, because a registration can pass to another person.
    requester_name TEXT NOT NULL,
    amount_cents INTEGER NOT NULL CHECK (amount_cents > 0),
    -- No foreign key: a request keeps its purpose, as it was worded, after staff change the list.
    purpose TEXT NOT NULL,
    purpose_label TEXT NOT NULL,
    desired_date TEXT NOT NULL,
    status TEXT NOT NULL DEFAULT 'submitted' CHECK (status IN ('submitted', 'approved', 'rejected', 'paid')),
    staff_note TEXT,
    created_at INTEGER NOT NULL,
    status_changed_at INTEGER
) STRICT;

CREATE INDEX fund_requests_by_member ON fund_requests (member_id);
CREATE INDEX fund_requests_by_status ON fund_requests (status);

CREATE TABLE fuel_requests (
    sequence INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    member_id TEXT NOT NULL REFERENCES members,
    farm_id TEXT NOT NULL REFERENCES farms,
    fuel_type TEXT NOT NULL CHECK (fuel_type IN ('diesel_s10', 'diesel_s500', 'gasoline')),
    litres INTEGER NOT NULL CHECK (litres > 0),
    mode TEXT NOT NULL CHECK (mode IN ('delivery', 'pickup')),
    status TEXT NOT NULL DEFAULT 'submitted' CHECK (status IN ('submitted', 'scheduled', 'delivered', 'cancelled')),
    staff_note TEXT,
    created_at INTEGER NOT NULL,
    status_changed_at INTEGER
) STRICT;

CREATE INDEX fuel_requests_by_member ON fuel_requests (member_id);
CREATE INDEX fuel_requests_by_status ON fuel_requests (status);

CREATE TABLE update_requests (
    sequence INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    member_id TEXT NOT NULL REFERENCES members,
    -- The new values. One that is null stays as it is.
    phone TEXT,
    email TEXT,
    address TEXT,
    status TEXT NOT NULL DEFAULT 'pending' CHECK (status IN ('pending', 'applied', 'rejected')),
    staff_note TEXT,
    created_at INTEGER NOT NULL,
    status_changed_at INTEGER,
    CHECK (coalesce(phone, email, address) IS NOT NULL)
) STRICT;

CREATE INDEX update_requests_by_member ON update_requests (member_id);
CREATE INDEX update_requests_by_status ON update_requests (status);
