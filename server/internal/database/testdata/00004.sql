INSERT INTO location_fixes (user_id, recorded_at, received_at, lat, lon, accuracy_m)
VALUES ('00000000-0000-4000-8000-000000000002', '2027-03-01T11:00:00Z', '2027-03-01T11:00:00Z', 47.6062095, -122.3320708, 8);

INSERT INTO latest_positions (user_id, agency_id, recorded_at, lat, lon, accuracy_m)
VALUES ('00000000-0000-4000-8000-000000000002', '00000000-0000-4000-8000-000000000001', '2027-03-01T11:00:00Z', 47.6062095, -122.3320708, 8);

INSERT INTO tracking_configs (user_id, agency_id, enabled, interval_sec, locked_by_console, updated_by, updated_at, version, console_version, applied_version)
VALUES ('00000000-0000-4000-8000-000000000002', '00000000-0000-4000-8000-000000000001', true, 30, true, '00000000-0000-4000-8000-000000000002', '2027-03-01T11:00:00Z', 1, 1, 1);
