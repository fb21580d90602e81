INSERT INTO audit_entries (agency_id, occurred_at, actor, action, details)
VALUES ('00000000-0000-4000-8000-000000000001', '2027-03-01T11:00:00Z', 'cli:operator', 'agency.created', '{"code": "HARBOR"}');

INSERT INTO license_changes (agency_id, type, status, expires_at, changed_at, changed_by)
VALUES ('00000000-0000-4000-8000-000000000001', 'annual', 'active', '2028-03-01T00:00:00Z', '2027-03-01T11:00:00Z', 'cli:operator');

INSERT INTO license_notices (user_id, expires_at, kind, created_at)
VALUES ('00000000-0000-4000-8000-000000000002', '2027-03-01T11:00:00Z', 'expired', '2027-03-01T11:00:00Z');
