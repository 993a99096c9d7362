package repository

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"siteslip/server/internal/account"
)

type accountRow struct {
	ID    uuid.UUID
	Email string
}

func (accountRow) TableName() string { return "accounts" }

// DeleteAccount implements account.Repository.
func (r *Repository) DeleteAccount(ctx context.Context, accountID uuid.UUID, retention time.Duration) error {
	// RedeemCode locks the code before the account, so deleting it under the account lock could deadlock.
	err := r.db.WithContext(ctx).Delete(&account.SignInCode{}, "email = (SELECT email FROM accounts WHERE id = ?)", accountID).Error
	if err != nil {
		return err
	}
	return r.transactForAccount(ctx, accountID, func(tx *gorm.DB) error {
		err := tx.Exec(`
			INSERT INTO orphaned_objects (object_key, account_id, delete_after)
			SELECT object_key, account_id, now() FROM assets WHERE account_id = ?`, accountID).Error
		if err != nil {
			return err
		}
		if err := tx.Table("deleted_accounts").Create(map[string]any{"id": accountID, "expires_at": addToNow(retention)}).Error; err != nil {
			return err
		}
		// Sessions, assets and purchases follow by ON DELETE CASCADE.
		return tx.Delete(&accountRow{}, "id = ?", accountID).Error
	})
}
