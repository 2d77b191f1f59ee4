DROP TABLE sync_rows;
ALTER TABLE users DROP COLUMN sync_sequence, DROP COLUMN sync_schema_version;
