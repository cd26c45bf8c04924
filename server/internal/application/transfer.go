package application

import (
	"tercet/server/internal/calendarfeed"
	"tercet/server/internal/exporter"
	"tercet/server/internal/httpapi"
	"tercet/server/internal/importer"
)

// TransferDependencies holds the replaceable external systems of import, export and calendar feeds.
// Its zero value selects the production ones.
type TransferDependencies struct{}

func (a *Application) wireTransfer(_ TransferDependencies) error {
	a.API.TransferServices = httpapi.TransferServices{
		Imports:       importer.NewService(a.Platform, a.API.Items.Writer),
		Exports:       exporter.NewService(a.Platform),
		CalendarFeeds: calendarfeed.NewService(a.Platform),
	}
	a.Hooks.MemberRemoved = append(a.Hooks.MemberRemoved, calendarfeed.DeleteForMember)
	a.Router.GET("/feeds/:token/calendar.ics", a.API.ServeCalendarFeed)
	return nil
}
