// Package postgres stores the daily usage counters. It is the only package that imports GORM.
package postgres

import (
	"context"
	"database/sql"
	"fmt"
	"time"

	"github.com/pressly/goose/v3"
	"github.com/pressly/goose/v3/lock"
	gormpostgres "gorm.io/driver/postgres"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"

	"ovalo.app/server/migrations"
)

const (
	// connectionLifetime moves connections to a new primary after a failover.
	connectionLifetime = 30 * time.Minute
	// A replica polls for the migration lock every second, for up to five minutes.
	migrationLockPollSeconds  = 1
	migrationLockAttemptCount = 300
)

// Database is a connection pool. It reconnects by itself after an outage.
type Database struct {
	orm  *gorm.DB
	pool *sql.DB
}

// Open creates a pool of at most connectionCount connections. It does not connect.
func Open(databaseURL string, connectionCount int) (*Database, error) {
	orm, err := gorm.Open(gormpostgres.Open(databaseURL), &gorm.Config{
		// The default logger prints parameters. Callers log the returned errors.
		Logger:                 logger.Discard,
		SkipDefaultTransaction: true,
		DisableAutomaticPing:   true,
	})
	if err != nil {
		return nil, fmt.Errorf("open database: %w", err)
	}
	pool, err := orm.DB()
	if err != nil {
		return nil, fmt.Errorf("get connection pool: %w", err)
	}
	pool.SetMaxOpenConns(connectionCount)
	pool.SetMaxIdleConns(connectionCount)
	pool.SetConnMaxLifetime(connectionLifetime)
	return &Database{orm: orm, pool: pool}, nil
}

// Migrate applies the pending migrations under an advisory lock, so replicas can start together.
func (d *Database) Migrate(ctx context.Context) error {
	locker, err := lock.NewPostgresSessionLocker(
		lock.WithLockTimeout(migrationLockPollSeconds, migrationLockAttemptCount),
	)
	if err != nil {
		return fmt.Errorf("create migration locker: %w", err)
	}
	provider, err := goose.NewProvider(goose.DialectPostgres, d.pool, migrations.Files,
		goose.WithSessionLocker(locker))
	if err != nil {
		return fmt.Errorf("load migrations: %w", err)
	}
	if _, err := provider.Up(ctx); err != nil {
		return fmt.Errorf("apply migrations: %w", err)
	}
	return nil
}

// Ping returns an error when the database is unreachable.
func (d *Database) Ping(ctx context.Context) error {
	if err := d.pool.PingContext(ctx); err != nil {
		return fmt.Errorf("ping database: %w", err)
	}
	return nil
}

// Close closes every connection.
func (d *Database) Close() error {
	return d.pool.Close()
}
