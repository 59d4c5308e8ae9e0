package maintenance

import (
	"context"
	"fmt"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgtype"
	"github.com/jackc/pgx/v5/pgxpool"

	"faxroom/server/internal/database"
	"faxroom/server/internal/encryption"
)

const rotationBatchSize = 50

// cipherColumn holds quoted identifiers.
type cipherColumn struct {
	TableName  string
	ColumnName string
}

// RotateKeys re-encrypts, under the current key, each column whose name ends in _cipher, and
// reports each finished column. It can run beside servers, and a second run resumes the first.
func RotateKeys(ctx context.Context, pool *pgxpool.Pool, keyring *encryption.Keyring, report func(column string, rowCount int)) error {
	columns, err := database.QueryRows[cipherColumn](ctx, pool, `
		SELECT quote_ident(table_name) AS table_name, quote_ident(column_name) AS column_name
		FROM information_schema.columns JOIN information_schema.tables USING (table_schema, table_name)
		WHERE table_schema = current_schema() AND table_type = 'BASE TABLE' AND column_name LIKE '%\_cipher'
		ORDER BY 1, 2`)
	if err != nil {
		return err
	}
	for _, column := range columns {
		name := column.TableName + "." + column.ColumnName
		rowCount, err := column.rotate(ctx, pool, keyring)
		if err != nil {
			return fmt.Errorf("re-encrypt %s: %w", name, err)
		}
		report(name, rowCount)
	}
	return nil
}

// rotate walks the table in physical order, which needs no knowledge of its primary key. A
// concurrent update can move a row behind the cursor, so only a walk that finds nothing is the last.
func (c cipherColumn) rotate(ctx context.Context, pool *pgxpool.Pool, keyring *encryption.Keyring) (rowCount int, err error) {
	tableStart := pgtype.TID{Valid: true}
	for cursor := tableStart; ; {
		rowIDs, err := c.rotateBatch(ctx, pool, keyring, cursor)
		switch {
		case err != nil:
			return rowCount, err
		case len(rowIDs) > 0:
			rowCount, cursor = rowCount+len(rowIDs), rowIDs[len(rowIDs)-1]
		case cursor == tableStart:
			return rowCount, nil
		default:
			cursor = tableStart
		}
	}
}

// rotateBatch commits one batch of rows after cursor, with one value in memory at a time.
func (c cipherColumn) rotateBatch(ctx context.Context, pool *pgxpool.Pool, keyring *encryption.Keyring, cursor pgtype.TID) (rowIDs []pgtype.TID, err error) {
	err = pgx.BeginFunc(ctx, pool, func(tx pgx.Tx) error {
		rowIDs, err = database.QueryColumn[pgtype.TID](ctx, tx, c.formatSQL(`
			SELECT ctid FROM %[1]s WHERE ctid > $1 AND substr(%[2]s, 1, $2) <> $3 LIMIT $4 FOR NO KEY UPDATE`),
			cursor, encryption.KeyIDSize, keyring.CurrentKeyID(), rotationBatchSize)
		if err != nil {
			return err
		}
		for _, rowID := range rowIDs {
			ciphertext, err := database.QueryValue[[]byte](ctx, tx, c.formatSQL(`SELECT %[2]s FROM %[1]s WHERE ctid = $1`), rowID)
			if err != nil {
				return err
			}
			plaintext, err := keyring.Decrypt(ciphertext)
			if err != nil {
				return err
			}
			if _, err := tx.Exec(ctx, c.formatSQL(`UPDATE %[1]s SET %[2]s = $2 WHERE ctid = $1`), rowID, keyring.Encrypt(plaintext)); err != nil {
				return err
			}
		}
		return nil
	})
	return rowIDs, err
}

func (c cipherColumn) formatSQL(format string) string {
	return fmt.Sprintf(format, c.TableName, c.ColumnName)
}
