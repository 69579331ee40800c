package postgres

import (
	"context"
	"fmt"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"ovalo.app/server/internal/quota"
)

// dailyUsage is a row of daily_usages.
type dailyUsage struct {
	InstallIDHash []byte `gorm:"primaryKey"`
	Resource      string `gorm:"primaryKey"`
	UsageDate     time.Time
	EndsAt        time.Time
	UsageCount    int
}

// isNewDay is the condition under which usage restarts the stored counter.
func isNewDay(usage quota.Usage) clause.Expr {
	return gorm.Expr("(daily_usages.ends_at <= ? AND daily_usages.usage_date < ?)", usage.Time, usage.Day.Date)
}

// isAdmitted is the condition under which the stored counter accepts usage.
func isAdmitted(usage quota.Usage) clause.Expr {
	return gorm.Expr("(? OR daily_usages.usage_count < ?)", isNewDay(usage), usage.Resource.DailyLimit)
}

// FindExhaustedDay implements quota.Store.
func (d *Database) FindExhaustedDay(ctx context.Context, usage quota.Usage) (quota.Day, bool, error) {
	var row dailyUsage
	result := d.orm.WithContext(ctx).
		Select("usage_date", "ends_at").
		Where("install_id_hash = ? AND resource = ? AND NOT ?",
			usage.InstallIDHash, usage.Resource.Name, isAdmitted(usage)).
		Find(&row)
	if result.Error != nil {
		return quota.Day{}, false, fmt.Errorf("read usage (resource=%s): %w", usage.Resource.Name, result.Error)
	}
	return quota.Day{Date: row.UsageDate, EndsAt: row.EndsAt}, result.RowsAffected == 1, nil
}

// RecordUsage implements quota.Store with one INSERT ... ON CONFLICT statement.
func (d *Database) RecordUsage(ctx context.Context, usage quota.Usage) (bool, error) {
	restarts := isNewDay(usage)
	result := d.orm.WithContext(ctx).
		Clauses(clause.OnConflict{
			Columns: []clause.Column{{Name: "install_id_hash"}, {Name: "resource"}},
			DoUpdates: clause.Assignments(map[string]any{
				"usage_count": gorm.Expr("CASE WHEN ? THEN 1 ELSE daily_usages.usage_count + 1 END", restarts),
				"usage_date":  gorm.Expr("CASE WHEN ? THEN excluded.usage_date ELSE daily_usages.usage_date END", restarts),
				"ends_at":     gorm.Expr("CASE WHEN ? THEN excluded.ends_at ELSE daily_usages.ends_at END", restarts),
			}),
			Where: clause.Where{Exprs: []clause.Expression{isAdmitted(usage)}},
		}).
		Create(&dailyUsage{
			InstallIDHash: usage.InstallIDHash,
			Resource:      usage.Resource.Name,
			UsageDate:     usage.Day.Date,
			EndsAt:        usage.Day.EndsAt,
			UsageCount:    1,
		})
	if result.Error != nil {
		return false, fmt.Errorf("record usage (resource=%s): %w", usage.Resource.Name, result.Error)
	}
	return result.RowsAffected == 1, nil
}

// DeleteCounters implements quota.Store.
func (d *Database) DeleteCounters(ctx context.Context, cutoff time.Time) (int64, error) {
	result := d.orm.WithContext(ctx).Where("ends_at < ?", cutoff).Delete(&dailyUsage{})
	if result.Error != nil {
		return 0, fmt.Errorf("delete counters (cutoff=%s): %w", cutoff.Format(time.RFC3339), result.Error)
	}
	return result.RowsAffected, nil
}
