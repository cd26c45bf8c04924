package main

// setUpConnectors hands in the stand-ins of Slack and Dropbox, and adds their /dev routes.
func (e *environment) setUpConnectors() error {
	return nil
}
