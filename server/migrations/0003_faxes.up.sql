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
CREATE INDEX faxes_remote_number ON faxes (workspace_id, remote_number, received_at, id);

CREATE TABLE fax_documents (
    fax_id         uuid NOT NULL REFERENCES faxes ON DELETE CASCADE,
    format         text NOT NULL CHECK (format IN ('pdf', 'tiff')),
    content_cipher bytea NOT NULL,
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
