// Package faulttest runs the production binary under load while its processes and dependencies fail.
// Each test checks that no confirmed message, acknowledgement or fix is lost, duplicated or reordered.
//
// Besides PostgreSQL, the tests need redis-server, pg_dump and pg_restore on PATH.
package faulttest
