package repository

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"siteslip/server/internal/account"
	"siteslip/server/internal/asset"
)

const orphanTable = "orphaned_objects"

// findAssetQuery returns no row for an ended session, and a row of nulls for a missing asset.
const findAssetQuery = `
	SELECT object_key, content_type, etag
	FROM sessions LEFT JOIN assets ON assets.account_id = sessions.account_id AND kind = ?
	WHERE ` + openSessionCondition

// FindAsset implements asset.Repository.
func (r *Repository) FindAsset(ctx context.Context, session account.Session, kind string) (asset.Asset, error) {
	found := asset.Asset{AccountID: session.AccountID, Kind: kind}
	result := r.db.WithContext(ctx).Raw(findAssetQuery, kind, toUUIDParameter(session.ID), toUUIDParameter(session.AccountID)).Find(&found)
	switch {
	case result.Error != nil:
		return asset.Asset{}, result.Error
	case result.RowsAffected == 0:
		return asset.Asset{}, r.getEndedSessionError(ctx, session)
	case found.ObjectKey == "":
		return asset.Asset{}, asset.ErrNotFound
	default:
		return found, nil
	}
}

// ReplaceAsset implements asset.Repository.
func (r *Repository) ReplaceAsset(ctx context.Context, replacement asset.Asset, gracePeriod time.Duration) error {
	return r.transactForAccount(ctx, replacement.AccountID, func(tx *gorm.DB) error {
		if _, err := orphanAsset(tx, replacement.AccountID, replacement.Kind, gracePeriod); err != nil {
			return err
		}
		if err := deleteOrphan(tx, replacement.ObjectKey); err != nil {
			return err
		}
		return tx.Create(&replacement).Error
	})
}

// DeleteAsset implements asset.Repository.
func (r *Repository) DeleteAsset(ctx context.Context, accountID uuid.UUID, kind string, gracePeriod time.Duration) (bool, error) {
	var wasDeleted bool
	err := r.transactForAccount(ctx, accountID, func(tx *gorm.DB) (err error) {
		wasDeleted, err = orphanAsset(tx, accountID, kind, gracePeriod)
		return err
	})
	return wasDeleted, err
}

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

// orphanAsset deletes the asset, records its object as an orphan, and reports whether it existed.
func orphanAsset(tx *gorm.DB, accountID uuid.UUID, kind string, gracePeriod time.Duration) (bool, error) {
	var deleted asset.Asset
	result := tx.Clauses(clause.Returning{}).Delete(&deleted, "account_id = ? AND kind = ?", accountID, kind)
	if result.Error != nil || result.RowsAffected == 0 {
		return false, result.Error
	}
	return true, addOrphan(tx, accountID, deleted.ObjectKey, gracePeriod)
}

func addOrphan(db *gorm.DB, accountID uuid.UUID, objectKey string, gracePeriod time.Duration) error {
	return db.Table(orphanTable).
		Create(map[string]any{"object_key": objectKey, "account_id": accountID, "delete_after": addToNow(gracePeriod)}).Error
}

func deleteOrphan(db *gorm.DB, objectKey string) error {
	return db.Table(orphanTable).Delete(&asset.Orphan{}, "object_key = ?", objectKey).Error
}
