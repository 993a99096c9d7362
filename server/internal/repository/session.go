package repository

import (
	"context"

	"github.com/google/uuid"

	"siteslip/server/internal/account"
)

// openSessionCondition matches a session that is neither revoked nor expired. Its parameters are
// the session id and the account id.
const openSessionCondition = "sessions.id = ? AND sessions.account_id = ? AND sessions.expires_at > now()"

// CheckSession implements account.Repository.
func (r *Repository) CheckSession(ctx context.Context, session account.Session) error {
	var isOpen bool
	err := r.db.WithContext(ctx).
		Raw("SELECT EXISTS (SELECT FROM sessions WHERE "+openSessionCondition+")", toUUIDParameter(session.ID), toUUIDParameter(session.AccountID)).
		Row().Scan(&isOpen)
	if err != nil || isOpen {
		return err
	}
	return r.getEndedSessionError(ctx, session)
}

// DeleteSession implements account.Repository.
func (r *Repository) DeleteSession(ctx context.Context, sessionID uuid.UUID) error {
	return r.db.WithContext(ctx).Delete(&account.Session{}, "id = ?", sessionID).Error
}

// getEndedSessionError tells account.ErrDeleted from account.ErrUnauthorized. It never returns nil.
func (r *Repository) getEndedSessionError(ctx context.Context, session account.Session) error {
	var isDeleted bool
	if err := r.db.WithContext(ctx).Raw("SELECT EXISTS (SELECT FROM deleted_accounts WHERE id = ?)", session.AccountID).Row().Scan(&isDeleted); err != nil {
		return err
	}
	if isDeleted {
		return account.ErrDeleted
	}
	return account.ErrUnauthorized
}
