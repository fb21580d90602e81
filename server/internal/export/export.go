// Package export writes an agency's movement and communication records for a time range.
package export

import (
	"bufio"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"os"
	"path/filepath"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"readback/internal/audit"
	"readback/internal/core"
	"readback/internal/encryption"
)

// Request selects the records from From, inclusive, to To, exclusive.
type Request struct {
	AgencyID uuid.UUID
	From     time.Time
	To       time.Time
	Format   Format
	// OutputDirectory must not exist.
	OutputDirectory string
}

// File is one written file.
type File struct {
	Name        string `json:"name"`
	RecordCount int    `json:"recordCount"`
}

// Write creates request.OutputDirectory, readable only by its owner, with one file per dataset. All
// files show the same instant of the database. A failed export leaves no directory.
func Write(ctx context.Context, dependencies core.Dependencies, actor audit.Actor, request Request) ([]File, error) {
	if err := os.Mkdir(request.OutputDirectory, 0o700); err != nil {
		return nil, fmt.Errorf("create a new output directory: %w", err)
	}
	files, err := writeFiles(ctx, dependencies, actor, request)
	if err != nil {
		return nil, errors.Join(err, os.RemoveAll(request.OutputDirectory))
	}
	return files, nil
}

func writeFiles(ctx context.Context, dependencies core.Dependencies, actor audit.Actor, request Request) ([]File, error) {
	// The entry is committed first, so that an interrupted export is audited too.
	err := audit.Record(ctx, dependencies.Queries, audit.Entry{
		AgencyID: request.AgencyID, OccurredAt: dependencies.Clock.Now(), Actor: actor, Action: "export.started",
		Details: map[string]any{"from": request.From, "to": request.To, "format": request.Format},
	})
	if err != nil {
		return nil, err
	}
	var files []File
	options := pgx.TxOptions{IsoLevel: pgx.RepeatableRead, AccessMode: pgx.ReadOnly}
	err = pgx.BeginTxFunc(ctx, dependencies.Pool, options, func(tx pgx.Tx) error {
		exporter := exporter{tx: tx, keyring: dependencies.Keyring, request: request}
		for _, dataset := range datasets {
			file, err := exporter.writeFile(ctx, dataset)
			if err != nil {
				return fmt.Errorf("export %s: %w", dataset.name, err)
			}
			files = append(files, file)
		}
		return nil
	})
	return files, err
}

type exporter struct {
	tx      pgx.Tx
	keyring *encryption.Keyring
	request Request
}

func (e exporter) writeFile(ctx context.Context, dataset dataset) (file File, err error) {
	file.Name = dataset.name + "." + string(e.request.Format)
	output, err := os.OpenFile(filepath.Join(e.request.OutputDirectory, file.Name), os.O_WRONLY|os.O_CREATE|os.O_EXCL, 0o600)
	if err != nil {
		return file, err
	}
	buffer := bufio.NewWriter(output)
	file.RecordCount, err = e.writeRecords(ctx, dataset, buffer)
	return file, errors.Join(err, buffer.Flush(), output.Sync(), output.Close())
}

func (e exporter) writeRecords(ctx context.Context, dataset dataset, buffer *bufio.Writer) (recordCount int, err error) {
	rows, err := e.tx.Query(ctx, dataset.query, pgx.NamedArgs{"agency_id": e.request.AgencyID, "from": e.request.From, "to": e.request.To})
	if err != nil {
		return 0, err
	}
	defer rows.Close()
	var fieldNames []string
	for _, field := range rows.FieldDescriptions() {
		fieldNames = append(fieldNames, field.Name)
	}
	writer, err := newRecordWriter(e.request.Format, buffer, fieldNames)
	if err != nil {
		return 0, err
	}
	for rows.Next() {
		values, err := e.readValues(rows, dataset)
		if err != nil {
			return 0, err
		}
		if err := writer.writeRecord(values); err != nil {
			return 0, err
		}
		recordCount++
	}
	return recordCount, errors.Join(rows.Err(), writer.flush())
}

// readValues returns the current row with its uuid values as text and its bytea values decrypted.
func (e exporter) readValues(rows pgx.Rows, dataset dataset) ([]any, error) {
	values, err := rows.Values()
	if err != nil {
		return nil, err
	}
	rowID, _ := values[0].([16]byte)
	for index, value := range values {
		switch value := value.(type) {
		case [16]byte:
			values[index] = uuid.UUID(value).String()
		case []byte:
			plaintext, err := e.keyring.Decrypt(rowID, value)
			if err != nil {
				return nil, err
			}
			values[index] = string(plaintext)
			if dataset.isPlaintextJSON {
				values[index] = json.RawMessage(plaintext)
			}
		}
	}
	return values, nil
}
