package repository

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"siteslip/server/internal/account"
)

// ReplaceCode implements account.Repository.
func (r *Repository) ReplaceCode(ctx context.Context, email string, codeHash []byte, lifetime time.Duration) error {
	return r.db.WithContext(ctx).Table("sign_in_codes").
		Clauses(clause.OnConflict{
			Columns:   []clause.Column{{Name: "email"}},
			DoUpdates: clause.AssignmentColumns([]string{"code_hash", "attempt_count", "expires_at"}),
		}).
		Create(map[string]any{"email": email, "code_hash": codeHash, "attempt_count": 0, "expires_at": addToNow(lifetime)}).Error
}

// RecordAttempt implements account.Repository.
func (r *Repository) RecordAttempt(ctx context.Context, email string) (account.SignInCode, error) {
	var code account.SignInCode
	result := r.db.WithContext(ctx).Model(&code).Clauses(clause.Returning{}).
		Where("email = ? AND expires_at > now()", email).
		Update("attempt_count", gorm.Expr("attempt_count + 1"))
	if result.Error == nil && result.RowsAffected == 0 {
		return code, account.ErrExpiredCode
	}
	return code, result.Error
}

// RedeemCode implements account.Repository.
func (r *Repository) RedeemCode(ctx context.Context, code account.SignInCode, expiresAt time.Time) (account.Session, bool, error) {
	newAccountID := uuid.New()
	session := account.Session{ID: uuid.New(), ExpiresAt: expiresAt}
	err := r.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		deletion := tx.Delete(&account.SignInCode{}, "email = ? AND code_hash = ?", code.Email, code.CodeHash)
		if deletion.Error != nil {
			return deletion.Error
		}
		if deletion.RowsAffected == 0 {
			return account.ErrExpiredCode
		}
		// The no-op update locks an existing account and makes RETURNING yield its id.
		row := accountRow{ID: newAccountID, Email: code.Email}
		upsert := clause.OnConflict{Columns: []clause.Column{{Name: "email"}}, DoUpdates: clause.AssignmentColumns([]string{"email"})}
		if err := tx.Clauses(upsert, clause.Returning{Columns: []clause.Column{{Name: "id"}}}).Create(&row).Error; err != nil {
			return err
		}
		session.AccountID = row.ID
		return tx.Create(&session).Error
	})
	return session, session.AccountID != newAccountID, err
}
