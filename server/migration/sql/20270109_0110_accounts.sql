CREATE TABLE users (
    id uuid PRIMARY KEY,
    auth_subject text NOT NULL UNIQUE,
    email text NOT NULL UNIQUE,
    display_name text NOT NULL,
    locale text NOT NULL,
    created_at timestamptz NOT NULL
);

CREATE TABLE sessions (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users,
    token_hash bytea NOT NULL UNIQUE,
    device_name text,
    created_at timestamptz NOT NULL,
    last_used_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);

CREATE TABLE sign_in_challenges (
    id uuid PRIMARY KEY,
    email text NOT NULL,
    locale text NOT NULL,
    code_hash bytea NOT NULL,
    link_token_hash bytea NOT NULL UNIQUE,
    client_network text NOT NULL,
    failed_attempt_count integer NOT NULL,
    consumed boolean NOT NULL,
    created_at timestamptz NOT NULL
);
CREATE INDEX ON sign_in_challenges (email, created_at);
CREATE INDEX ON sign_in_challenges (client_network, created_at) WHERE NOT consumed;
