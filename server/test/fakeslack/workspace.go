package fakeslack

import (
	"crypto/sha256"
	"fmt"
	"slices"
	"time"

	"tercet/server/internal/integration/slacksync"
)

// The users of every workspace.
const (
	LuisID  = "U0LUIS"
	MartaID = "U0MARTA"

	botUserID = "U0TERCET"
)

var (
	userNames    = map[string]string{LuisID: "Luis Ortega", MartaID: "Marta Ruiz"}
	channelNames = []string{"general", "spring-fair", "announcements", "design", "random", "volunteers"}
)

// Message has Slack's own JSON form. Text is in Slack's markup.
type Message struct {
	Timestamp       string         `json:"ts"`
	ThreadTimestamp string         `json:"thread_ts,omitempty"`
	Subtype         string         `json:"subtype,omitempty"`
	User            string         `json:"user"`
	BotID           string         `json:"bot_id,omitempty"`
	Text            string         `json:"text"`
	Files           []File         `json:"files,omitempty"`
	Edited          map[string]any `json:"edited,omitempty"`
	Metadata        map[string]any `json:"metadata,omitempty"`
}

// File is a file that a message shares.
type File struct {
	Name string `json:"name"`
}

// Channel is a public channel. Messages are oldest first, and include thread replies.
type Channel struct {
	ID         string
	Account    string
	Name       string
	HasBot     bool
	IsArchived bool
	Messages   []Message
}

// GetChannelID returns the ID of one of a workspace's channels, such as "general".
func GetChannelID(account, name string) string {
	return buildID("C", account+"/"+name)
}

func buildID(prefix, key string) string {
	digest := sha256.Sum256([]byte(key))
	return fmt.Sprintf("%s%X", prefix, digest[:5])
}

// ListChannels returns copies of the channels of every workspace that has been used.
func (s *Server) ListChannels() []Channel {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	var channels []Channel
	for _, channel := range s.channels {
		copied := *channel
		copied.Messages = slices.Clone(channel.Messages)
		channels = append(channels, copied)
	}
	return channels
}

// EditChannel changes a channel, and queues an event of eventType such as "channel_archive".
func (s *Server) EditChannel(channelID, eventType string, edit func(*Channel)) {
	s.withLockedChannel(channelID, func(channel *Channel) {
		edit(channel)
		s.enqueueEvent(channel.Account, jsonObject{"type": eventType, "channel": channel.ID})
	})
}

// PostMessage adds message, queues its event, and returns its timestamp.
func (s *Server) PostMessage(channelID string, message Message) (timestamp string) {
	s.withLockedChannel(channelID, func(channel *Channel) { timestamp = s.addMessage(channel, message) })
	return timestamp
}

// EditMessage changes a message and queues message_changed.
func (s *Server) EditMessage(channelID, timestamp string, edit func(*Message)) {
	s.withLockedChannel(channelID, func(channel *Channel) {
		index := slices.IndexFunc(channel.Messages, func(message Message) bool { return message.Timestamp == timestamp })
		if index < 0 {
			return
		}
		message := &channel.Messages[index]
		edit(message)
		// Unlike the event's ts, edited.ts has whole seconds.
		message.Edited = jsonObject{"ts": slacksync.FormatTimestamp(s.now().Truncate(time.Second))}
		s.enqueueEvent(channel.Account, jsonObject{
			"type": "message", "subtype": "message_changed", "channel": channel.ID, "ts": s.createTimestamp(), "message": message,
		})
	})
}

// DeleteMessage deletes a message and queues message_deleted.
func (s *Server) DeleteMessage(channelID, timestamp string) {
	s.withLockedChannel(channelID, func(channel *Channel) {
		channel.Messages = slices.DeleteFunc(channel.Messages, func(message Message) bool { return message.Timestamp == timestamp })
		s.enqueueEvent(channel.Account, jsonObject{
			"type": "message", "subtype": "message_deleted", "channel": channel.ID, "ts": s.createTimestamp(), "deleted_ts": timestamp,
		})
	})
}

// UninstallApp revokes a workspace's tokens and queues app_uninstalled.
func (s *Server) UninstallApp(account string) {
	s.OAuth.RevokeAccount(account)
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.enqueueEvent(account, jsonObject{"type": "app_uninstalled"})
}

// withLockedChannel does nothing for an unknown channelID.
func (s *Server) withLockedChannel(channelID string, operation func(*Channel)) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	for _, channel := range s.channels {
		if channel.ID == channelID {
			operation(channel)
		}
	}
}

// loadWorkspaceChannels creates the workspace on its first use.
func (s *Server) loadWorkspaceChannels(account string) []*Channel {
	channels := slices.DeleteFunc(slices.Clone(s.channels), func(channel *Channel) bool { return channel.Account != account })
	if len(channels) == 0 {
		for _, name := range channelNames {
			channels = append(channels, &Channel{ID: GetChannelID(account, name), Account: account, Name: name})
		}
		s.channels = append(s.channels, channels...)
	}
	return channels
}

func (s *Server) addMessage(channel *Channel, message Message) (timestamp string) {
	message.Timestamp = s.createTimestamp()
	channel.Messages = append(channel.Messages, message)
	if channel.HasBot {
		s.enqueueEvent(channel.Account, struct {
			Message
			Type    string `json:"type"`
			Channel string `json:"channel"`
		}{message, "message", channel.ID})
	}
	return message.Timestamp
}

// createTimestamp returns increasing values, also while the clock stands still.
func (s *Server) createTimestamp() string {
	s.lastTimestamp = time.UnixMicro(max(s.now().UnixMicro(), s.lastTimestamp.UnixMicro()+1))
	return slacksync.FormatTimestamp(s.lastTimestamp)
}
