CREATE TABLE accounts (
    id           uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    email        text NOT NULL UNIQUE CHECK (email = lower(email)),
    display_name text NOT NULL,
    created_at   timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE sessions (
    id         uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    created_at timestamptz NOT NULL DEFAULT now(),
    expires_at timestamptz NOT NULL
);
CREATE INDEX sessions_account ON sessions (account_id);

CREATE TABLE devices (
    session_id uuid PRIMARY KEY REFERENCES sessions ON DELETE CASCADE,
    token      text NOT NULL UNIQUE,
    platform   text NOT NULL CHECK (platform IN ('ios', 'android'))
);

-- The state (none, trial, active or expired) is derived from the two dates.
CREATE TABLE subscriptions (
    account_id     uuid PRIMARY KEY REFERENCES accounts ON DELETE CASCADE,
    trial_ends_at  timestamptz,
    period_ends_at timestamptz,
    is_cancelled   boolean NOT NULL DEFAULT false,
    product_id     text NOT NULL DEFAULT ''
);
