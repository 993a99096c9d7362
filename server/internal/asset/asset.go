// Package asset stores each account's logo, signature and seal.
//
// Every upload writes a new object, and every object is recorded in the database before it is
// written: first as an orphan, then as an asset, and as an orphan again once it is replaced.
// No failure can therefore damage the current image or leave an object that nothing erases.
package asset

import (
	"context"
	"crypto/sha256"
	"errors"
	"fmt"
	"io"
	"time"

	"github.com/google/uuid"

	"siteslip/server/internal/account"
	"siteslip/server/internal/event"
)

const (
	uploadTimeout = 30 * time.Second
	// uploadGracePeriod keeps the sweep away from an upload in flight. It far exceeds uploadTimeout.
	uploadGracePeriod = 15 * time.Minute
	// readGracePeriod lets a download finish while its image is being replaced.
	readGracePeriod = time.Minute
)

// The failures that clients can tell apart.
var (
	ErrNotFound           = errors.New("account has no asset of this kind")
	ErrInvalidImage       = errors.New("file is not an acceptable image")
	ErrTooLarge           = fmt.Errorf("file exceeds %d bytes", MaxFileSize)
	ErrStorageUnavailable = errors.New("object storage is unavailable")
)

// Asset describes one stored image.
type Asset struct {
	AccountID   uuid.UUID
	Kind        string
	ObjectKey   string
	ContentType string
	ETag        string `gorm:"column:etag"`
}

// Repository stores assets and the record of orphaned objects.
type Repository interface {
	// FindAsset returns account.ErrUnauthorized or account.ErrDeleted once the session has ended,
	// and ErrNotFound if its account has no asset of the kind.
	FindAsset(ctx context.Context, session account.Session, kind string) (Asset, error)
	// ReplaceAsset makes the asset current and orphans its predecessor, or returns account.ErrDeleted.
	ReplaceAsset(ctx context.Context, asset Asset, gracePeriod time.Duration) error
	// DeleteAsset orphans the asset's object and reports whether there was one.
	DeleteAsset(ctx context.Context, accountID uuid.UUID, kind string, gracePeriod time.Duration) (bool, error)

	AddOrphan(ctx context.Context, accountID uuid.UUID, objectKey string, gracePeriod time.Duration) error
	// ListDueOrphans returns up to limit orphans whose grace period has ended.
	ListDueOrphans(ctx context.Context, limit int) ([]Orphan, error)
	// ListDeletedAccountOrphans returns all of the account's orphans, or none while it exists.
	ListDeletedAccountOrphans(ctx context.Context, accountID uuid.UUID) ([]Orphan, error)
	DeleteOrphan(ctx context.Context, objectKey string) error
}

// ObjectStore holds the image bytes.
type ObjectStore interface {
	PutObject(ctx context.Context, key, contentType string, content []byte) error
	// ReadObject writes the content to destination, which may hold a part of it after a failure.
	ReadObject(ctx context.Context, key string, destination io.Writer) error
	// DeleteObject succeeds when the object does not exist.
	DeleteObject(ctx context.Context, key string) error
}

// Service applies the asset rules.
type Service struct {
	Repository Repository
	Objects    ObjectStore
	Purges     account.PurgeScheduler
	Events     event.Publisher
}

// Put validates the image and makes it the account's asset of the kind.
func (s *Service) Put(ctx context.Context, accountID uuid.UUID, kind string, content []byte) (Asset, error) {
	ctx, cancel := context.WithTimeout(ctx, uploadTimeout)
	defer cancel()

	contentType, err := validateImage(ctx, content)
	if err != nil {
		return Asset{}, err
	}
	asset := Asset{
		AccountID:   accountID,
		Kind:        kind,
		ObjectKey:   fmt.Sprintf("accounts/%s/%s", accountID, uuid.New()),
		ContentType: contentType,
		ETag:        fmt.Sprintf(`"%x"`, sha256.Sum256(content)),
	}
	if err := s.Repository.AddOrphan(ctx, accountID, asset.ObjectKey, uploadGracePeriod); err != nil {
		return Asset{}, err
	}
	if err := s.Objects.PutObject(ctx, asset.ObjectKey, contentType, content); err != nil {
		return Asset{}, fmt.Errorf("%w: %w", ErrStorageUnavailable, err)
	}
	if err := s.Repository.ReplaceAsset(ctx, asset, readGracePeriod); err != nil {
		if errors.Is(err, account.ErrDeleted) {
			// The deletion's own purge may have run before this object was written.
			s.Purges.SchedulePurge(ctx, accountID)
		}
		return Asset{}, err
	}
	s.Events.Publish(ctx, event.Event{Type: event.AssetChanged, AccountID: accountID, AssetKind: kind, ETag: asset.ETag})
	return asset, nil
}

// Find checks the session and returns its account's asset of the kind, without contacting the
// object store.
func (s *Service) Find(ctx context.Context, session account.Session, kind string) (Asset, error) {
	return s.Repository.FindAsset(ctx, session, kind)
}

// ReadContent writes the asset's image bytes to destination.
func (s *Service) ReadContent(ctx context.Context, asset Asset, destination io.Writer) error {
	if err := s.Objects.ReadObject(ctx, asset.ObjectKey, destination); err != nil {
		return fmt.Errorf("%w: %w", ErrStorageUnavailable, err)
	}
	return nil
}

// Delete removes the account's asset of the kind, if there is one.
func (s *Service) Delete(ctx context.Context, accountID uuid.UUID, kind string) error {
	wasDeleted, err := s.Repository.DeleteAsset(ctx, accountID, kind, readGracePeriod)
	if err != nil {
		return err
	}
	if wasDeleted {
		s.Events.Publish(ctx, event.Event{Type: event.AssetChanged, AccountID: accountID, AssetKind: kind})
	}
	return nil
}
