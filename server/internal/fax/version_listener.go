package fax

import (
	"context"
	"errors"
	"log/slog"
	"strconv"
	"strings"
	"sync"
	"sync/atomic"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
)

const (
	listenerReconnectDelay = 500 * time.Millisecond
	// listenerPingInterval bounds how long a connection that died silently goes unnoticed.
	listenerPingInterval = 15 * time.Second
)

// VersionListener follows every workspace's version over one connection, and wakes held syncs.
type VersionListener struct {
	config      *pgx.ConnConfig
	logger      *slog.Logger
	stopped     chan struct{}
	waiterCount atomic.Int64

	mutex    sync.Mutex
	versions map[uuid.UUID]*watchedVersion
}

type watchedVersion struct {
	version int
	// changed is closed and replaced when version changes.
	changed chan struct{}
}

// NewVersionListener returns a listener that reports no change until Run is called.
func NewVersionListener(config *pgx.ConnConfig, logger *slog.Logger) *VersionListener {
	return &VersionListener{config: config, logger: logger, stopped: make(chan struct{}), versions: map[uuid.UUID]*watchedVersion{}}
}

// Run listens, reconnecting after an error, until ctx ends. Every wait then returns at once.
func (l *VersionListener) Run(ctx context.Context) {
	defer close(l.stopped)
	for {
		if err := l.listen(ctx); ctx.Err() == nil {
			l.logger.WarnContext(ctx, "version listener disconnected", "error", err)
		}
		select {
		case <-ctx.Done():
			return
		case <-time.After(listenerReconnectDelay):
		}
	}
}

// WaitForChange reports whether the workspace's version exceeded sinceVersion within timeout.
func (l *VersionListener) WaitForChange(ctx context.Context, workspaceID uuid.UUID, sinceVersion int, timeout time.Duration) bool {
	l.waiterCount.Add(1)
	defer l.waiterCount.Add(-1)
	deadline := time.After(timeout)
	for {
		l.mutex.Lock()
		current := *l.getWatchedVersion(workspaceID)
		l.mutex.Unlock()
		if current.version > sinceVersion {
			return true
		}
		select {
		case <-current.changed:
		case <-deadline:
			return false
		case <-l.stopped:
			return false
		case <-ctx.Done():
			return false
		}
	}
}

// CountWaiters returns the number of syncs that this instance is holding.
func (l *VersionListener) CountWaiters() int {
	return int(l.waiterCount.Load())
}

func (l *VersionListener) listen(ctx context.Context) error {
	connection, err := pgx.ConnectConfig(ctx, l.config)
	if err != nil {
		return err
	}
	defer connection.Close(ctx)
	if _, err := connection.Exec(ctx, `LISTEN workspace_versions`); err != nil {
		return err
	}
	// Reading after LISTEN covers the changes that committed while there was no connection.
	var workspaceID uuid.UUID
	var version int
	rows, _ := connection.Query(ctx, `SELECT id, version FROM workspaces`)
	_, err = pgx.ForEachRow(rows, []any{&workspaceID, &version}, func() error {
		l.setVersion(workspaceID, version)
		return nil
	})
	for err == nil {
		err = l.receiveNotification(ctx, connection)
	}
	return err
}

// receiveNotification applies one notification, or checks the connection if none arrives.
func (l *VersionListener) receiveNotification(ctx context.Context, connection *pgx.Conn) error {
	waitCtx, cancelWait := context.WithTimeout(ctx, listenerPingInterval)
	defer cancelWait()
	notification, err := connection.WaitForNotification(waitCtx)
	if errors.Is(err, context.DeadlineExceeded) {
		pingCtx, cancelPing := context.WithTimeout(ctx, listenerPingInterval)
		defer cancelPing()
		return connection.Ping(pingCtx)
	}
	if err != nil {
		return err
	}
	idText, versionText, _ := strings.Cut(notification.Payload, " ")
	workspaceID, idErr := uuid.Parse(idText)
	version, versionErr := strconv.Atoi(versionText)
	if err := errors.Join(idErr, versionErr); err != nil {
		return err
	}
	l.setVersion(workspaceID, version)
	return nil
}

// setVersion needs no comparison: notifications arrive in commit order, so the last one is current.
func (l *VersionListener) setVersion(workspaceID uuid.UUID, version int) {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	watched := l.getWatchedVersion(workspaceID)
	close(watched.changed)
	watched.version, watched.changed = version, make(chan struct{})
}

// getWatchedVersion requires l.mutex.
func (l *VersionListener) getWatchedVersion(workspaceID uuid.UUID) *watchedVersion {
	if l.versions[workspaceID] == nil {
		l.versions[workspaceID] = &watchedVersion{changed: make(chan struct{})}
	}
	return l.versions[workspaceID]
}
