CREATE TABLE workspaces (
    id                    uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    name                  text NOT NULL,
    time_zone             text NOT NULL,
    fax_number            text NOT NULL,
    app_id                text NOT NULL,
    user_id               text NOT NULL,
    api_key_cipher        bytea NOT NULL,
    owner_id              uuid NOT NULL UNIQUE REFERENCES accounts,
    created_at            timestamptz NOT NULL DEFAULT now(),
    webhook_secret        text NOT NULL UNIQUE,
    is_credential_refused boolean NOT NULL DEFAULT false,
    last_checked_at       timestamptz,
    downloads_enabled     boolean NOT NULL DEFAULT false,
    download_format       text NOT NULL DEFAULT 'pdf' CHECK (download_format IN ('pdf', 'tiff')),
    cover_sheet_text      text NOT NULL DEFAULT E'Hello {sender},\nThank you for your fax of {date}. We have received it and will be in touch shortly.',
    sms_template          text NOT NULL DEFAULT 'Hello {sender}, we received your fax of {date}. Thank you.',
    -- Incremented under this row's lock by every change that clients sync.
    version               bigint NOT NULL DEFAULT 0,
    -- The version of the last change to anything but a fax.
    metadata_version      bigint NOT NULL DEFAULT 0,
    CONSTRAINT workspaces_provider_account UNIQUE (app_id, user_id)
);

CREATE FUNCTION notify_workspace_version() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    PERFORM pg_notify('workspace_versions', NEW.id || ' ' || NEW.version);
    RETURN NULL;
END $$;

CREATE TRIGGER notify_version AFTER UPDATE OF version ON workspaces
    FOR EACH ROW EXECUTE FUNCTION notify_workspace_version();

-- A row without account_id is a pending invitation. The role is derived from workspaces.owner_id.
CREATE TABLE members (
    id                    uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    workspace_id          uuid NOT NULL REFERENCES workspaces ON DELETE CASCADE,
    account_id            uuid UNIQUE REFERENCES accounts ON DELETE CASCADE,
    invited_email         text NOT NULL,
    invited_at            timestamptz NOT NULL DEFAULT now(),
    joined_at             timestamptz,
    swipe_actions         text[] NOT NULL DEFAULT '{fax,call,text,archive}',
    favourite_countries   text[] NOT NULL DEFAULT '{}',
    contacts_matching     boolean NOT NULL DEFAULT true,
    notifications_enabled boolean NOT NULL DEFAULT true,
    UNIQUE (workspace_id, invited_email)
);
CREATE INDEX members_invitations ON members (invited_email) WHERE account_id IS NULL;

-- Issuing a token invalidates the previous one, so all instances share one per (app ID, API key).
CREATE TABLE provider_tokens (
    credential_hash bytea PRIMARY KEY,
    token_cipher    bytea,
    expires_at      timestamptz NOT NULL DEFAULT now(),
    -- Until this time, one instance is requesting a new token.
    lease_until     timestamptz NOT NULL
);
