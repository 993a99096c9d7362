package repository

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"siteslip/server/internal/account"
	"siteslip/server/internal/entitlement"
)

const purchaseKeyCondition = "store = ? AND purchase_id = ?"

var purchaseKeyColumns = []clause.Column{{Name: "store"}, {Name: "purchase_id"}}

type purchaseRow struct {
	entitlement.Purchase
	AccountID uuid.UUID
}

func (purchaseRow) TableName() string { return "purchases" }

// RecordPurchase implements entitlement.Repository.
func (r *Repository) RecordPurchase(ctx context.Context, accountID uuid.UUID, verification entitlement.Verification) error {
	return r.transactForAccount(ctx, accountID, func(tx *gorm.DB) error {
		if err := checkBuyer(tx, accountID, verification.BuyerAccountID); err != nil {
			return err
		}
		row := purchaseRow{Purchase: verification.Purchase, AccountID: accountID}
		if err := upsertPurchase(tx, row); err != nil {
			return err
		}
		// The upsert holds the row lock, so of two accounts that claim a purchase, one sees the other.
		if err := checkOwner(tx, row); err != nil {
			return err
		}
		if verification.ReplacedPurchaseID == "" {
			return nil
		}
		return markReplaced(tx, row, verification.ReplacedPurchaseID)
	})
}

// listPurchasesQuery returns no row for an ended session, and a row of nulls for an account
// without purchases.
const listPurchasesQuery = `
	SELECT product_id, purchases.expires_at, is_revoked, is_replaced
	FROM sessions LEFT JOIN purchases USING (account_id)
	WHERE ` + openSessionCondition

// ListPurchases implements entitlement.Repository.
func (r *Repository) ListPurchases(ctx context.Context, session account.Session) ([]entitlement.Purchase, error) {
	var purchases []entitlement.Purchase
	err := r.db.WithContext(ctx).Raw(listPurchasesQuery, toUUIDParameter(session.ID), toUUIDParameter(session.AccountID)).Find(&purchases).Error
	switch {
	case err != nil:
		return nil, err
	case len(purchases) == 0:
		return nil, r.getEndedSessionError(ctx, session)
	case purchases[0].ProductID == "":
		return nil, nil
	default:
		return purchases, nil
	}
}

// ListUnacknowledgedPurchases implements entitlement.Repository.
func (r *Repository) ListUnacknowledgedPurchases(ctx context.Context) ([]entitlement.Purchase, error) {
	var purchases []entitlement.Purchase
	err := r.db.WithContext(ctx).Where("unacknowledged_receipt <> ''").Order("observed_at").Find(&purchases).Error
	return purchases, err
}

// MarkAcknowledged implements entitlement.Repository.
func (r *Repository) MarkAcknowledged(ctx context.Context, purchase entitlement.Purchase) error {
	return r.db.WithContext(ctx).Model(&purchaseRow{}).
		Where(purchaseKeyCondition, purchase.Store, purchase.PurchaseID).
		Update("unacknowledged_receipt", "").Error
}

// checkBuyer refuses a purchase made for another account, unless that account no longer exists.
func checkBuyer(tx *gorm.DB, accountID, buyerAccountID uuid.UUID) error {
	var otherBuyerCount int64
	if err := tx.Model(&accountRow{}).Where("id = ? AND id <> ?", buyerAccountID, accountID).Count(&otherBuyerCount).Error; err != nil {
		return err
	}
	if otherBuyerCount > 0 {
		return entitlement.ErrOwnedByAnotherAccount
	}
	return nil
}

func checkOwner(tx *gorm.DB, row purchaseRow) error {
	var stored purchaseRow
	if err := tx.Take(&stored, purchaseKeyCondition, row.Store, row.PurchaseID).Error; err != nil {
		return err
	}
	if stored.AccountID != row.AccountID {
		return entitlement.ErrOwnedByAnotherAccount
	}
	return nil
}

// upsertPurchase keeps the later of the stored and the given report. It never changes the owner.
func upsertPurchase(tx *gorm.DB, row purchaseRow) error {
	isLaterReport := gorm.Expr("(excluded.period_started_at, excluded.observed_at) > (purchases.period_started_at, purchases.observed_at)")
	return tx.Clauses(clause.OnConflict{
		Columns: purchaseKeyColumns,
		DoUpdates: clause.AssignmentColumns([]string{
			"product_id", "expires_at", "is_revoked", "period_started_at", "observed_at", "unacknowledged_receipt",
		}),
		Where: clause.Where{Exprs: []clause.Expression{isLaterReport}},
	}).Create(&row).Error
}

// markReplaced also records a replaced purchase that was never verified, so that no account can
// claim it afterwards.
func markReplaced(tx *gorm.DB, replacement purchaseRow, replacedPurchaseID string) error {
	replaced := purchaseRow{
		AccountID: replacement.AccountID,
		Purchase: entitlement.Purchase{
			Store:      replacement.Store,
			PurchaseID: replacedPurchaseID,
			ProductID:  replacement.ProductID,
			IsReplaced: true,
		},
	}
	upsert := clause.OnConflict{Columns: purchaseKeyColumns, DoUpdates: clause.AssignmentColumns([]string{"is_replaced"})}
	return tx.Clauses(upsert).Create(&replaced).Error
}
