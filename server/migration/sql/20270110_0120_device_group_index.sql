-- Yields the group names in order, without reading or sorting the devices.
CREATE INDEX ON devices (company_id, group_name) WHERE NOT archived;
