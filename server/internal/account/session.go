package account

import (
	"context"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"

	"siteslip/server/internal/event"
)

// SessionLifetime is how long a token lasts unless it is revoked.
const SessionLifetime = 180 * 24 * time.Hour

var tokenParser = jwt.NewParser(
	jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Alg()}),
	jwt.WithExpirationRequired(),
)

// CheckSession returns ErrUnauthorized or ErrDeleted once the session has ended.
func (s *Service) CheckSession(ctx context.Context, session Session) error {
	return s.Repository.CheckSession(ctx, session)
}

// SignOut revokes the session immediately.
func (s *Service) SignOut(ctx context.Context, session Session) error {
	if err := s.Repository.DeleteSession(ctx, session.ID); err != nil {
		return err
	}
	s.Events.Publish(ctx, event.Event{Type: event.SessionRevoked, AccountID: session.AccountID, SessionID: session.ID})
	return nil
}

func (s *Service) signToken(session Session) (string, error) {
	token, err := jwt.NewWithClaims(jwt.SigningMethodHS256, jwt.RegisteredClaims{
		ID:        session.ID.String(),
		Subject:   session.AccountID.String(),
		ExpiresAt: jwt.NewNumericDate(session.ExpiresAt),
	}).SignedString(s.Config.TokenSecret)
	if err != nil {
		return "", fmt.Errorf("sign token: %w", err)
	}
	return token, nil
}

// ParseToken returns the session that a genuine, unexpired token names, or ErrUnauthorized.
// The session may have ended since, which only the database knows.
func (s *Service) ParseToken(token string) (Session, error) {
	var claims jwt.RegisteredClaims
	getKey := func(*jwt.Token) (any, error) { return s.Config.TokenSecret, nil }
	if _, err := tokenParser.ParseWithClaims(token, &claims, getKey); err != nil {
		return Session{}, ErrUnauthorized
	}
	sessionID, err := uuid.Parse(claims.ID)
	if err != nil {
		return Session{}, ErrUnauthorized
	}
	accountID, err := uuid.Parse(claims.Subject)
	if err != nil {
		return Session{}, ErrUnauthorized
	}
	return Session{ID: sessionID, AccountID: accountID, ExpiresAt: claims.ExpiresAt.Time}, nil
}
