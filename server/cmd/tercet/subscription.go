package main

import (
	"context"
	"errors"
	"fmt"
	"time"

	"tercet/server/internal/api"
	"tercet/server/internal/application"
)

const subscriptionUsage = `usage: tercet subscription grant <email> [expiry]
       tercet subscription revoke <email>

  expiry  an RFC 3339 time, such as 2028-01-31T00:00:00Z; without one, pro does not expire`

func runSubscriptionCommand(ctx context.Context, app *application.Application, arguments []string) error {
	entitlement, expiresAt, err := parseSubscriptionArguments(arguments, app.Clock.Now())
	if err != nil {
		return err
	}
	if err := app.API.Subscriptions.ApplyByEmail(ctx, arguments[1], entitlement, expiresAt); err != nil {
		return err
	}
	if err := app.Live.Flush(ctx); err != nil {
		app.Logger.Warn("publish the subscription change to open apps", "error", err)
	}
	fmt.Printf("%s now has the %s entitlement\n", arguments[1], entitlement)
	return nil
}

func parseSubscriptionArguments(arguments []string, now time.Time) (api.Entitlement, *time.Time, error) {
	switch {
	case len(arguments) == 2 && arguments[0] == "revoke":
		return api.EntitlementFree, nil, nil
	case len(arguments) == 2 && arguments[0] == "grant":
		return api.EntitlementPro, nil, nil
	case len(arguments) == 3 && arguments[0] == "grant":
		expiresAt, err := time.Parse(time.RFC3339, arguments[2])
		if err != nil || !expiresAt.After(now) {
			return "", nil, fmt.Errorf("expiry %q must be an RFC 3339 time in the future", arguments[2])
		}
		return api.EntitlementPro, &expiresAt, nil
	default:
		return "", nil, errors.New(subscriptionUsage)
	}
}
