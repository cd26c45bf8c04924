package httpapi

// ItemServices holds the services of items, attachments and notifications.
type ItemServices struct{}
