package config

// Transfer holds the optional settings of import, export and calendar feeds.
type Transfer struct{}
