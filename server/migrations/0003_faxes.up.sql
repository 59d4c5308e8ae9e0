CREATE TABLE faxes (
    id              uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    workspace_id    uuid NOT NULL REFERENCES workspaces ON DELETE CASCADE,
    provider_fax_id text NOT NULL DEFAULT '',
    direction       text NOT NULL CHECK (direction IN ('in', 'out')),
    -- E.164, or empty for an unknown sender.
    remote_number   text NOT NULL,
    station_id      text NOT NULL DEFAULT '',
    pages           integer NOT NULL,
    received_at     timestamptz NOT NULL,
    status          text NOT NULL,
    category        text NOT NULL,
    category_manual boolean NOT NULL DEFAULT false,
    archived        boolean NOT NULL DEFAULT false,
    hidden          boolean NOT NULL DEFAULT false,
    viewed_by       uuid,
    assignee_id     uuid,
    -- An array of {pageNumber, degrees}.
    page_rotations  jsonb NOT NULL DEFAULT '[]',
    -- The value of workspaces.version in the transaction of the last change.
    version         bigint NOT NULL,
    updated_at      timestamptz NOT NULL DEFAULT now()
);
CREATE UNIQUE INDEX faxes_provider_fax ON faxes (workspace_id, provider_fax_id) WHERE direction = 'in';
CREATE INDEX faxes_version ON faxes (workspace_id, version);
CREATE INDEX faxes_remote_number ON faxes (workspace_id, remote_number, direction, received_at, id);
CREATE INDEX faxes_spam_number ON faxes (workspace_id, remote_number) WHERE direction = 'in' AND category = 'Spam';

-- One index for each list filter, so that a page costs the same however rare its faxes are.
-- Each predicate equals a condition in internal/fax/list.go.
CREATE INDEX faxes_filter_all ON faxes (workspace_id, received_at, id)
    WHERE direction = 'in' AND NOT archived AND NOT hidden;
CREATE INDEX faxes_filter_new ON faxes (workspace_id, received_at, id)
    WHERE status = 'New' AND NOT archived AND NOT hidden;
CREATE INDEX faxes_filter_awaiting_reply ON faxes (workspace_id, received_at, id)
    WHERE status IN ('New', 'Viewed') AND NOT archived AND NOT hidden;
CREATE INDEX faxes_filter_mine ON faxes (assignee_id, received_at, id)
    WHERE assignee_id IS NOT NULL AND direction = 'in' AND NOT archived AND NOT hidden;
CREATE INDEX faxes_filter_spam ON faxes (workspace_id, received_at, id) WHERE direction = 'in' AND category = 'Spam';
CREATE INDEX faxes_filter_archived ON faxes (workspace_id, received_at, id) WHERE direction = 'in' AND archived;
CREATE INDEX faxes_filter_hidden ON faxes (workspace_id, received_at, id) WHERE direction = 'in' AND hidden;
CREATE INDEX faxes_filter_sent ON faxes (workspace_id, received_at, id) WHERE direction = 'out';
CREATE INDEX faxes_filter_sent_in_progress ON faxes (workspace_id, received_at, id)
    WHERE status IN ('NewlySent', 'Transmitting');
CREATE INDEX faxes_filter_sent_completed ON faxes (workspace_id, received_at, id) WHERE status = 'Completed';
CREATE INDEX faxes_filter_sent_failed ON faxes (workspace_id, received_at, id)
    WHERE status = 'Failed' AND NOT archived;

CREATE TABLE fax_documents (
    fax_id         uuid NOT NULL REFERENCES faxes ON DELETE CASCADE,
    format         text NOT NULL CHECK (format IN ('pdf', 'tiff')),
    content_cipher bytea NOT NULL,
    -- The readable pages of a document from the provider. It is 0 for any other document.
    page_count     integer NOT NULL DEFAULT 0,
    PRIMARY KEY (fax_id, format)
);
-- Ciphertext does not compress.
ALTER TABLE fax_documents ALTER content_cipher SET STORAGE EXTERNAL;

CREATE TABLE reply_presences (
    fax_id     uuid NOT NULL REFERENCES faxes ON DELETE CASCADE,
    member_id  uuid NOT NULL REFERENCES members ON DELETE CASCADE,
    expires_at timestamptz NOT NULL,
    PRIMARY KEY (fax_id, member_id)
);

CREATE TABLE senders (
    workspace_id     uuid NOT NULL REFERENCES workspaces ON DELETE CASCADE,
    number           text NOT NULL,
    name             text NOT NULL,
    organisation     text NOT NULL,
    voice_number     text,
    reply_fax_number text,
    PRIMARY KEY (workspace_id, number)
);
CREATE INDEX senders_organisation ON senders (workspace_id, lower(organisation));

CREATE TABLE provider_polls (
    workspace_id     uuid PRIMARY KEY REFERENCES workspaces ON DELETE CASCADE,
    -- Until this time a poll is queued or running, or the provider has asked for a delay.
    lease_until      timestamptz NOT NULL,
    -- A poll was requested after the current one began.
    is_requested     boolean NOT NULL DEFAULT false,
    -- The provider account that the next two columns describe.
    provider_user_id text NOT NULL,
    -- Faxes from before this time are history.
    connected_at     timestamptz NOT NULL,
    -- Every fax that the provider listed at this time is stored, or is left to a queued import.
    scanned_at       timestamptz
);

CREATE TABLE spam_numbers (
    id           uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    workspace_id uuid NOT NULL REFERENCES workspaces ON DELETE CASCADE,
    number       text NOT NULL,
    added_by     uuid NOT NULL,
    at           timestamptz NOT NULL DEFAULT now(),
    UNIQUE (workspace_id, number)
);

CREATE TABLE exclusions (
    id                   uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    workspace_id         uuid NOT NULL REFERENCES workspaces ON DELETE CASCADE,
    number               text,
    organisation         text,
    organisation_numbers text[] NOT NULL DEFAULT '{}',
    CHECK (num_nonnulls(number, organisation) = 1)
);
CREATE UNIQUE INDEX exclusions_entry ON exclusions (workspace_id, coalesce(number, ''), coalesce(lower(organisation), ''));

CREATE VIEW protected_numbers AS
    SELECT workspace_id, id AS exclusion_id, number FROM exclusions WHERE number IS NOT NULL
    UNION ALL
    SELECT workspace_id, id, unnest(organisation_numbers) FROM exclusions
    UNION ALL
    SELECT workspace_id, exclusions.id, senders.number FROM exclusions JOIN senders USING (workspace_id)
    WHERE lower(senders.organisation) = lower(exclusions.organisation);
