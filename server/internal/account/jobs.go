package account

import (
	"context"
	"fmt"
	"log/slog"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/riverqueue/river"
	"github.com/riverqueue/river/riverdriver/riverpgxv5"
)

const (
	cleanupInterval = time.Hour
	jobWorkerCount  = 4
	jobTimeout      = time.Minute
	jobStopTimeout  = 10 * time.Second
	// jobRescueDelay is short enough for a mail that a crash interrupted to be sent before its code expires.
	jobRescueDelay = 2 * time.Minute
)

type cleanupArgs struct{}

func (cleanupArgs) Kind() string { return "delete_expired_rows" }

// NewJobClient returns the River client for service.Jobs. Once started, it sends mails and deletes expired rows.
func NewJobClient(service *Service, logger *slog.Logger) (*river.Client[pgx.Tx], error) {
	workers := river.NewWorkers()
	river.AddWorker(workers, river.WorkFunc(service.sendCodeMail))
	river.AddWorker(workers, river.WorkFunc(service.deleteExpiredRows))
	cleanupJob := river.NewPeriodicJob(river.PeriodicInterval(cleanupInterval),
		func() (river.JobArgs, *river.InsertOpts) { return cleanupArgs{}, nil },
		&river.PeriodicJobOpts{RunOnStart: true})

	return river.NewClient(riverpgxv5.New(service.Pool), &river.Config{
		JobTimeout:           jobTimeout,
		Logger:               logger,
		PeriodicJobs:         []*river.PeriodicJob{cleanupJob},
		Queues:               map[string]river.QueueConfig{river.QueueDefault: {MaxWorkers: jobWorkerCount}},
		RescueStuckJobsAfter: jobRescueDelay,
		SoftStopTimeout:      jobStopTimeout,
		Workers:              workers,
	})
}

func (s *Service) deleteExpiredRows(ctx context.Context, _ *river.Job[cleanupArgs]) error {
	if _, err := s.Pool.Exec(ctx, `DELETE FROM verification_codes WHERE expires_at <= $1`, s.Now()); err != nil {
		return fmt.Errorf("delete expired codes: %w", err)
	}
	if _, err := s.Pool.Exec(ctx, `DELETE FROM sessions WHERE expires_at <= $1`, s.Now()); err != nil {
		return fmt.Errorf("delete expired sessions: %w", err)
	}
	return s.Limiter.DeleteExpired(ctx)
}
