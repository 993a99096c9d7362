// Package account implements sign-in by emailed code, sessions and account deletion.
package account

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"

	"siteslip/server/internal/event"
	"siteslip/server/internal/ratelimit"
)

// The failures that clients can tell apart.
var (
	ErrInvalidEmail    = errors.New("email is not a valid address")
	ErrWrongCode       = errors.New("code does not match")
	ErrExpiredCode     = errors.New("no usable code exists for the address")
	ErrTooManyAttempts = errors.New("code has no attempts left")
	ErrMailUnavailable = errors.New("mail server did not accept the message")
	ErrUnauthorized    = errors.New("bearer token is missing, invalid, expired or revoked")
	ErrDeleted         = errors.New("account is deleted")
)

// Session is one signed-in installation of the app.
type Session struct {
	ID        uuid.UUID
	AccountID uuid.UUID
	ExpiresAt time.Time
}

// SignInCode is the stored form of a mailed code.
type SignInCode struct {
	Email        string
	CodeHash     []byte
	AttemptCount int
}

// Repository stores accounts, sessions and sign-in codes.
type Repository interface {
	// ReplaceCode stores the address's only code, with no attempts used.
	ReplaceCode(ctx context.Context, email string, codeHash []byte, lifetime time.Duration) error
	// RecordAttempt atomically counts an attempt and returns the code, or ErrExpiredCode.
	RecordAttempt(ctx context.Context, email string) (SignInCode, error)
	// RedeemCode deletes the code and opens a session, creating the account if needed.
	// It returns ErrExpiredCode if the code was redeemed or replaced in the meantime.
	RedeemCode(ctx context.Context, code SignInCode, expiresAt time.Time) (session Session, isExistingAccount bool, err error)
	// CheckSession returns ErrUnauthorized or ErrDeleted unless the session exists.
	CheckSession(ctx context.Context, session Session) error
	DeleteSession(ctx context.Context, sessionID uuid.UUID) error
	// DeleteAccount erases the account's rows, marks its objects as orphaned, and keeps its id
	// for the retention period.
	DeleteAccount(ctx context.Context, accountID uuid.UUID, retention time.Duration) error
}

// Mailer sends sign-in codes.
type Mailer interface {
	SendSignInCode(ctx context.Context, email, code, language string) error
}

// PurgeScheduler requests the erasure of a deleted account's objects. It is best effort,
// because the periodic sweep erases whatever a lost request leaves behind.
type PurgeScheduler interface {
	SchedulePurge(ctx context.Context, accountID uuid.UUID)
}

// Config holds the settings of a Service.
type Config struct {
	TokenSecret       []byte
	BcryptCost        int
	CodesPerIPPerHour int
}

// Service applies the account rules.
type Service struct {
	Config     Config
	Repository Repository
	Limiter    ratelimit.Limiter
	Mailer     Mailer
	Purges     PurgeScheduler
	Events     event.Publisher
}

// Delete erases the account. Only the database has to be reachable.
func (s *Service) Delete(ctx context.Context, accountID uuid.UUID) error {
	// The id is kept until the last token that names it has expired.
	if err := s.Repository.DeleteAccount(ctx, accountID, SessionLifetime); err != nil {
		return err
	}
	s.Events.Publish(ctx, event.Event{Type: event.AccountDeleted, AccountID: accountID})
	s.Purges.SchedulePurge(ctx, accountID)
	return nil
}
