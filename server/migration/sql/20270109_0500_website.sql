CREATE TABLE site_images (
    id uuid PRIMARY KEY,
    company_id uuid NOT NULL REFERENCES companies,
    name text NOT NULL,
    storage_key text NOT NULL,
    width integer NOT NULL,
    height integer NOT NULL,
    byte_count integer NOT NULL,
    deleted_at timestamptz,
    created_at timestamptz NOT NULL,
    UNIQUE (company_id, id)
);
CREATE INDEX ON site_images (company_id, created_at, id) WHERE deleted_at IS NULL;
CREATE INDEX ON site_images (deleted_at) WHERE deleted_at IS NOT NULL;

CREATE TABLE pages (
    id uuid PRIMARY KEY,
    company_id uuid NOT NULL REFERENCES companies,
    title text COLLATE natural_order NOT NULL,
    slug text NOT NULL,
    description text,
    cover_image_id uuid,
    body_md text NOT NULL,
    status text NOT NULL,
    published_at timestamptz,
    published_version integer,
    published_slug text,
    has_unpublished_changes boolean NOT NULL,
    deleted boolean NOT NULL,
    created_at timestamptz NOT NULL,
    updated_at timestamptz NOT NULL,
    search_text text GENERATED ALWAYS AS (normalize_text(
        title || ' ' || slug || ' ' || coalesce(description, '') || ' ' || body_md
    )) STORED,
    UNIQUE (company_id, id),
    CONSTRAINT pages__cover_image_id__not_found
        FOREIGN KEY (company_id, cover_image_id) REFERENCES site_images (company_id, id),
    CHECK (num_nonnulls(published_at, published_version, published_slug)
           = CASE status WHEN 'published' THEN 3 ELSE 0 END),
    CHECK (NOT deleted OR status = 'draft')
);
CREATE UNIQUE INDEX pages__slug__duplicate_slug ON pages (company_id, slug) WHERE NOT deleted;
-- A page keeps its public address while its draft has another slug.
CREATE UNIQUE INDEX pages__slug__slug_still_published ON pages (company_id, published_slug);
CREATE INDEX ON pages (company_id, title, id);

CREATE TABLE page_versions (
    id uuid PRIMARY KEY,
    company_id uuid NOT NULL,
    page_id uuid NOT NULL,
    number integer NOT NULL,
    title text NOT NULL,
    slug text NOT NULL,
    description text,
    cover_image_id uuid,
    body_md text NOT NULL,
    image_ids uuid[] NOT NULL,
    publisher_name text NOT NULL,
    published_at timestamptz NOT NULL,
    UNIQUE (page_id, number),
    FOREIGN KEY (company_id, page_id) REFERENCES pages (company_id, id),
    FOREIGN KEY (company_id, cover_image_id) REFERENCES site_images (company_id, id)
);
CREATE INDEX ON page_versions (company_id, slug);
ALTER TABLE pages ADD FOREIGN KEY (id, published_version) REFERENCES page_versions (page_id, number);

-- The current slug of each site, and every former slug of a site that has been published.
CREATE TABLE site_slugs (
    slug text PRIMARY KEY,
    company_id uuid NOT NULL REFERENCES companies,
    UNIQUE (company_id, slug)
);

CREATE TABLE sites (
    company_id uuid PRIMARY KEY REFERENCES companies,
    slug text NOT NULL,
    name text NOT NULL,
    description text,
    language text NOT NULL,
    accent_color text NOT NULL CHECK (accent_color ~ '^#[0-9A-F]{6}$'),
    theme text NOT NULL,
    logo_image_id uuid,
    email text,
    phone text,
    address text,
    home_page_id uuid,
    menu_page_ids uuid[] NOT NULL,
    footer_page_ids uuid[] NOT NULL,
    is_slug_reserved boolean NOT NULL,
    FOREIGN KEY (company_id, slug) REFERENCES site_slugs (company_id, slug),
    CONSTRAINT sites__logo_image_id__not_found
        FOREIGN KEY (company_id, logo_image_id) REFERENCES site_images (company_id, id),
    CONSTRAINT sites__home_page_id__not_found
        FOREIGN KEY (company_id, home_page_id) REFERENCES pages (company_id, id)
);
