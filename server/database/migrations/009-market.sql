-- The ERP takes back a surplus line, a quote or a rate by sending it as 0. Members never see such a row.

CREATE TABLE surplus_lines (
    member_id TEXT NOT NULL REFERENCES members,
    year INTEGER NOT NULL,
    activity TEXT NOT NULL,
    cents INTEGER NOT NULL,
    PRIMARY KEY (member_id, year, activity)
) STRICT, WITHOUT ROWID;

CREATE TABLE quotes (
    sequence INTEGER PRIMARY KEY,
    symbol TEXT NOT NULL UNIQUE,
    name TEXT NOT NULL,
    unit TEXT NOT NULL,
    -- In reais and not cents, because a price may have four decimals.
    price REAL NOT NULL CHECK (price >= 0),
    change_pct REAL NOT NULL,
    as_of INTEGER NOT NULL,
    -- Follows from as_of and the holidays. Stored because Home reads every quote, and time zone arithmetic is slow.
    fresh_until INTEGER NOT NULL
) STRICT;

CREATE TABLE market_holidays (date TEXT PRIMARY KEY) STRICT, WITHOUT ROWID;

CREATE TABLE exchange_rates (
    date TEXT NOT NULL,
    currency TEXT NOT NULL,
    -- Reais for one unit of the currency.
    rate REAL NOT NULL CHECK (rate >= 0),
    PRIMARY KEY (date, currency)
) STRICT, WITHOUT ROWID;

CREATE TABLE news (
    sequence INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    code TEXT NOT NULL UNIQUE,
    published_at INTEGER NOT NULL,
    title TEXT NOT NULL,
    body TEXT NOT NULL
) STRICT;

CREATE INDEX news_by_time ON news (published_at);
