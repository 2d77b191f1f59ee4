CREATE TABLE users (
    id            uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    email         text NOT NULL UNIQUE,
    password_hash text NOT NULL,
    created_at    timestamptz NOT NULL DEFAULT now()
);

-- A token is valid only while the session that it names exists.
CREATE TABLE sessions (
    id         uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id    uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    expires_at timestamptz NOT NULL
);
CREATE INDEX sessions_user_id_index ON sessions (user_id);

-- The digits are not stored: they are derived from id and the token secret.
CREATE TABLE verification_codes (
    id            uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    email         text NOT NULL,
    purpose       text NOT NULL,
    language      text NOT NULL,
    attempt_count integer NOT NULL DEFAULT 0,
    expires_at    timestamptz NOT NULL,
    UNIQUE (email, purpose)
);

-- Unlogged, so that counting a request needs no disk flush. A database crash resets the counters.
CREATE UNLOGGED TABLE rate_limit_counters (
    key_hash      bytea PRIMARY KEY,
    request_count bigint NOT NULL,
    expires_at    timestamptz NOT NULL
);
