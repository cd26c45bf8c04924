package application

import (
	"context"
	"errors"
	"time"

	"tercet/server/internal/account"
	"tercet/server/internal/changefeed"
	"tercet/server/internal/idempotency"
	"tercet/server/internal/invitation"
	"tercet/server/internal/jobs"
	"tercet/server/internal/member"
	"tercet/server/internal/project"
	"tercet/server/internal/ratelimit"
	"tercet/server/internal/tag"
)

const cleanupInterval = 10 * time.Minute

func (a *Application) wireAccountsAndProjects() {
	a.API.Members = member.NewService(a.Platform)
	a.API.Changes = changefeed.NewService(a.DB)
	a.API.Tags = tag.NewService(a.Platform)
	a.API.Accounts = account.NewService(a.Platform, a.API.Members)
	a.API.Projects = project.NewService(a.Platform)
	a.API.Invitations = invitation.NewService(a.Platform, a.API.Projects)

	jobs.Register(a.Jobs, invitation.MailJobKind, a.API.Invitations.SendMail)
	a.Jobs.RegisterPeriodic("projects.purge", cleanupInterval, a.API.Projects.PurgeExpired)
	a.Jobs.RegisterPeriodic("expired_rows.delete", cleanupInterval, a.deleteExpiredRows)
}

func (a *Application) deleteExpiredRows(ctx context.Context) error {
	db, now := a.DB.WithContext(ctx), a.Clock.Now()
	return errors.Join(
		a.API.Accounts.DeleteExpired(ctx),
		idempotency.DeleteExpired(db, now),
		ratelimit.DeleteExpired(db, now),
		jobs.DeleteExpired(db, now),
	)
}
