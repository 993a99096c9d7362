package repository

import (
	"context"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgtype"
	"gorm.io/gorm"
)

const sessionQueryTimeout = 5 * time.Second

// sessionBatcher answers concurrent session lookups with one query, because every authenticated
// request makes one. Nothing is cached: a batch takes no more lookups once its query starts, so
// each lookup sees every revocation that was committed before it.
type sessionBatcher struct {
	db *gorm.DB
	// queryMutex lets one query run at a time. The next batch fills meanwhile.
	queryMutex   sync.Mutex
	pendingMutex sync.Mutex
	pending      *sessionBatch
}

type sessionBatch struct {
	sessionIDs []pgtype.UUID
	// done is closed once accountIDs and err are set.
	done       chan struct{}
	accountIDs map[uuid.UUID]uuid.UUID
	err        error
}

// findAccountID returns the account of an unexpired session, and false when there is none.
func (b *sessionBatcher) findAccountID(ctx context.Context, sessionID uuid.UUID) (uuid.UUID, bool, error) {
	b.pendingMutex.Lock()
	if b.pending == nil {
		b.pending = &sessionBatch{done: make(chan struct{})}
		go b.runPendingBatch(context.WithoutCancel(ctx))
	}
	batch := b.pending
	batch.sessionIDs = append(batch.sessionIDs, toUUIDParameter(sessionID))
	b.pendingMutex.Unlock()

	select {
	case <-batch.done:
		accountID, isFound := batch.accountIDs[sessionID]
		return accountID, isFound, batch.err
	case <-ctx.Done():
		return uuid.Nil, false, ctx.Err()
	}
}

func (b *sessionBatcher) runPendingBatch(ctx context.Context) {
	b.queryMutex.Lock()
	defer b.queryMutex.Unlock()

	b.pendingMutex.Lock()
	batch := b.pending
	b.pending = nil
	b.pendingMutex.Unlock()

	ctx, cancel := context.WithTimeout(ctx, sessionQueryTimeout)
	defer cancel()
	batch.accountIDs, batch.err = b.queryAccountIDs(ctx, batch.sessionIDs)
	close(batch.done)
}

// queryAccountIDs maps each unexpired session of sessionIDs to its account.
func (b *sessionBatcher) queryAccountIDs(ctx context.Context, sessionIDs []pgtype.UUID) (map[uuid.UUID]uuid.UUID, error) {
	// GORM would expand a plain slice into a different statement for each length.
	parameter := pgtype.Array[pgtype.UUID]{
		Elements: sessionIDs,
		Dims:     []pgtype.ArrayDimension{{Length: int32(len(sessionIDs)), LowerBound: 1}}, //nolint:gosec // One element per waiting request.
		Valid:    true,
	}
	var rows []struct{ ID, AccountID uuid.UUID }
	err := b.db.WithContext(ctx).Raw("SELECT id, account_id FROM sessions WHERE id = ANY(?) AND expires_at > now()", parameter).Find(&rows).Error
	accountIDs := make(map[uuid.UUID]uuid.UUID, len(rows))
	for _, row := range rows {
		accountIDs[row.ID] = row.AccountID
	}
	return accountIDs, err
}
