INSERT INTO event_counters (agency_id, last_sequence)
VALUES ('00000000-0000-4000-8000-000000000001', 1);

INSERT INTO events (agency_id, sequence, type, entity_id, entity_user_id, audience_conversation_id, audience_command, audience_agency)
VALUES ('00000000-0000-4000-8000-000000000001', 1, 'message.created', '00000000-0000-4000-8000-000000000006', '00000000-0000-0000-0000-000000000000', '00000000-0000-4000-8000-000000000005', false, false);

INSERT INTO conversations (id, agency_id, kind, team_id, last_sequence, last_message_at, created_at)
VALUES ('00000000-0000-4000-8000-000000000005', '00000000-0000-4000-8000-000000000001', 'team', '00000000-0000-4000-8000-000000000004', 1, '2027-03-01T11:00:00Z', '2027-03-01T11:00:00Z');

INSERT INTO conversation_members (conversation_id, user_id, delivered_sequence, read_sequence)
VALUES ('00000000-0000-4000-8000-000000000005', '00000000-0000-4000-8000-000000000002', 1, 0);

INSERT INTO messages (id, agency_id, conversation_id, sequence, sender_id, sender_kind, sender_name, body_ciphertext, ack_required, is_silent, recipient_ids, pending_ack_user_ids, created_at, received_at)
VALUES ('00000000-0000-4000-8000-000000000006', '00000000-0000-4000-8000-000000000001', '00000000-0000-4000-8000-000000000005', 1, '00000000-0000-4000-8000-000000000003', 'user', 'Bob Hale', '\x746573743a9639217a33693302acbaaa8a9ca6b86de2406db984eca197fe0cc5da0390820ea2d84433fbe67ed08d2a', true, false, ARRAY['00000000-0000-4000-8000-000000000002']::uuid[], '{}', '2027-03-01T11:00:00Z', '2027-03-01T11:00:00Z');

INSERT INTO acknowledgements (message_id, user_id, source, acked_at, received_at)
VALUES ('00000000-0000-4000-8000-000000000006', '00000000-0000-4000-8000-000000000002', 'watch', '2027-03-01T11:00:00Z', '2027-03-01T11:00:00Z');

INSERT INTO sessions (id, user_id, created_at, expires_at)
VALUES ('00000000-0000-4000-8000-000000000007', '00000000-0000-4000-8000-000000000002', '2027-03-01T11:00:00Z', '2028-03-01T00:00:00Z');

INSERT INTO sign_in_codes (user_id, code_hmac, expires_at)
VALUES ('00000000-0000-4000-8000-000000000003', '\x01', '2027-03-01T11:00:00Z');

INSERT INTO sign_in_attempts (account_hmac, kind, attempted_at)
VALUES ('\x01', 'wrong_code', '2027-03-01T11:00:00Z');

INSERT INTO outgoing_mail (id, recipient, subject, body_ciphertext, next_attempt_at, expires_at)
VALUES ('00000000-0000-4000-8000-000000000008', 'bob@example.org', 'Notice', '\x746573743a3ed8cd5b70d1b7b368a52e90dd7dd586c001ffa6ad104fb037cdf33c1e6cb9a494c4', '2028-03-01T00:00:00Z', '2028-03-01T00:00:00Z');
