-- +goose Up
CREATE TABLE accounts (
    id         uuid PRIMARY KEY,
    email      text NOT NULL UNIQUE,
    created_at timestamptz NOT NULL DEFAULT now()
);

-- Phones erase their data when told that their account was deleted, so that answer requires
-- this record. An account that is merely absent, as after a restore, does not qualify.
CREATE TABLE deleted_accounts (
    id         uuid PRIMARY KEY,
    expires_at timestamptz NOT NULL
);
CREATE INDEX deleted_accounts_expires_at ON deleted_accounts (expires_at);

CREATE TABLE sessions (
    id         uuid PRIMARY KEY,
    account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    expires_at timestamptz NOT NULL
);
CREATE INDEX sessions_account_id ON sessions (account_id);
CREATE INDEX sessions_expires_at ON sessions (expires_at);

CREATE TABLE sign_in_codes (
    email         text PRIMARY KEY,
    code_hash     bytea NOT NULL,
    attempt_count integer NOT NULL,
    expires_at    timestamptz NOT NULL
);

CREATE TABLE rate_limits (
    key_hash      text PRIMARY KEY,
    request_count integer NOT NULL,
    expires_at    timestamptz NOT NULL
);

CREATE TABLE assets (
    account_id   uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    kind         text NOT NULL CHECK (kind IN ('logo', 'signature', 'seal')),
    object_key   text NOT NULL,
    content_type text NOT NULL,
    etag         text NOT NULL,
    PRIMARY KEY (account_id, kind)
);

-- Objects that may exist in storage but that no asset references. The rows outlive their
-- account, so there is no foreign key.
CREATE TABLE orphaned_objects (
    object_key   text PRIMARY KEY,
    account_id   uuid NOT NULL,
    delete_after timestamptz NOT NULL
);
CREATE INDEX orphaned_objects_account_id ON orphaned_objects (account_id);

CREATE TABLE purchases (
    store                  text NOT NULL CHECK (store IN ('app_store', 'google_play')),
    purchase_id            text NOT NULL,
    account_id             uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    product_id             text NOT NULL,
    expires_at             timestamptz NOT NULL,
    is_revoked             boolean NOT NULL,
    is_replaced            boolean NOT NULL,
    period_started_at      timestamptz NOT NULL,
    observed_at            timestamptz NOT NULL,
    unacknowledged_receipt text NOT NULL,
    PRIMARY KEY (store, purchase_id)
);
CREATE INDEX purchases_account_id ON purchases (account_id);
CREATE INDEX purchases_unacknowledged ON purchases (observed_at) WHERE unacknowledged_receipt <> '';

-- +goose Down
DROP TABLE purchases, orphaned_objects, assets, rate_limits, sign_in_codes, sessions,
    deleted_accounts, accounts;
