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

-- One row for each sign-in e-mail. The hashes are keyed, so a copy of the database reveals no code.
CREATE TABLE sign_in_tokens (
    token_hash    bytea PRIMARY KEY,
    email         text NOT NULL,
    code_hash     bytea NOT NULL,
    attempt_count integer NOT NULL DEFAULT 0,
    expires_at    timestamptz NOT NULL
);
CREATE INDEX sign_in_tokens_email ON sign_in_tokens (email);

CREATE TABLE rate_limits (
    key_hash      bytea PRIMARY KEY,
    request_count integer NOT NULL,
    expires_at    timestamptz NOT NULL
);

CREATE TABLE devices (
    session_id uuid PRIMARY KEY REFERENCES sessions ON DELETE CASCADE,
    token      text NOT NULL,
    platform   text NOT NULL CHECK (platform IN ('ios', 'android'))
);
-- A hash index, because a token can be longer than a B-tree entry.
CREATE INDEX devices_token ON devices USING hash (token);

-- The devices that were notified of an event, so that a repeated job skips them.
CREATE TABLE notification_deliveries (
    event_key  text NOT NULL,
    session_id uuid NOT NULL,
    created_at timestamptz NOT NULL DEFAULT now(),
    PRIMARY KEY (event_key, session_id)
);

-- The state (none, trial, active or expired) is derived from the two dates.
CREATE TABLE subscriptions (
    account_id     uuid PRIMARY KEY REFERENCES accounts ON DELETE CASCADE,
    -- Never returns to NULL, which limits the account to one trial.
    trial_ends_at  timestamptz,
    period_ends_at timestamptz,
    is_cancelled   boolean NOT NULL DEFAULT false,
    product_id     text NOT NULL DEFAULT '',
    -- The account that billing events name. It differs from account_id after a transfer of ownership.
    purchaser_id   uuid,
    last_event_at  timestamptz
);
CREATE INDEX subscriptions_purchaser ON subscriptions (purchaser_id);

CREATE TABLE expiry_warnings (
    account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    ends_at    timestamptz NOT NULL,
    day_count  integer NOT NULL,
    PRIMARY KEY (account_id, ends_at, day_count)
);
