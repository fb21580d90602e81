INSERT INTO integrations (id, agency_id, name, kind, key_hash, time_zone, priority_table, speed_unit, auto_close_seconds, created_at)
VALUES ('00000000-0000-4000-8000-000000000009', '00000000-0000-4000-8000-000000000001', 'Dispatch', 'dispatch', '\x01', 'UTC', '{"1": "critical"}', 'knots', 43200, '2027-03-01T11:00:00Z');

INSERT INTO incidents (id, agency_id, integration_id, external_id, is_tombstone, status, priority, is_exercise, details_ciphertext, reported_at, updated_at, last_activity_at, version)
VALUES ('00000000-0000-4000-8000-000000000010', '00000000-0000-4000-8000-000000000001', '00000000-0000-4000-8000-000000000009', 'F-1', false, 'active', 'high', false, '\x746573743a96484ef9dd92d7a755ed08916c26d09ffaf35eb6cfe0970c38ea288629e0be0b5f1458c6ed9346e51c1a3ef834960049c7a60a11a3833944bf972b60c5d4c1ec3d', '2027-03-01T11:00:00Z', '2027-03-01T11:00:00Z', '2027-03-01T11:00:00Z', 1);

INSERT INTO incident_units (incident_id, unit_index, name, status, changed_at, is_set_by_responder)
VALUES ('00000000-0000-4000-8000-000000000010', 0, 'Engine 7', 'onScene', '2027-03-01T11:00:00Z', true);

INSERT INTO incident_dispatches (message_id, incident_id, unit_name)
VALUES ('00000000-0000-4000-8000-000000000006', '00000000-0000-4000-8000-000000000010', 'Engine 7');

INSERT INTO incident_aliases (integration_id, identifier, incident_id)
VALUES ('00000000-0000-4000-8000-000000000009', 'alert-1', '00000000-0000-4000-8000-000000000010');

INSERT INTO incident_digests (integration_id, digest, incident_id, received_at)
VALUES ('00000000-0000-4000-8000-000000000009', '\x01', '00000000-0000-4000-8000-000000000010', '2027-03-01T11:00:00Z');

INSERT INTO vehicles (id, agency_id, integration_id, external_id, unit, lat, lon, recorded_at)
VALUES ('00000000-0000-4000-8000-000000000011', '00000000-0000-4000-8000-000000000001', '00000000-0000-4000-8000-000000000009', 'truck-7', 'Engine 7', 47.6062095, -122.3320708, '2027-03-01T11:00:00Z');

INSERT INTO vehicle_positions (vehicle_id, recorded_at, lat, lon)
VALUES ('00000000-0000-4000-8000-000000000011', '2027-03-01T11:00:00Z', 47.6062095, -122.3320708);

INSERT INTO webhook_endpoints (id, agency_id, name, target_ciphertext, event_types, allowed_networks, created_at, disabled_at)
VALUES ('00000000-0000-4000-8000-000000000012', '00000000-0000-4000-8000-000000000001', 'Records', '\x746573743ae8e5e4b48b19df102fea2e5e75960fe7c840bec601066e2dae1c133301ad', '{hr_alert.raised}', '{}', '2027-03-01T11:00:00Z', '2027-03-01T11:00:00Z');

INSERT INTO webhook_deliveries (id, endpoint_id, event_type, body_ciphertext, state, next_attempt_at, created_at)
VALUES ('00000000-0000-4000-8000-000000000013', '00000000-0000-4000-8000-000000000012', 'hr_alert.raised', '\x746573743a1a2865668bb7adb51e27cb5b257dd5b719ce42797a63e382adf2543147a7', 'delivered', '2027-03-01T11:00:00Z', '2027-03-01T11:00:00Z');
