ALTER TABLE users
    ADD COLUMN sync_sequence       bigint NOT NULL DEFAULT 0,
    ADD COLUMN sync_schema_version smallint NOT NULL DEFAULT 1;

-- The latest version of each synced row. A null payload is a tombstone.
CREATE TABLE sync_rows (
    user_id    uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    row_id     uuid NOT NULL,
    sequence   bigint NOT NULL,
    updated_at bigint NOT NULL,
    table_name text NOT NULL,
    payload    jsonb,
    PRIMARY KEY (user_id, table_name, row_id)
);

-- Every sequence number is positive. The predicate hides this index from lookups by primary key: for a user who is
-- missing from the table statistics, the planner would choose it and read all of that user's rows for each lookup.
CREATE UNIQUE INDEX sync_rows_sequence_index ON sync_rows (user_id, sequence) WHERE sequence > 0;
