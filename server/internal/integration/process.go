package integration

import (
	"context"

	"tercet/server/internal/integration/provider"
)

// maxConsecutiveFailures tells an outage from elements that fail on their own.
const maxConsecutiveFailures = 5

// ProcessEach continues past an element that fails, unless the failure will affect the others too.
func ProcessEach[T any](ctx context.Context, elements []T, process func(context.Context, T) error) error {
	var firstFailure error
	consecutiveFailures := 0
	for _, element := range elements {
		err := process(ctx, element)
		if err == nil {
			consecutiveFailures = 0
			continue
		}
		consecutiveFailures++
		if provider.IsIntegrationWide(err) || consecutiveFailures == maxConsecutiveFailures {
			return err
		}
		if firstFailure == nil {
			firstFailure = err
		}
	}
	return firstFailure
}
