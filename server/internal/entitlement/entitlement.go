// Package entitlement turns store receipts into an account's access to Siteslip Pro.
package entitlement

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/google/uuid"

	"siteslip/server/internal/account"
	"siteslip/server/internal/event"
	"siteslip/server/internal/ratelimit"
)

const verificationsPerHour = 120

// The failures that clients can tell apart.
var (
	ErrInvalidReceipt        = errors.New("receipt is not a genuine purchase of a Siteslip product")
	ErrOwnedByAnotherAccount = errors.New("purchase belongs to another account")
	ErrStoreUnavailable      = errors.New("store verification is unavailable")
)

// Verifier checks the receipts of one store.
type Verifier interface {
	// Verify fails with ErrInvalidReceipt or ErrStoreUnavailable.
	Verify(ctx context.Context, receipt string) (Verification, error)
}

// Acknowledger is implemented by the verifier of a store that refunds unacknowledged purchases.
type Acknowledger interface {
	// Acknowledge fails with ErrInvalidReceipt if a retry cannot succeed.
	Acknowledge(ctx context.Context, productID, receipt string) error
}

// Repository stores purchases.
type Repository interface {
	// RecordPurchase binds the purchase to the account and keeps its latest report. It returns
	// ErrOwnedByAnotherAccount if another existing account holds or bought the purchase.
	RecordPurchase(ctx context.Context, accountID uuid.UUID, verification Verification) error
	// ListPurchases returns the purchases of the session's account, with only ProductID and the
	// fields that IsActive reads. It returns account.ErrUnauthorized or account.ErrDeleted once the
	// session has ended.
	ListPurchases(ctx context.Context, session account.Session) ([]Purchase, error)
	ListUnacknowledgedPurchases(ctx context.Context) ([]Purchase, error)
	MarkAcknowledged(ctx context.Context, purchase Purchase) error
}

// Service applies the entitlement rules.
type Service struct {
	Repository Repository
	// Verifiers holds the configured stores only.
	Verifiers map[Store]Verifier
	Limiter   ratelimit.Limiter
	Events    event.Publisher
	Logger    *slog.Logger
}

// GetCurrent checks the session and returns its account's entitlement from the stored purchases.
func (s *Service) GetCurrent(ctx context.Context, session account.Session) (Entitlement, error) {
	purchases, err := s.Repository.ListPurchases(ctx, session)
	if err != nil {
		return Entitlement{}, err
	}
	return selectEntitlement(purchases, time.Now()), nil
}

// Verify records the receipt's purchase and returns the resulting entitlement.
func (s *Service) Verify(ctx context.Context, session account.Session, store Store, receipt string) (Entitlement, error) {
	accountID := session.AccountID
	verification, err := s.verifyReceipt(ctx, accountID, store, receipt)
	if err != nil {
		return Entitlement{}, err
	}
	previous, err := s.GetCurrent(ctx, session)
	if err != nil {
		return Entitlement{}, err
	}
	if err := s.Repository.RecordPurchase(ctx, accountID, verification); err != nil {
		return Entitlement{}, err
	}
	current, err := s.GetCurrent(ctx, session)
	if err != nil {
		return Entitlement{}, err
	}
	if !current.equals(previous) {
		s.Events.Publish(ctx, event.Event{Type: event.EntitlementChanged, AccountID: accountID})
	}
	if err := s.acknowledgePurchase(ctx, verification.Purchase); err != nil {
		s.Logger.WarnContext(ctx, "purchase acknowledgement deferred to the sweep", "store", store, "error", err)
	}
	return current, nil
}

// AcknowledgePending retries the acknowledgements that failed. It is idempotent.
func (s *Service) AcknowledgePending(ctx context.Context) error {
	purchases, err := s.Repository.ListUnacknowledgedPurchases(ctx)
	if err != nil {
		return err
	}
	var errs []error
	for _, purchase := range purchases {
		errs = append(errs, s.acknowledgePurchase(ctx, purchase))
	}
	return errors.Join(errs...)
}

func (s *Service) verifyReceipt(ctx context.Context, accountID uuid.UUID, store Store, receipt string) (Verification, error) {
	verifier, isConfigured := s.Verifiers[store]
	if !isConfigured {
		return Verification{}, fmt.Errorf("%w: %s is not configured", ErrStoreUnavailable, store)
	}
	rule := ratelimit.Rule{Key: "verify:" + accountID.String(), Limit: verificationsPerHour, Window: time.Hour}
	if err := s.Limiter.Consume(ctx, rule); err != nil {
		return Verification{}, err
	}
	verification, err := verifier.Verify(ctx, receipt)
	if err != nil {
		return Verification{}, err
	}
	if !IsKnownProduct(verification.Purchase.ProductID) {
		return Verification{}, fmt.Errorf("%w: unknown product id", ErrInvalidReceipt)
	}
	verification.Purchase.Store = store
	return verification, nil
}

func (s *Service) acknowledgePurchase(ctx context.Context, purchase Purchase) error {
	acknowledger, canAcknowledge := s.Verifiers[purchase.Store].(Acknowledger)
	if !canAcknowledge || purchase.UnacknowledgedReceipt == "" {
		return nil
	}
	err := acknowledger.Acknowledge(ctx, purchase.ProductID, purchase.UnacknowledgedReceipt)
	if err != nil && !errors.Is(err, ErrInvalidReceipt) {
		return err
	}
	return s.Repository.MarkAcknowledged(ctx, purchase)
}
