package repository

import (
	"context"
	"database/sql"
	"errors"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"siteslip/server/internal/account"
	"siteslip/server/internal/asset"
)

// findAssetQuery returns no row for an ended session, and empty strings for a missing asset.
const findAssetQuery = `
	SELECT coalesce(object_key, ''), coalesce(content_type, ''), coalesce(etag, '')
	FROM sessions LEFT JOIN assets ON assets.account_id = sessions.account_id AND kind = ?
	WHERE ` + openSessionCondition

// FindAsset implements asset.Repository.
func (r *Repository) FindAsset(ctx context.Context, session account.Session, kind string) (asset.Asset, error) {
	found := asset.Asset{AccountID: session.AccountID, Kind: kind}
	err := r.db.WithContext(ctx).Raw(findAssetQuery, kind, toUUIDParameter(session.ID), toUUIDParameter(session.AccountID)).
		Row().Scan(&found.ObjectKey, &found.ContentType, &found.ETag)
	switch {
	case errors.Is(err, sql.ErrNoRows):
		return asset.Asset{}, r.getEndedSessionError(ctx, session)
	case err != nil:
		return asset.Asset{}, err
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

// orphanAsset deletes the asset, records its object as an orphan, and reports whether it existed.
func orphanAsset(tx *gorm.DB, accountID uuid.UUID, kind string, gracePeriod time.Duration) (bool, error) {
	var deleted asset.Asset
	result := tx.Clauses(clause.Returning{}).Delete(&deleted, "account_id = ? AND kind = ?", accountID, kind)
	if result.Error != nil || result.RowsAffected == 0 {
		return false, result.Error
	}
	return true, addOrphan(tx, accountID, deleted.ObjectKey, gracePeriod)
}
