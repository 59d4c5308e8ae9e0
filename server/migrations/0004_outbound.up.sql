CREATE TABLE bulk_batches (
    id              uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    workspace_id    uuid NOT NULL REFERENCES workspaces ON DELETE CASCADE,
    idempotency_key uuid NOT NULL,
    created_by      uuid NOT NULL,
    cover_text      text NOT NULL,
    fax_ids         uuid[] NOT NULL,
    created_at      timestamptz NOT NULL DEFAULT now(),
    UNIQUE (workspace_id, idempotency_key)
);

-- The details of a faxes row whose direction is 'out'.
CREATE TABLE outbound_faxes (
    fax_id                 uuid PRIMARY KEY REFERENCES faxes ON DELETE CASCADE,
    bulk_batch_id          uuid REFERENCES bulk_batches ON DELETE CASCADE,
    sent_by                uuid NOT NULL,
    sent_by_name           text NOT NULL,
    recipient_name         text NOT NULL,
    recipient_organisation text NOT NULL,
    cover_text             text,
    attachment_names       text[] NOT NULL,
    error                  text,
    -- Recorded on completion, for the delivery confirmation.
    from_name              text,
    from_number            text,
    completed_at           timestamptz,
    duration_seconds       integer
);
CREATE INDEX outbound_faxes_bulk_batch ON outbound_faxes (bulk_batch_id) WHERE bulk_batch_id IS NOT NULL;

-- One row for each request to send or retry a fax. Its id is the provider's client_reference_id.
-- The row outlives a deleted fax, so that a late repeat of the request sends nothing.
CREATE TABLE send_attempts (
    id                  uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    workspace_id        uuid NOT NULL REFERENCES workspaces ON DELETE CASCADE,
    fax_id              uuid NOT NULL,
    attempt_number      integer NOT NULL,
    idempotency_key     uuid,
    requested_by        uuid NOT NULL,
    to_number           text NOT NULL,
    phase               text NOT NULL DEFAULT 'queued'
        CHECK (phase IN ('queued', 'submitted', 'accepted', 'unconfirmed', 'finished')),
    provider_fax_id     text NOT NULL DEFAULT '',
    is_cancel_requested boolean NOT NULL DEFAULT false,
    created_at          timestamptz NOT NULL DEFAULT clock_timestamp(),
    submitted_at        timestamptz,
    document_sha256     bytea,
    UNIQUE (fax_id, attempt_number),
    UNIQUE (workspace_id, idempotency_key)
);
CREATE INDEX send_attempts_active ON send_attempts (workspace_id, to_number)
    WHERE phase IN ('queued', 'submitted', 'accepted');

CREATE TABLE reply_events (
    id              uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    workspace_id    uuid NOT NULL,
    fax_id          uuid NOT NULL REFERENCES faxes ON DELETE CASCADE,
    idempotency_key uuid,
    method          text NOT NULL CHECK (method IN ('fax', 'phone', 'text')),
    by_member       uuid NOT NULL,
    by_member_name  text NOT NULL,
    at              timestamptz NOT NULL,
    outbound_fax_id uuid,
    bulk_batch_id   uuid,
    is_failed       boolean NOT NULL DEFAULT false,
    -- The value of workspaces.version when the reply last began to stand.
    version         bigint NOT NULL,
    UNIQUE (workspace_id, idempotency_key)
);
CREATE INDEX reply_events_fax ON reply_events (fax_id, at);
CREATE INDEX reply_events_outbound_fax ON reply_events (outbound_fax_id) WHERE outbound_fax_id IS NOT NULL;

CREATE TABLE outbound_previews (
    id             uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    -- A member keeps only the newest preview.
    member_id      uuid NOT NULL UNIQUE REFERENCES members ON DELETE CASCADE,
    content_cipher bytea NOT NULL,
    created_at     timestamptz NOT NULL DEFAULT now()
);
