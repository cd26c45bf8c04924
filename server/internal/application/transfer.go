package application

// TransferDependencies holds the replaceable external systems of import, export and calendar feeds.
// Its zero value selects the production ones.
type TransferDependencies struct{}

func (a *Application) wireTransfer(_ TransferDependencies) error {
	return nil
}
