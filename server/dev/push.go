package main

import (
	"net/http"

	"github.com/google/uuid"

	"tercet/server/dev/fakepush"
)

// setUpPush hands in the fake push sender, and adds the route that lists what it sent.
func (e *environment) setUpPush() {
	sender := &fakepush.Sender{}
	e.dependencies.WrapPushSender = sender.Wrap
	e.routes.HandleFunc("GET /dev/api/pushes", func(writer http.ResponseWriter, request *http.Request) {
		userID, err := uuid.Parse(request.FormValue("userId"))
		if err != nil {
			http.Error(writer, "userId must be a UUID", http.StatusBadRequest)
			return
		}
		writeJSON(writer, sender.ListAlerts(userID))
	})
}
