// Package database connects to PostgreSQL and migrates it.
package database

import (
	"context"
	"errors"
	"fmt"
	"strings"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/pgtype"
	"github.com/jackc/pgx/v5/pgxpool"
)

// defaultPoolSize applies unless the URL sets pool_max_conns.
const defaultPoolSize = 16

// Querier is a pool or a transaction.
type Querier interface {
	Exec(ctx context.Context, sql string, arguments ...any) (pgconn.CommandTag, error)
	Query(ctx context.Context, sql string, arguments ...any) (pgx.Rows, error)
	QueryRow(ctx context.Context, sql string, arguments ...any) pgx.Row
}

// Connect returns a pool that has reached the server and that scans times in UTC.
func Connect(ctx context.Context, databaseURL string) (*pgxpool.Pool, error) {
	config, err := pgxpool.ParseConfig(databaseURL)
	if err != nil {
		return nil, err
	}
	if !strings.Contains(databaseURL, "pool_max_conns") {
		config.MaxConns = defaultPoolSize
	}
	config.ConnConfig.RuntimeParams["timezone"] = "UTC"
	config.AfterConnect = func(ctx context.Context, connection *pgx.Conn) error {
		connection.TypeMap().RegisterType(&pgtype.Type{
			Name: "timestamptz", OID: pgtype.TimestamptzOID, Codec: &pgtype.TimestamptzCodec{ScanLocation: time.UTC},
		})
		// A host that vanishes in a transaction closes no connection. PostgreSQL would keep its
		// locks, and so block a whole workspace, until TCP keepalive gave up hours later.
		_, err := connection.Exec(ctx, `SET idle_in_transaction_session_timeout = '1min'`)
		return err
	}
	pool, err := pgxpool.NewWithConfig(ctx, config)
	if err != nil {
		return nil, err
	}
	if err := pool.Ping(ctx); err != nil {
		pool.Close()
		return nil, fmt.Errorf("connect to PostgreSQL: %w", err)
	}
	return pool, nil
}

// QueryRows scans each row into a T by column name. A field without a column keeps its zero value.
// The result is never nil, so it encodes as a JSON array.
func QueryRows[T any](ctx context.Context, querier Querier, sql string, arguments ...any) ([]T, error) {
	rows, _ := querier.Query(ctx, sql, arguments...)
	return pgx.CollectRows(rows, pgx.RowToStructByNameLax[T])
}

// QueryRow is QueryRows for one row. No row is pgx.ErrNoRows.
func QueryRow[T any](ctx context.Context, querier Querier, sql string, arguments ...any) (T, error) {
	rows, _ := querier.Query(ctx, sql, arguments...)
	return pgx.CollectOneRow(rows, pgx.RowToStructByNameLax[T])
}

// QueryColumn returns the only column of each row.
func QueryColumn[T any](ctx context.Context, querier Querier, sql string, arguments ...any) ([]T, error) {
	rows, _ := querier.Query(ctx, sql, arguments...)
	return pgx.CollectRows(rows, pgx.RowTo[T])
}

// QueryValue returns the only column of one row. No row is pgx.ErrNoRows.
func QueryValue[T any](ctx context.Context, querier Querier, sql string, arguments ...any) (T, error) {
	var value T
	err := querier.QueryRow(ctx, sql, arguments...).Scan(&value)
	return value, err
}

// InsertRows inserts rows in one statement, which costs far less than a statement for each.
// columnNames is separated by commas, and is in the order of each row's values.
func InsertRows(ctx context.Context, tx pgx.Tx, tableName, columnNames string, rows [][]any) error {
	columns := strings.Fields(strings.ReplaceAll(columnNames, ",", " "))
	_, err := tx.CopyFrom(ctx, pgx.Identifier{tableName}, columns, pgx.CopyFromRows(rows))
	return err
}

// IsForeignKeyViolation reports whether a statement referred to a row that does not exist.
func IsForeignKeyViolation(err error) bool {
	postgresError, ok := errors.AsType[*pgconn.PgError](err)
	return ok && postgresError.Code == "23503"
}

// IsUniqueViolation reports whether err violates the unique constraint named constraintName.
func IsUniqueViolation(err error, constraintName string) bool {
	postgresError, ok := errors.AsType[*pgconn.PgError](err)
	return ok && postgresError.Code == "23505" && postgresError.ConstraintName == constraintName
}

// IsInvalidText reports whether PostgreSQL refused a NUL byte or invalid UTF-8 in a parameter.
func IsInvalidText(err error) bool {
	postgresError, ok := errors.AsType[*pgconn.PgError](err)
	return ok && postgresError.Code == "22021"
}
