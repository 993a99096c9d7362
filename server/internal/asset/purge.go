package asset

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
)

const orphanBatchSize = 100

// Orphan is an object that may exist in storage but that no asset references.
type Orphan struct {
	ObjectKey string
	// IsDue reports that the grace period has ended, so no upload can still write the object.
	IsDue bool
}

// PurgeAccount erases every object of a deleted account. It is idempotent.
func (s *Service) PurgeAccount(ctx context.Context, accountID uuid.UUID) error {
	orphans, err := s.Repository.ListDeletedAccountOrphans(ctx, accountID)
	if err != nil {
		return err
	}
	return s.purgeOrphans(ctx, orphans)
}

// PurgeDueOrphans erases every orphan whose grace period has ended. It is idempotent.
func (s *Service) PurgeDueOrphans(ctx context.Context) error {
	for {
		orphans, err := s.Repository.ListDueOrphans(ctx, orphanBatchSize)
		if err != nil || len(orphans) == 0 {
			return err
		}
		if err := s.purgeOrphans(ctx, orphans); err != nil {
			return err
		}
	}
}

func (s *Service) purgeOrphans(ctx context.Context, orphans []Orphan) error {
	var errs []error
	for _, orphan := range orphans {
		if err := s.Objects.DeleteObject(ctx, orphan.ObjectKey); err != nil {
			errs = append(errs, fmt.Errorf("delete object %s: %w", orphan.ObjectKey, err))
			continue
		}
		// A record that is not due stays, so the sweep erases what an upload in flight writes later.
		if orphan.IsDue {
			errs = append(errs, s.Repository.DeleteOrphan(ctx, orphan.ObjectKey))
		}
	}
	return errors.Join(errs...)
}
