package application

import (
	"tercet/server/internal/calendarfeed"
	"tercet/server/internal/exporter"
	"tercet/server/internal/importer"
)

func (a *Application) wireImportAndExport() {
	a.API.Imports = importer.NewService(a.Platform, a.API.Items.Writer)
	a.API.Exports = exporter.NewService(a.Platform)
	a.API.CalendarFeeds = calendarfeed.NewService(a.Platform)
	a.Hooks.MemberRemoved = append(a.Hooks.MemberRemoved, calendarfeed.DeleteForMember)
	a.Router.GET("/feeds/:token/calendar.ics", a.API.ServeCalendarFeed)
}
