package main

// setUpItems hands in the stand-ins of items, attachments and notifications, and adds their /dev routes.
func (e *environment) setUpItems() error {
	return nil
}
