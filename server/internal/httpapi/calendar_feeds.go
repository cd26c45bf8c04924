package httpapi

import (
	"context"
	"net/http"

	"github.com/gin-gonic/gin"

	"tercet/server/internal/api"
)

// GetCalendarFeed returns the user's feed of a project.
func (s *Server) GetCalendarFeed(ctx context.Context, request api.GetCalendarFeedRequestObject) (api.GetCalendarFeedResponseObject, error) {
	feed, err := s.CalendarFeeds.Get(ctx, getActor(ctx), request.ID)
	return api.GetCalendarFeed200JSONResponse(feed), err
}

// ResetCalendarFeed gives the user's feed of a project a new URL.
func (s *Server) ResetCalendarFeed(ctx context.Context, request api.ResetCalendarFeedRequestObject) (api.ResetCalendarFeedResponseObject, error) {
	feed, err := s.CalendarFeeds.Reset(ctx, getActor(ctx), request.ID)
	return api.ResetCalendarFeed200JSONResponse(feed), err
}

// DeleteCalendarFeed turns the user's feed of a project off.
func (s *Server) DeleteCalendarFeed(ctx context.Context, request api.DeleteCalendarFeedRequestObject) (api.DeleteCalendarFeedResponseObject, error) {
	return api.DeleteCalendarFeed204Response{}, s.CalendarFeeds.Delete(ctx, getActor(ctx), request.ID)
}

// ServeCalendarFeed answers a calendar program, which authenticates by the token in the URL.
func (s *Server) ServeCalendarFeed(c *gin.Context) {
	calendar, err := s.CalendarFeeds.Render(c.Request.Context(), c.Param("token"))
	if err != nil {
		WriteError(c, err)
		return
	}
	c.Header("X-Robots-Tag", "noindex")
	c.Data(http.StatusOK, "text/calendar; charset=utf-8", []byte(calendar))
}
