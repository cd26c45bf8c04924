package fakecalendar

import (
	"cmp"
	"net/http"
	"net/url"

	"tercet/server/test/fakeoauth"
)

func (g graphAPI) listDelta(w http.ResponseWriter, request *http.Request, calendar *Calendar) {
	position, isValid := g.newCursor(request.FormValue("startDateTime"), request.FormValue("endDateTime"))
	token := cmp.Or(request.FormValue("$skiptoken"), request.FormValue("$deltatoken"))
	if token != "" {
		position, isValid = g.decodeCursor(token)
	}
	// Graph reports an expired cursor in two ways, which successive expiries alternate between.
	switch {
	case !isValid && token == "":
		writeGraphError(w, http.StatusBadRequest, "ErrorInvalidParameter")
		return
	case !isValid && g.cursorEpoch%2 == 0:
		writeGraphError(w, http.StatusBadRequest, "SyncStateNotFound")
		return
	case !isValid:
		writeGraphError(w, http.StatusGone, "resyncRequired")
		return
	}

	events, next, isLastPage := g.readPage(calendar, position)
	entries := []object{}
	for _, event := range events {
		if entry := g.encodeDeltaEntry(request, event, position); entry != nil {
			entries = append(entries, entry)
		}
	}
	link := g.baseURL + "/v1.0/me/calendars/" + url.PathEscape(calendar.ID) + "/calendarView/delta"
	page := object{"value": entries, "@odata.nextLink": link + "?$skiptoken=" + next.encode()}
	if isLastPage {
		page = object{"value": entries, "@odata.deltaLink": link + "?$deltatoken=" + next.encode()}
	}
	fakeoauth.WriteJSON(w, http.StatusOK, page)
}

// encodeDeltaEntry returns nil for a deleted occurrence, which leaves no tombstone.
func (g graphAPI) encodeDeltaEntry(request *http.Request, event Event, position cursor) object {
	resource := g.encodeEvent(request, event)
	switch {
	case event.IsDeleted && event.SeriesID != "":
		return nil
	case event.IsDeleted || !position.containsEvent(event):
		return object{"id": resource["id"], "@removed": object{"reason": "deleted"}}
	case resource["type"] == "occurrence":
		minimal := object{}
		for _, key := range []string{"@odata.etag", "id", "type", "seriesMasterId", "start", "end"} {
			minimal[key] = resource[key]
		}
		return minimal
	default:
		return resource
	}
}

func (g graphAPI) listInstances(w http.ResponseWriter, request *http.Request, master *Event) {
	g.listWindowEvents(w, request, func(event *Event) bool { return event.SeriesID == master.ID })
}

func (g graphAPI) listCalendarView(w http.ResponseWriter, request *http.Request, calendar *Calendar) {
	g.listWindowEvents(w, request, func(event *Event) bool { return event.CalendarID == calendar.ID && !event.isMaster })
}

func (g graphAPI) listWindowEvents(w http.ResponseWriter, request *http.Request, isSelected func(*Event) bool) {
	window, isValid := g.newCursor(request.FormValue("startDateTime"), request.FormValue("endDateTime"))
	if !isValid {
		writeGraphError(w, http.StatusBadRequest, "ErrorInvalidParameter")
		return
	}
	resources := []object{}
	for _, event := range g.events {
		if isSelected(event) && !event.IsDeleted && window.containsEvent(*event) {
			resources = append(resources, g.encodeEvent(request, *event))
		}
	}
	fakeoauth.WriteJSON(w, http.StatusOK, object{"value": resources})
}
