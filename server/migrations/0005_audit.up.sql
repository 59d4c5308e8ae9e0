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
    bulk_batch_id   uuid
);
CREATE INDEX audit_events_workspace ON audit_events (workspace_id, at, id);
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
