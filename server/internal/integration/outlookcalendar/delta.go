package outlookcalendar

import (
	"cmp"
	"context"
	"errors"
	"log/slog"
	"net/http"
	"net/url"
	"time"

	"tercet/server/internal/integration/calendar"
)

func (c *calendarClient) ListChanges(ctx context.Context, cursor string, window calendar.Window) (calendar.Changes, error) {
	windowQuery := buildWindowQuery(window)
	link := cmp.Or(cursor, c.graph.baseURL+buildCalendarPath(c.calendarID)+"/calendarView/delta"+windowQuery)
	resources, deltaLink, err := listAll[eventResource](ctx, c.graph, link)
	if err != nil {
		return calendar.Changes{}, classifyCalendarError(err)
	}

	changes := calendar.Changes{Cursor: deltaLink}
	masters := map[string]eventResource{}
	var instances []eventResource
	for _, resource := range resources {
		switch {
		case resource.Removed != nil:
			changes.UncertainIDs = append(changes.UncertainIDs, resource.ID)
		case resource.Type == "seriesMaster":
			masters[resource.ID] = resource
		default:
			instances = append(instances, resource)
		}
	}

	// A deleted occurrence may leave no tombstone, so a changed series is listed again in full.
	if cursor != "" {
		for masterID := range masters {
			current, _, err := listAll[eventResource](ctx, c.graph, c.graph.baseURL+buildEventPath(masterID)+"/instances"+windowQuery)
			if err != nil && !errors.Is(err, errNotFound) {
				return calendar.Changes{}, err
			}
			instances = append(instances, current...)
			changes.UncertainIDs = append(changes.UncertainIDs, masterID)
		}
	}

	for _, instance := range instances {
		event, err := c.decodeInstance(ctx, instance, masters)
		switch {
		case errors.Is(err, calendar.ErrEventNotFound), errors.Is(err, errNotFound):
			changes.UncertainIDs = append(changes.UncertainIDs, instance.ID)
		case errors.As(err, new(*time.ParseError)):
			slog.WarnContext(ctx, "skipped malformed Outlook event", "error", err)
		case err != nil:
			return calendar.Changes{}, err
		default:
			changes.Events = append(changes.Events, event)
		}
	}
	return changes, nil
}

// decodeInstance loads an occurrence's master into masters when the delta did not include it.
func (c *calendarClient) decodeInstance(ctx context.Context, instance eventResource, masters map[string]eventResource) (calendar.Event, error) {
	if instance.Type != "occurrence" {
		return decodeEvent(instance)
	}
	master, isLoaded := masters[instance.SeriesMasterID]
	if !isLoaded {
		request := graphRequest{method: http.MethodGet, path: buildEventPath(instance.SeriesMasterID)}
		if err := c.graph.send(ctx, request, &master); err != nil {
			return calendar.Event{}, err
		}
		masters[master.ID] = master
	}
	return decodeEvent(expandOccurrence(instance, master))
}

func buildWindowQuery(window calendar.Window) string {
	return "?" + url.Values{
		"startDateTime": {window.Start.Format(time.RFC3339)},
		"endDateTime":   {window.End.Format(time.RFC3339)},
	}.Encode()
}
