INSERT INTO agencies (id, code, name, created_at)
VALUES ('00000000-0000-4000-8000-000000000001', 'HARBOR', 'Harbor County Fire', '2027-03-01T11:00:00Z');

INSERT INTO licenses (agency_id, type, status, expires_at, updated_at)
VALUES ('00000000-0000-4000-8000-000000000001', 'annual', 'active', '2028-03-01T00:00:00Z', '2027-03-01T11:00:00Z');

INSERT INTO users (id, agency_id, email, display_name, role, unit, created_at)
VALUES ('00000000-0000-4000-8000-000000000002', '00000000-0000-4000-8000-000000000001', 'ana@example.org', 'Ana Díaz', 'admin', 'Engine 7', '2027-03-01T11:00:00Z');

INSERT INTO users (id, agency_id, email, display_name, role, unit, created_at)
VALUES ('00000000-0000-4000-8000-000000000003', '00000000-0000-4000-8000-000000000001', 'bob@example.org', 'Bob Hale', 'responder', '', '2027-03-01T11:00:00Z');

INSERT INTO teams (id, agency_id, name, conversation_id)
VALUES ('00000000-0000-4000-8000-000000000004', '00000000-0000-4000-8000-000000000001', 'North', '00000000-0000-4000-8000-000000000005');

INSERT INTO team_members (team_id, user_id)
VALUES ('00000000-0000-4000-8000-000000000004', '00000000-0000-4000-8000-000000000002');
