package httpapi

import (
	"tercet/server/internal/calendarfeed"
	"tercet/server/internal/exporter"
	"tercet/server/internal/importer"
)

// TransferServices holds the services of import, export and calendar feeds.
type TransferServices struct {
	Imports       *importer.Service
	Exports       *exporter.Service
	CalendarFeeds *calendarfeed.Service
}
