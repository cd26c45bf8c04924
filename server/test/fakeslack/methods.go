package fakeslack

import (
	"encoding/json"
	"net/url"
	"slices"
	"strconv"
	"time"
)

const (
	// channelPageSize is below any requested limit, as Slack's pages can be.
	channelPageSize = 4
	// HistoryPageSize is the limit for apps outside the Marketplace, at one request a minute.
	HistoryPageSize = 15
)

func describeWorkspace(account string, _ url.Values) jsonObject {
	return jsonObject{"team_id": buildID("T", account), "team": account, "user_id": botUserID}
}

func (s *Server) revokeToken(account string, _ url.Values) jsonObject {
	s.OAuth.RevokeAccount(account)
	return jsonObject{"revoked": true}
}

func describeUser(_ string, form url.Values) jsonObject {
	name, exists := userNames[form.Get("user")]
	if !exists {
		return buildError("user_not_found")
	}
	return jsonObject{"user": jsonObject{"id": form.Get("user"), "real_name": name, "profile": jsonObject{"display_name": ""}}}
}

func (s *Server) listChannels(account string, form url.Values) jsonObject {
	if form.Has("cursor") && s.ExpiresChannelCursors.Load() {
		return buildError("invalid_cursor")
	}
	channels := s.loadWorkspaceChannels(account)
	start, _ := strconv.Atoi(form.Get("cursor"))
	end := min(start+channelPageSize, len(channels))
	page := []jsonObject{}
	for _, channel := range channels[start:end] {
		if !channel.IsArchived || form.Get("exclude_archived") != "true" {
			page = append(page, channel.toJSON())
		}
	}
	nextCursor := ""
	if end < len(channels) {
		nextCursor = strconv.Itoa(end)
	}
	return jsonObject{"channels": page, "response_metadata": jsonObject{"next_cursor": nextCursor}}
}

func (c *Channel) toJSON() jsonObject {
	return jsonObject{"id": c.ID, "name": c.Name, "is_channel": true, "is_member": c.HasBot, "is_archived": c.IsArchived}
}

// withChannel adapts a method that takes the parameter "channel".
func (s *Server) withChannel(serve func(*Channel, url.Values) jsonObject) method {
	return func(account string, form url.Values) jsonObject {
		for _, channel := range s.loadWorkspaceChannels(account) {
			if channel.ID == form.Get("channel") {
				return serve(channel, form)
			}
		}
		return buildError("channel_not_found")
	}
}

func describeChannel(channel *Channel, _ url.Values) jsonObject {
	return jsonObject{"channel": channel.toJSON()}
}

func joinChannel(channel *Channel, _ url.Values) jsonObject {
	if channel.IsArchived {
		return buildError("is_archived")
	}
	channel.HasBot = true
	return jsonObject{"channel": channel.toJSON()}
}

func (s *Server) listHistory(channel *Channel, form url.Values) jsonObject {
	switch {
	case s.now().Before(s.nextHistoryAt[channel.Account]):
		return buildError("ratelimited")
	case !channel.HasBot:
		return buildError("not_in_channel")
	}
	s.nextHistoryAt[channel.Account] = s.now().Add(time.Minute)
	messages := selectMessages(channel, "", form)
	slices.Reverse(messages)
	return buildMessagePage(messages)
}

func listReplies(channel *Channel, form url.Values) jsonObject {
	return buildMessagePage(selectMessages(channel, form.Get("ts"), form))
}

// selectMessages returns a thread's replies, or the top level, within the form's exclusive bounds.
func selectMessages(channel *Channel, threadTimestamp string, form url.Values) []Message {
	var messages []Message
	for _, message := range channel.Messages {
		isInRange := message.Timestamp > form.Get("oldest") && (!form.Has("latest") || message.Timestamp < form.Get("latest"))
		if form.Get("include_all_metadata") != "1" {
			message.Metadata = nil
		}
		if isInRange && message.ThreadTimestamp == threadTimestamp {
			messages = append(messages, message)
		}
	}
	return messages
}

func buildMessagePage(messages []Message) jsonObject {
	return jsonObject{"messages": messages[:min(len(messages), HistoryPageSize)], "has_more": len(messages) > HistoryPageSize}
}

// postBotMessage stores a message with bot_id and no subtype.
func (s *Server) postBotMessage(channel *Channel, form url.Values) jsonObject {
	message := Message{ThreadTimestamp: form.Get("thread_ts"), User: botUserID, BotID: "B0TERCET", Text: form.Get("text")}
	switch {
	case channel.IsArchived:
		return buildError("is_archived")
	case !channel.HasBot:
		return buildError("not_in_channel")
	case form.Has("metadata") && json.Unmarshal([]byte(form.Get("metadata")), &message.Metadata) != nil:
		return buildError("invalid_metadata_format")
	}
	timestamp := s.addMessage(channel, message)
	if s.FailsAfterPosting.Load() {
		return buildError("internal_error")
	}
	return jsonObject{"channel": channel.ID, "ts": timestamp}
}
