package main

import (
	"context"
	"errors"

	"tercet/server/internal/application"
)

func runSubscriptionCommand(_ context.Context, _ *application.Application, _ []string) error {
	return errors.ErrUnsupported
}
