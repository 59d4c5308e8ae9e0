// Package bulletin keeps the operator's announcements and who has read them.
package bulletin

import "github.com/jackc/pgx/v5/pgxpool"

// Service holds the package's dependencies.
type Service struct {
	Pool *pgxpool.Pool
}
