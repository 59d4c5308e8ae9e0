-- Both tables outlive the fax and the member, so they have no foreign key and no fax content.

CREATE TABLE audit_events (
    id              uuid PRIMARY KEY,
    workspace_id    uuid NOT NULL,
    kind            text NOT NULL,
    at              timestamptz NOT NULL,
    actor_id        uuid,
    actor_name      text NOT NULL,
    fax_id          uuid,
    remote_number   text NOT NULL,
    pages           integer NOT NULL,
    method          text,
    category        text,
    detail          text NOT NULL,
    outbound_fax_id uuid,
    bulk_batch_id   uuid,
    event_group     text NOT NULL GENERATED ALWAYS AS (CASE
        WHEN kind IN ('replied', 'reply_failed') THEN 'replies'
        WHEN kind IN ('marked_spam', 'unmarked_spam', 'spam_number_added', 'spam_number_removed',
            'exclusion_added', 'exclusion_removed') THEN 'spam'
        WHEN kind IN ('assigned', 'unassigned', 'noted', 'sender_named', 'sender_removed') THEN 'team'
        WHEN kind IN ('send_queued', 'send_completed', 'send_failed', 'send_cancelled', 'send_retried',
            'forwarded') THEN 'sending'
        WHEN kind IN ('downloaded', 'exported') THEN 'downloads'
        ELSE 'status'
    END) STORED
);
CREATE INDEX audit_events_workspace ON audit_events (workspace_id, at, id);
CREATE INDEX audit_events_group ON audit_events (workspace_id, event_group, at, id);
CREATE INDEX audit_events_actor ON audit_events (workspace_id, actor_id, at, id) WHERE actor_id IS NOT NULL;
CREATE INDEX audit_events_actor_group ON audit_events (workspace_id, actor_id, event_group, at, id) WHERE actor_id IS NOT NULL;
CREATE INDEX audit_events_fax ON audit_events (fax_id, at, id);

-- Also the tombstone that sync reports and that stops a second import.
CREATE TABLE deleted_fax_logs (
    id              uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    workspace_id    uuid NOT NULL,
    fax_id          uuid NOT NULL UNIQUE,
    provider_fax_id text NOT NULL,
    direction       text NOT NULL,
    remote_number   text NOT NULL,
    received_at     timestamptz NOT NULL,
    pages           integer NOT NULL,
    category        text NOT NULL,
    deleted_by      uuid NOT NULL,
    deleted_by_name text NOT NULL,
    deleted_at      timestamptz NOT NULL DEFAULT now(),
    version         bigint NOT NULL
);
CREATE INDEX deleted_fax_logs_workspace ON deleted_fax_logs (workspace_id, deleted_at, id);
CREATE INDEX deleted_fax_logs_actor ON deleted_fax_logs (workspace_id, deleted_by, deleted_at, id);
CREATE INDEX deleted_fax_logs_time ON deleted_fax_logs (deleted_at);
CREATE INDEX deleted_fax_logs_version ON deleted_fax_logs (workspace_id, version);
CREATE INDEX deleted_fax_logs_provider_fax ON deleted_fax_logs (workspace_id, provider_fax_id);

CREATE FUNCTION refuse_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    RAISE EXCEPTION '% is append-only: % refused', TG_TABLE_NAME, TG_OP;
END $$;

CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON audit_events
    FOR EACH STATEMENT EXECUTE FUNCTION refuse_change();
CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON deleted_fax_logs
    FOR EACH STATEMENT EXECUTE FUNCTION refuse_change();
