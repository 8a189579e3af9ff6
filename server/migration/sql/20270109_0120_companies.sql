CREATE TABLE companies (
    id uuid PRIMARY KEY,
    name text COLLATE natural_order NOT NULL,
    sector text NOT NULL,
    country text NOT NULL,
    time_zone text NOT NULL,
    modules jsonb NOT NULL,
    created_at timestamptz NOT NULL
);

CREATE TABLE memberships (
    id uuid PRIMARY KEY,
    company_id uuid NOT NULL REFERENCES companies,
    user_id uuid REFERENCES users,
    email text NOT NULL,
    role text NOT NULL,
    status text NOT NULL,
    deleted boolean NOT NULL,
    invited_at timestamptz,
    created_at timestamptz NOT NULL,
    UNIQUE (company_id, id),
    UNIQUE (user_id, company_id),
    CHECK (status <> 'active' OR user_id IS NOT NULL)
);
CREATE UNIQUE INDEX memberships__email__already_member ON memberships (company_id, email) WHERE NOT deleted;
CREATE INDEX ON memberships (email) WHERE user_id IS NULL;
