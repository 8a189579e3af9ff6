-- Serves the sum of a company's stored bytes.
CREATE INDEX ON attachments (company_id) INCLUDE (byte_count);
