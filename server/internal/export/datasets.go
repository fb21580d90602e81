package export

// dataset is one file. Its query is streamed, which sqlc's generated code cannot do. The column
// names become the field names. A bytea column is decrypted with the first column as the row id.
type dataset struct {
	name            string
	query           string
	isPlaintextJSON bool
}

var datasets = []dataset{
	{name: "users", query: `
		SELECT id, email, display_name AS "displayName", role, unit, is_active AS "isActive"
		FROM users WHERE agency_id = @agency_id ORDER BY email`},
	{name: "messages", query: `
		SELECT messages.id, messages.conversation_id AS "conversationId", conversations.kind AS "conversationKind",
			teams.name AS "teamName", conversations.incident_id AS "incidentId", sequence,
			sender_id AS "senderId", sender_kind AS "senderKind", sender_name AS "senderName", body_ciphertext AS body,
			ack_required AS "ackRequired", media_id AS "mediaId", to_jsonb(recipient_ids) AS "recipientIds",
			messages.created_at AS "createdAt", received_at AS "receivedAt"
		FROM messages
		JOIN conversations ON conversations.id = messages.conversation_id
		LEFT JOIN teams ON teams.id = conversations.team_id
		WHERE messages.agency_id = @agency_id AND received_at >= @from AND received_at < @to
		ORDER BY received_at, messages.conversation_id, sequence`},
	{name: "acknowledgements", query: `
		SELECT message_id AS "messageId", user_id AS "userId", display_name AS "userName", source,
			acked_at AS "ackedAt", received_at AS "receivedAt"
		FROM acknowledgements JOIN users ON users.id = user_id
		WHERE agency_id = @agency_id AND received_at >= @from AND received_at < @to
		ORDER BY received_at, message_id, user_id`},
	{name: "media", query: `
		SELECT id, author_id AS "authorId", conversation_id AS "conversationId", type, caption_ciphertext AS caption,
			lat, lon, captured_at AS "capturedAt", uploaded_at AS "uploadedAt"
		FROM media_items
		WHERE agency_id = @agency_id AND uploaded_at >= @from AND uploaded_at < @to
		ORDER BY sequence`},
	// The lateral subquery reads one range of the primary key per user, and never the whole table.
	{name: "fixes", query: `
		SELECT user_id AS "userId", display_name AS "userName", lat, lon, accuracy_m AS "accuracyM", heading,
			battery_pct AS "batteryPct", recorded_at AS "recordedAt", received_at AS "receivedAt"
		FROM users, LATERAL (
			SELECT * FROM location_fixes WHERE user_id = users.id AND recorded_at >= @from AND recorded_at < @to ORDER BY recorded_at
		) AS fixes
		WHERE agency_id = @agency_id
		ORDER BY users.id, recorded_at`},
	{name: "vehicle-positions", query: `
		SELECT vehicle_id AS "vehicleId", external_id AS "externalId", unit, history.lat, history.lon,
			history.speed_mps AS "speedMps", history.heading, history.accuracy_m AS "accuracyM", history.recorded_at AS "recordedAt"
		FROM vehicles JOIN vehicle_positions AS history ON history.vehicle_id = vehicles.id
		WHERE agency_id = @agency_id AND history.recorded_at >= @from AND history.recorded_at < @to
		ORDER BY vehicle_id, history.recorded_at`},
	{name: "incidents", isPlaintextJSON: true, query: `
		SELECT id, external_id AS "externalId", status, priority, is_exercise AS "isExercise", details_ciphertext AS details,
			(
				SELECT coalesce(jsonb_agg(
					jsonb_build_object('name', name, 'status', incident_units.status, 'changedAt', changed_at) ORDER BY unit_index
				), '[]')
				FROM incident_units WHERE incident_id = incidents.id
			) AS units,
			conversation_id AS "conversationId", reported_at AS "reportedAt", updated_at AS "updatedAt", closed_at AS "closedAt"
		FROM incidents
		WHERE agency_id = @agency_id AND NOT is_tombstone AND reported_at < @to AND (closed_at IS NULL OR closed_at >= @from)
		ORDER BY reported_at, id`},
	{name: "hr-alerts", query: `
		SELECT hr_alerts.id, user_id AS "userId", display_name AS "userName", kind, bpm, raised_at AS "raisedAt",
			acknowledged_by AS "acknowledgedBy", acknowledged_at AS "acknowledgedAt"
		FROM hr_alerts JOIN users ON users.id = user_id
		WHERE hr_alerts.agency_id = @agency_id AND raised_at >= @from AND raised_at < @to
		ORDER BY raised_at, hr_alerts.id`},
	{name: "audit-log", query: `
		SELECT occurred_at AS "occurredAt", actor, action, target_id AS "targetId", details
		FROM audit_entries
		WHERE agency_id = @agency_id AND occurred_at >= @from AND occurred_at < @to
		ORDER BY occurred_at, id`},
}
