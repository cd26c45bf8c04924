package httpapi

// TransferServices holds the services of import, export and calendar feeds.
type TransferServices struct{}
