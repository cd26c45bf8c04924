package database

import "gorm.io/gorm"

const deleteBatchSize = 1000

// DeleteInBatches deletes the rows of table that match condition, in statements short enough not to
// delay other writers. table and condition are SQL, and must be constants.
func DeleteInBatches(db *gorm.DB, table, condition string, arguments ...any) error {
	statement := "DELETE FROM " + table + " WHERE ctid = ANY(ARRAY(SELECT ctid FROM " + table +
		" WHERE " + condition + " LIMIT ? FOR UPDATE SKIP LOCKED))"
	arguments = append(arguments, deleteBatchSize)
	for {
		result := db.Exec(statement, arguments...)
		if result.Error != nil || result.RowsAffected < deleteBatchSize {
			return result.Error
		}
	}
}
