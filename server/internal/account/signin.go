package account

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"math/big"
	"net/netip"
	"time"

	"github.com/google/uuid"
	"golang.org/x/crypto/bcrypt"

	"siteslip/server/internal/ratelimit"
)

const (
	// CodeLifetime is how long a mailed code can be used.
	CodeLifetime = 10 * time.Minute
	// MaxAttemptCount is the number of guesses that one code allows.
	MaxAttemptCount = 5

	codeLength          = 6
	codeValueCount      = 1_000_000
	codesPerHour        = 5
	codesPerDay         = 20
	codeDeliveryTimeout = 30 * time.Second
	refundTimeout       = 5 * time.Second
)

// SignInResult is what a phone needs after signing in.
type SignInResult struct {
	Token             string
	AccountID         uuid.UUID
	IsExistingAccount bool
}

// RequestCode mails a new code. It never reads the accounts, so known and unknown addresses
// are indistinguishable.
func (s *Service) RequestCode(ctx context.Context, emailInput, language string, clientIP netip.Addr) error {
	email, err := NormalizeEmail(emailInput)
	if err != nil {
		return err
	}
	ipRule := ratelimit.Rule{Key: "code-ip:" + ratelimit.FormatIPKey(clientIP), Limit: s.Config.CodesPerIPPerHour, Window: time.Hour}
	hourlyRule := ratelimit.Rule{Key: "code-hour:" + email, Limit: codesPerHour, Window: time.Hour}
	dailyRule := ratelimit.Rule{Key: "code-day:" + email, Limit: codesPerDay, Window: 24 * time.Hour}
	if err := s.Limiter.Consume(ctx, ipRule, hourlyRule, dailyRule); err != nil {
		return err
	}

	// A client that disconnects must neither interrupt the delivery nor lose the refund.
	ctx = context.WithoutCancel(ctx)
	err = s.deliverCode(ctx, email, language)
	if errors.Is(err, ErrMailUnavailable) {
		ctx, cancel := context.WithTimeout(ctx, refundTimeout)
		defer cancel()
		// Retries during a mail outage must not lock the address out afterwards.
		return errors.Join(err, s.Limiter.Refund(ctx, hourlyRule, dailyRule))
	}
	return err
}

// deliverCode stores the code only once it is mailed, so a failure keeps the previous code.
func (s *Service) deliverCode(ctx context.Context, email, language string) error {
	ctx, cancel := context.WithTimeout(ctx, codeDeliveryTimeout)
	defer cancel()

	code, err := generateCode()
	if err != nil {
		return err
	}
	codeHash, err := bcrypt.GenerateFromPassword([]byte(code), s.Config.BcryptCost)
	if err != nil {
		return fmt.Errorf("hash code: %w", err)
	}
	if err := s.Mailer.SendSignInCode(ctx, email, code, language); err != nil {
		return fmt.Errorf("%w: %w", ErrMailUnavailable, err)
	}
	return s.Repository.ReplaceCode(ctx, email, codeHash, CodeLifetime)
}

// SignIn exchanges a mailed code for a token.
func (s *Service) SignIn(ctx context.Context, emailInput, code string, clientIP netip.Addr) (SignInResult, error) {
	email, err := NormalizeEmail(emailInput)
	if err != nil {
		return SignInResult{}, err
	}
	ipRule := ratelimit.Rule{
		Key:    "attempt-ip:" + ratelimit.FormatIPKey(clientIP),
		Limit:  s.Config.CodesPerIPPerHour * MaxAttemptCount,
		Window: time.Hour,
	}
	if err := s.Limiter.Consume(ctx, ipRule); err != nil {
		return SignInResult{}, err
	}

	// The attempt is counted before the comparison, so concurrent guesses share the allowance.
	storedCode, err := s.Repository.RecordAttempt(ctx, email)
	if err != nil {
		return SignInResult{}, err
	}
	if storedCode.AttemptCount > MaxAttemptCount {
		return SignInResult{}, ErrTooManyAttempts
	}
	// bcrypt ignores input beyond 72 bytes, so the length is checked separately.
	if len(code) != codeLength || bcrypt.CompareHashAndPassword(storedCode.CodeHash, []byte(code)) != nil {
		return SignInResult{}, ErrWrongCode
	}

	session, isExistingAccount, err := s.Repository.RedeemCode(ctx, storedCode, time.Now().Add(SessionLifetime))
	if err != nil {
		return SignInResult{}, err
	}
	token, err := s.signToken(session)
	if err != nil {
		return SignInResult{}, err
	}
	return SignInResult{Token: token, AccountID: session.AccountID, IsExistingAccount: isExistingAccount}, nil
}

func generateCode() (string, error) {
	value, err := rand.Int(rand.Reader, big.NewInt(codeValueCount))
	if err != nil {
		return "", fmt.Errorf("generate code: %w", err)
	}
	return fmt.Sprintf("%0*d", codeLength, value), nil
}
