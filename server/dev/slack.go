package main

import (
	"net/http"
	"slices"
	"strings"

	"tercet/server/test/fakeslack"
)

// slackPage edits the fake as a Slack user would, and then sends its events.
type slackPage struct {
	fake *fakeslack.Server
}

func (p slackPage) listChannels() any {
	return slices.DeleteFunc(p.fake.ListChannels(), func(channel fakeslack.Channel) bool { return !channel.HasBot })
}

func (p slackPage) submit(request *http.Request) error {
	channelID, timestamp := request.FormValue("channel"), request.FormValue("ts")
	text := strings.ReplaceAll(request.FormValue("text"), "\r\n", "\n")
	switch request.FormValue("action") {
	case "post":
		p.fake.PostMessage(channelID, fakeslack.Message{User: fakeslack.LuisID, Text: text})
	case "edit":
		p.fake.EditMessage(channelID, timestamp, func(message *fakeslack.Message) { message.Text = text })
	case "delete":
		p.fake.DeleteMessage(channelID, timestamp)
	case "archive":
		p.fake.EditChannel(channelID, "channel_archive", func(channel *fakeslack.Channel) { channel.IsArchived = true })
	case "uninstall":
		p.fake.UninstallApp(request.FormValue("account"))
	}
	return p.fake.DeliverEvents(p.fake.TakeEvents()...)
}
