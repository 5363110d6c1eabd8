CREATE TABLE grain_stock (
    -- Null for the cooperative's own stock.
    member_id TEXT REFERENCES members,
    product TEXT NOT NULL,
    harvest_year INTEGER NOT NULL,
    for_sale INTEGER NOT NULL CHECK (for_sale IN (0, 1)),
    kilograms INTEGER NOT NULL CHECK (kilograms >= 0),
    UNIQUE (member_id, product, harvest_year, for_sale)
) STRICT;

-- The UNIQUE above takes every null for a different owner.
CREATE UNIQUE INDEX cooperative_grain_stock ON grain_stock (product, harvest_year, for_sale) WHERE member_id IS NULL;

CREATE TABLE tickets (
    sequence INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    unit_code TEXT NOT NULL REFERENCES units,
    harvest_year INTEGER NOT NULL,
    number TEXT NOT NULL,
    member_id TEXT NOT NULL REFERENCES members,
    product TEXT NOT NULL,
    arrived_at INTEGER NOT NULL,
    plate TEXT,
    gross_kg INTEGER CHECK (gross_kg >= 0),
    tare_kg INTEGER CHECK (tare_kg >= 0 AND tare_kg <= gross_kg),
    moisture_pct REAL CHECK (moisture_pct BETWEEN 0 AND 100),
    impurity_pct REAL CHECK (impurity_pct BETWEEN 0 AND 100),
    -- Follows from the four columns above, and is stored so that SQL can add it up.
    adjusted_net_kg INTEGER CHECK (adjusted_net_kg >= 0),
    load_status TEXT NOT NULL CHECK (
        load_status = 'in_queue' OR load_status = 'sampling' OR load_status = 'weighing'
        OR load_status = 'unloaded' OR load_status = 'closed'
    ),
    UNIQUE (unit_code, harvest_year, number)
) STRICT;

CREATE INDEX tickets_by_member ON tickets (member_id, arrived_at);
CREATE INDEX tickets_by_harvest_year ON tickets (member_id, harvest_year, arrived_at, sequence, product);
CREATE INDEX tickets_under_way ON tickets (member_id, arrived_at) WHERE load_status <> 'closed';

-- A member's tickets of one product and harvest year, added up. With it, a list's totals and filters cost the same
-- however many tickets there are. Only the two triggers below write to it.
CREATE TABLE crops (
    member_id TEXT NOT NULL REFERENCES members,
    harvest_year INTEGER NOT NULL,
    product TEXT NOT NULL,
    tickets INTEGER NOT NULL CHECK (tickets >= 0),
    adjusted_net_kg INTEGER NOT NULL CHECK (adjusted_net_kg >= 0),
    discount_kg INTEGER NOT NULL CHECK (discount_kg >= 0),
    PRIMARY KEY (member_id, harvest_year, product)
) STRICT, WITHOUT ROWID;

CREATE TRIGGER count_new_ticket AFTER INSERT ON tickets
BEGIN
    INSERT INTO crops (member_id, harvest_year, product, tickets, adjusted_net_kg, discount_kg)
    VALUES (
        new.member_id, new.harvest_year, new.product, 1,
        coalesce(new.adjusted_net_kg, 0), coalesce(new.gross_kg - new.tare_kg - new.adjusted_net_kg, 0)
    )
    ON CONFLICT DO UPDATE SET
        tickets = tickets + 1,
        adjusted_net_kg = adjusted_net_kg + excluded.adjusted_net_kg,
        discount_kg = discount_kg + excluded.discount_kg;
END;

-- A correction may move a ticket to another member or product, so it leaves one crop and joins another.
CREATE TRIGGER count_changed_ticket AFTER UPDATE ON tickets
BEGIN
    UPDATE crops SET
        tickets = tickets - 1,
        adjusted_net_kg = adjusted_net_kg - coalesce(old.adjusted_net_kg, 0),
        discount_kg = discount_kg - coalesce(old.gross_kg - old.tare_kg - old.adjusted_net_kg, 0)
    WHERE member_id = old.member_id AND harvest_year = old.harvest_year AND product = old.product;

    INSERT INTO crops (member_id, harvest_year, product, tickets, adjusted_net_kg, discount_kg)
    VALUES (
        new.member_id, new.harvest_year, new.product, 1,
        coalesce(new.adjusted_net_kg, 0), coalesce(new.gross_kg - new.tare_kg - new.adjusted_net_kg, 0)
    )
    ON CONFLICT DO UPDATE SET
        tickets = tickets + 1,
        adjusted_net_kg = adjusted_net_kg + excluded.adjusted_net_kg,
        discount_kg = discount_kg + excluded.discount_kg;
END;
