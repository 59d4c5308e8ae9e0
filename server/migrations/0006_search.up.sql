-- Texts are encrypted. A terms column is not: it holds a text's distinct words, without their order.

CREATE TABLE notes (
    -- Also the id of the note's audit event.
    id              uuid PRIMARY KEY,
    fax_id          uuid NOT NULL REFERENCES faxes ON DELETE CASCADE,
    idempotency_key uuid NOT NULL,
    by_member       uuid NOT NULL,
    at              timestamptz NOT NULL,
    text_cipher     bytea NOT NULL,
    terms           tsvector NOT NULL,
    UNIQUE (fax_id, idempotency_key)
);

CREATE TABLE page_texts (
    fax_id      uuid NOT NULL REFERENCES faxes ON DELETE CASCADE,
    page_number integer NOT NULL,
    text_cipher bytea NOT NULL,
    terms       tsvector NOT NULL,
    PRIMARY KEY (fax_id, page_number)
);

-- All the terms of a fax in one row, so that the words of a query can match on different pages.
CREATE TABLE search_entries (
    fax_id       uuid PRIMARY KEY REFERENCES faxes ON DELETE CASCADE,
    workspace_id uuid NOT NULL,
    received_at  timestamptz NOT NULL,
    terms        tsvector NOT NULL
);
CREATE INDEX search_entries_time ON search_entries (workspace_id, received_at, fax_id);
-- Every search reads the whole pending list, so it is kept small (kilobytes).
CREATE INDEX search_entries_terms ON search_entries USING gin (terms) WITH (gin_pending_list_limit = 256);
