-- Up Migration

CREATE TABLE herald_editions (
    date date PRIMARY KEY,
    published_at timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE herald_stories (
    date date NOT NULL REFERENCES herald_editions ON DELETE CASCADE,
    position smallint NOT NULL,
    url text NOT NULL UNIQUE,
    source text NOT NULL,
    title text NOT NULL,
    summary text NOT NULL,
    reframe text NOT NULL,
    category text NOT NULL,
    theme text NOT NULL,
    PRIMARY KEY (date, position)
);

-- The columns, in this order, are those that rate-limiter-flexible expects.
CREATE TABLE mentor_quotas (
    key varchar(255) PRIMARY KEY,
    points integer NOT NULL DEFAULT 0,
    expire bigint
);

-- Down Migration

DROP TABLE mentor_quotas, herald_stories, herald_editions;
