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
