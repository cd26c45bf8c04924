package config

// Items holds the optional settings of items, attachments and push.
type Items struct{}
