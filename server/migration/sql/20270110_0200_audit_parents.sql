-- Earlier entries keep no parent and no units, because audit entries never change.
ALTER TABLE audit_entries ADD parent_entity text, ADD parent_id uuid, ADD units jsonb NOT NULL DEFAULT '{}';
CREATE INDEX ON audit_entries (company_id, parent_id, at, id) WHERE parent_id IS NOT NULL;
