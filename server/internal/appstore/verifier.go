// Package appstore verifies the App Store's signed transactions offline.
package appstore

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"

	"siteslip/server/internal/entitlement"
)

// AppleRootFingerprint is the SHA-256 digest of the certificate "Apple Root CA - G3".
const AppleRootFingerprint = "63343abfb89a6a03ebb57e9b3f5fa7be7c4f5c756f3017b3a8c488c3653e9179"

// Config describes the app in the App Store.
type Config struct {
	BundleID      string `env:"BUNDLE_ID"`
	AcceptSandbox bool   `env:"ACCEPT_SANDBOX"`
}

// Verifier implements entitlement.Verifier.
type Verifier struct {
	Config Config
	// RootFingerprint pins the only trusted root, as a lower-case hexadecimal SHA-256 digest.
	RootFingerprint string
}

// transaction is the payload of a signed transaction. Its dates are Unix milliseconds.
type transaction struct {
	jwt.RegisteredClaims

	OriginalTransactionID string `json:"originalTransactionId"`
	BundleID              string `json:"bundleId"`
	Environment           string `json:"environment"`
	ProductID             string `json:"productId"`
	AppAccountToken       string `json:"appAccountToken"`
	PurchaseDate          int64  `json:"purchaseDate"`
	ExpiresDate           int64  `json:"expiresDate"`
	RevocationDate        int64  `json:"revocationDate"`
	SignedDate            int64  `json:"signedDate"`
	IsUpgraded            bool   `json:"isUpgraded"`
}

// Verify checks a transaction in JWS compact form.
func (v *Verifier) Verify(_ context.Context, receipt string) (entitlement.Verification, error) {
	payload, err := v.parseTransaction(receipt)
	if err != nil {
		return entitlement.Verification{}, fmt.Errorf("%w: %w", entitlement.ErrInvalidReceipt, err)
	}
	// The token is optional, and a missing one parses to uuid.Nil.
	buyerAccountID, _ := uuid.Parse(payload.AppAccountToken)
	return entitlement.Verification{
		BuyerAccountID: buyerAccountID,
		Purchase: entitlement.Purchase{
			PurchaseID:      payload.OriginalTransactionID,
			ProductID:       payload.ProductID,
			ExpiresAt:       time.UnixMilli(payload.ExpiresDate),
			IsRevoked:       payload.RevocationDate != 0 || payload.IsUpgraded,
			PeriodStartedAt: time.UnixMilli(payload.PurchaseDate),
			ObservedAt:      time.UnixMilli(payload.SignedDate),
		},
	}, nil
}

func (v *Verifier) parseTransaction(receipt string) (transaction, error) {
	var payload transaction
	getKey := func(token *jwt.Token) (any, error) {
		return verifyChain(token.Header["x5c"], v.RootFingerprint, time.UnixMilli(payload.SignedDate))
	}
	if _, err := jwt.ParseWithClaims(receipt, &payload, getKey, jwt.WithValidMethods([]string{jwt.SigningMethodES256.Alg()})); err != nil {
		return transaction{}, err
	}
	switch {
	case payload.BundleID != v.Config.BundleID:
		return transaction{}, errors.New("bundleId names another app")
	case !v.acceptsEnvironment(payload.Environment):
		return transaction{}, fmt.Errorf("environment %q is not accepted", payload.Environment)
	case payload.OriginalTransactionID == "" || payload.ExpiresDate == 0:
		return transaction{}, errors.New("originalTransactionId or expiresDate is missing")
	default:
		return payload, nil
	}
}

func (v *Verifier) acceptsEnvironment(environment string) bool {
	return environment == "Production" || (environment == "Sandbox" && v.Config.AcceptSandbox)
}
