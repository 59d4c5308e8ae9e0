// Package job holds the River client and the arguments of every job, so that any feature can
// enqueue another's job without an import cycle. Arguments carry IDs, never content.
package job

import (
	"context"
	"log/slog"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/riverqueue/river"
	"github.com/riverqueue/river/riverdriver/riverpgxv5"
	"github.com/robfig/cron/v3"
)

// Slow work has its own queue, so that it cannot delay a fax's arrival or departure.
const (
	QueuePoll        = "poll"
	QueueSend        = "send"
	QueueImport      = "import"
	QueueDocument    = "document"
	QueueRecognition = "recognition"
)

var queueConfigs = map[string]river.QueueConfig{
	river.QueueDefault: {MaxWorkers: 20},
	QueuePoll:          {MaxWorkers: 200},
	QueueSend:          {MaxWorkers: 50},
	QueueImport:        {MaxWorkers: 10},
	QueueDocument:      {MaxWorkers: 30},
	QueueRecognition:   {MaxWorkers: 2},
}

// A job that is still running after this long and past its own timeout belongs to a dead instance.
const rescueDelay = time.Minute

// Client enqueues and runs jobs.
type Client struct {
	*river.Client[pgx.Tx]
	workers *river.Workers
}

// NewClient returns a client without workers. Call Register for each kind before Start.
func NewClient(pool *pgxpool.Pool, logger *slog.Logger) (*Client, error) {
	workers := river.NewWorkers()
	riverClient, err := river.NewClient(riverpgxv5.New(pool), &river.Config{
		FetchCooldown:               20 * time.Millisecond,
		FetchPollInterval:           500 * time.Millisecond,
		CompletedJobRetentionPeriod: 10 * time.Minute,
		RescueStuckJobsAfter:        rescueDelay,
		Logger:                      logger,
		Queues:                      queueConfigs,
		Workers:                     workers,
	})
	return &Client{Client: riverClient, workers: workers}, err
}

// Register makes client run work, for at most timeout, for each job of the kind Args.
func Register[Args river.JobArgs](client *Client, timeout time.Duration, work func(context.Context, *river.Job[Args]) error) {
	river.AddWorker(client.workers, &worker[Args]{timeout: timeout, work: work})
}

// Schedule makes the leading instance enqueue args at start and then every interval (at least 1s).
func (c *Client) Schedule(interval time.Duration, args river.JobArgs) {
	createJob := func() (river.JobArgs, *river.InsertOpts) { return args, nil }
	c.PeriodicJobs().Add(river.NewPeriodicJob(cron.Every(interval), createJob, &river.PeriodicJobOpts{RunOnStart: true}))
}

type worker[Args river.JobArgs] struct {
	river.WorkerDefaults[Args]
	timeout time.Duration
	work    func(context.Context, *river.Job[Args]) error
}

func (w *worker[Args]) Timeout(*river.Job[Args]) time.Duration { return w.timeout }

func (w *worker[Args]) Work(ctx context.Context, job *river.Job[Args]) error { return w.work(ctx, job) }
