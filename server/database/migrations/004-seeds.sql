CREATE TABLE balances (
    member_id TEXT NOT NULL REFERENCES members,
    product_code TEXT NOT NULL,
    product TEXT NOT NULL,
    is_seed INTEGER NOT NULL CHECK (is_seed IN (0, 1)),
    -- Not IN: SQLite builds a table for such a list at every write, which doubles the time that a large file takes.
    unit TEXT NOT NULL
        CHECK (unit = 'bag' OR unit = 'bigBag' OR unit = 'piece' OR unit = 'kg' OR unit = 't' OR unit = 'l'),
    contracted INTEGER NOT NULL CHECK (contracted >= 0),
    -- The ERP's figure plus the hand-outs that it has not recorded yet. It may exceed what was contracted.
    withdrawn INTEGER NOT NULL CHECK (withdrawn >= 0),
    PRIMARY KEY (member_id, product_code)
) STRICT, WITHOUT ROWID;

CREATE TABLE units (
    code TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    address TEXT NOT NULL,
    latitude REAL NOT NULL,
    longitude REAL NOT NULL,
    time_zone TEXT NOT NULL,
    receives_grain INTEGER NOT NULL CHECK (receives_grain IN (0, 1))
) STRICT;

CREATE TABLE slots (
    id TEXT PRIMARY KEY,
    unit_code TEXT NOT NULL REFERENCES units,
    starts_at INTEGER NOT NULL,
    ends_at INTEGER NOT NULL CHECK (ends_at > starts_at),
    -- As ISO 8601 at the unit's offset. Time zone arithmetic is too slow to repeat for every row of every reply.
    local_start TEXT NOT NULL,
    local_end TEXT NOT NULL,
    local_cancel_deadline TEXT NOT NULL,
    capacity INTEGER NOT NULL,
    -- The slot's pickups that are not cancelled.
    booked INTEGER NOT NULL DEFAULT 0 CHECK (booked BETWEEN 0 AND capacity),
    closed INTEGER NOT NULL DEFAULT 0 CHECK (closed IN (0, 1)),
    UNIQUE (unit_code, starts_at)
) STRICT;

CREATE INDEX slots_by_start ON slots (starts_at, unit_code);

CREATE TABLE seed_pickups (
    sequence INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    -- As the pass shows it: K7M4-Q9TD.
    code TEXT NOT NULL UNIQUE,
    member_id TEXT NOT NULL REFERENCES members,
    slot_id TEXT NOT NULL REFERENCES slots,
    status TEXT NOT NULL DEFAULT 'booked' CHECK (status IN ('booked', 'done', 'cancelled')),
    driver_name TEXT,
    plate TEXT,
    created_at INTEGER NOT NULL,
    handed_out_at INTEGER,
    cancelled_by TEXT CHECK (cancelled_by IN ('member', 'staff', 'clock')),
    cancel_reason TEXT,
    CHECK ((status = 'done') = (handed_out_at IS NOT NULL)),
    CHECK ((status = 'cancelled') = (cancelled_by IS NOT NULL AND cancel_reason IS NOT NULL))
) STRICT;

CREATE INDEX seed_pickups_by_member ON seed_pickups (member_id, status, id);
CREATE INDEX seed_pickups_by_slot ON seed_pickups (slot_id);
CREATE INDEX seed_pickups_by_hand_out ON seed_pickups (handed_out_at) WHERE handed_out_at IS NOT NULL;

CREATE TABLE seed_pickup_items (
    pickup_id TEXT NOT NULL REFERENCES seed_pickups (id),
    product_code TEXT NOT NULL,
    position INTEGER NOT NULL,
    -- As booked, so that 40 bags never turn into 40 kg when the ERP changes the product's unit.
    unit TEXT NOT NULL,
    quantity INTEGER NOT NULL CHECK (quantity > 0),
    handed_out INTEGER CHECK (handed_out BETWEEN 0 AND quantity),
    PRIMARY KEY (pickup_id, product_code)
) STRICT, WITHOUT ROWID;

-- Each balance with the figures that follow from it.
CREATE VIEW balance_figures AS
SELECT
    balances.*,
    contracted - withdrawn AS remaining,
    (
        SELECT coalesce(sum(items.quantity), 0)
        FROM seed_pickups AS pickups
        JOIN seed_pickup_items AS items ON items.pickup_id = pickups.id
        WHERE pickups.member_id = balances.member_id AND pickups.status = 'booked'
            AND items.product_code = balances.product_code AND items.unit = balances.unit
    ) AS booked
FROM balances;

-- In the views below, CROSS JOIN keeps SQLite to the order written. Left alone, it starts from the larger tables.

-- Each item of a pickup beside its balance. Nothing remains of one booked in a unit that the product no longer has.
CREATE VIEW seed_pickup_item_figures AS
SELECT
    items.*, pickups.code, pickups.member_id, pickups.status, balance.product,
    CASE
        WHEN pickups.status = 'booked' AND items.unit = balance.unit THEN max(min(items.quantity, balance.remaining), 0)
        ELSE 0
    END AS available,
    pickups.status = 'booked' AND (items.unit <> balance.unit OR balance.booked > balance.remaining) AS over_balance
FROM seed_pickups AS pickups
CROSS JOIN seed_pickup_items AS items ON items.pickup_id = pickups.id
CROSS JOIN balance_figures AS balance
    ON balance.member_id = pickups.member_id AND balance.product_code = items.product_code;

-- What really left the warehouse, a row for each product of a pickup.
CREATE VIEW hand_outs AS
SELECT
    pickups.sequence, pickups.id AS pickup_id, pickups.code, pickups.member_id, pickups.slot_id, pickups.handed_out_at,
    items.position, items.product_code, items.unit, items.handed_out AS quantity
FROM seed_pickups AS pickups
CROSS JOIN seed_pickup_items AS items ON items.pickup_id = pickups.id
WHERE items.handed_out > 0;

-- One row: how far the exchange of hand-outs and balances with the ERP has come.
CREATE TABLE hand_out_timeline (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    -- The ERP may take the hand-outs up to here as complete, so new ones are dated later.
    sealed_up_to INTEGER NOT NULL,
    -- That of the last balances file accepted.
    last_as_of INTEGER
) STRICT;

INSERT INTO hand_out_timeline (id, sealed_up_to) VALUES (1, 0);
