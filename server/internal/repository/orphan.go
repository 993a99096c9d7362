package repository

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"siteslip/server/internal/asset"
)

const orphanTable = "orphaned_objects"

// AddOrphan implements asset.Repository.
func (r *Repository) AddOrphan(ctx context.Context, accountID uuid.UUID, objectKey string, gracePeriod time.Duration) error {
	return addOrphan(r.db.WithContext(ctx), accountID, objectKey, gracePeriod)
}

// ListDueOrphans implements asset.Repository.
func (r *Repository) ListDueOrphans(ctx context.Context, limit int) ([]asset.Orphan, error) {
	var orphans []asset.Orphan
	err := r.selectOrphans(ctx).Where("delete_after <= now()").Order("delete_after").Limit(limit).Find(&orphans).Error
	return orphans, err
}

// ListDeletedAccountOrphans implements asset.Repository.
func (r *Repository) ListDeletedAccountOrphans(ctx context.Context, accountID uuid.UUID) ([]asset.Orphan, error) {
	var orphans []asset.Orphan
	err := r.selectOrphans(ctx).
		Where("account_id = ? AND NOT EXISTS (SELECT FROM accounts WHERE id = account_id)", accountID).
		Find(&orphans).Error
	return orphans, err
}

// DeleteOrphan implements asset.Repository.
func (r *Repository) DeleteOrphan(ctx context.Context, objectKey string) error {
	return deleteOrphan(r.db.WithContext(ctx), objectKey)
}

func (r *Repository) selectOrphans(ctx context.Context) *gorm.DB {
	return r.db.WithContext(ctx).Table(orphanTable).Select("object_key, delete_after <= now() AS is_due")
}

func addOrphan(db *gorm.DB, accountID uuid.UUID, objectKey string, gracePeriod time.Duration) error {
	return db.Table(orphanTable).
		Create(map[string]any{"object_key": objectKey, "account_id": accountID, "delete_after": addToNow(gracePeriod)}).Error
}

func deleteOrphan(db *gorm.DB, objectKey string) error {
	return db.Table(orphanTable).Delete(&asset.Orphan{}, "object_key = ?", objectKey).Error
}
