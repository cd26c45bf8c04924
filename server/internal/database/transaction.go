package database

import (
	"context"

	"gorm.io/gorm"
)

// Tx is an open transaction.
type Tx struct {
	*gorm.DB
	afterCommit []func()
}

// AfterCommit runs callback once the transaction has committed, and never after a rollback.
func (tx *Tx) AfterCommit(callback func()) {
	tx.afterCommit = append(tx.afterCommit, callback)
}

// Transact runs operation in a transaction, which commits unless operation returns an error.
// Writes address rows by key, so its statements reuse their plans.
func Transact(ctx context.Context, db *gorm.DB, operation func(tx *Tx) error) error {
	var tx Tx
	err := db.WithContext(ctx).Transaction(func(handle *gorm.DB) error {
		tx.DB = CachePlans(handle)
		return operation(&tx)
	})
	if err != nil {
		return err
	}
	for _, callback := range tx.afterCommit {
		callback()
	}
	return nil
}
