package push

import (
	"bytes"
	"context"
	"encoding/json"
	"fmt"
	"net/http"
	"slices"
	"time"

	"github.com/google/uuid"

	"tercet/server/internal/api"
	"tercet/server/internal/optional"
)

const (
	gatewayTimeout = 15 * time.Second
	// maxNotificationsPerRequest is the default of gorush's max_notification.
	maxNotificationsPerRequest = 100
)

// gorush's platform numbers.
const (
	gorushIOS     = 1
	gorushAndroid = 2
)

// Identifiers that the app registers. The category has the Snooze and Done actions.
const (
	reminderCategory = "reminder"
	androidChannelID = "alerts"
)

type gorushNotification struct {
	Tokens     []string       `json:"tokens"`
	Platform   int            `json:"platform"`
	Priority   string         `json:"priority"`
	Title      string         `json:"title,omitempty"`
	Message    string         `json:"message,omitempty"`
	Sound      string         `json:"sound,omitempty"`
	Topic      string         `json:"topic,omitempty"`
	Category   string         `json:"category,omitempty"`
	CollapseID string         `json:"collapse_id,omitempty"`
	Android    map[string]any `json:"android,omitempty"`
	Data       map[string]any `json:"data"`

	// deliveryIndex is the position of its Delivery in the argument of Send.
	deliveryIndex int
}

// Gateway sends alerts to APNs and FCM through a server with the request format of
// appleboy/gorush.
type Gateway struct {
	endpoint string
	// topic is the iOS bundle identifier.
	topic   string
	devices *DeviceService
	client  *http.Client
}

// NewGateway returns a Gateway that posts to endpoint, such as http://localhost:8088/api/push.
func NewGateway(endpoint, topic string, devices *DeviceService) *Gateway {
	return &Gateway{endpoint: endpoint, topic: topic, devices: devices, client: &http.Client{Timeout: gatewayTimeout}}
}

// Send implements Sender. It skips a device that has scheduled the alert itself.
func (g *Gateway) Send(ctx context.Context, deliveries []Delivery) (int, error) {
	userIDs := optional.MapList(deliveries, func(delivery Delivery) uuid.UUID { return delivery.UserID })
	devicesByUser, err := g.devices.listByUser(ctx, userIDs)
	if err != nil {
		return 0, err
	}

	var notifications []gorushNotification
	for index, delivery := range deliveries {
		for _, recipient := range devicesByUser[delivery.UserID] {
			if !slices.Contains(recipient.ScheduledAlertIDs, delivery.Alert.AlertID) {
				notification := g.buildNotification(recipient, delivery.Alert)
				notification.deliveryIndex = index
				notifications = append(notifications, notification)
			}
		}
	}
	for chunk := range slices.Chunk(notifications, maxNotificationsPerRequest) {
		if err := g.postNotifications(ctx, chunk); err != nil {
			return chunk[0].deliveryIndex, err
		}
	}
	return len(deliveries), nil
}

func (g *Gateway) buildNotification(recipient device, alert api.PushAlert) gorushNotification {
	if recipient.Platform == api.DevicePlatformIos {
		return g.buildIOSNotification(recipient.Token, alert)
	}
	return buildAndroidNotification(recipient.Token, alert)
}

// buildIOSNotification puts the alert under "body", which expo-notifications exposes as data.
func (g *Gateway) buildIOSNotification(token string, alert api.PushAlert) gorushNotification {
	return gorushNotification{
		Tokens:     []string{token},
		Platform:   gorushIOS,
		Priority:   "high",
		Title:      alert.Title,
		Message:    alert.Body,
		Sound:      "default",
		Topic:      g.topic,
		Category:   getCategory(alert),
		CollapseID: alert.AlertID,
		Data:       map[string]any{"body": alert},
	}
}

// buildAndroidNotification returns a data message, which expo-notifications displays itself, with
// the actions of its category. "tag" becomes the notification's identifier.
func buildAndroidNotification(token string, alert api.PushAlert) gorushNotification {
	encodedAlert, _ := json.Marshal(alert) // Strings and UUIDs always encode.
	data := map[string]any{
		"title":     alert.Title,
		"message":   alert.Body,
		"body":      string(encodedAlert),
		"tag":       alert.AlertID,
		"channelId": androidChannelID,
	}
	if category := getCategory(alert); category != "" {
		data["categoryId"] = category
	}
	return gorushNotification{
		Tokens:   []string{token},
		Platform: gorushAndroid,
		Priority: "high",
		Android:  map[string]any{"priority": "high"},
		Data:     data,
	}
}

func getCategory(alert api.PushAlert) string {
	if alert.Kind == api.NotificationKindReminder {
		return reminderCategory
	}
	return ""
}

func (g *Gateway) postNotifications(ctx context.Context, notifications []gorushNotification) error {
	body, err := json.Marshal(map[string]any{"notifications": notifications})
	if err != nil {
		return fmt.Errorf("encode push request: %w", err)
	}
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, g.endpoint, bytes.NewReader(body))
	if err != nil {
		return fmt.Errorf("build push request: %w", err)
	}
	request.Header.Set("Content-Type", "application/json")

	response, err := g.client.Do(request)
	if err != nil {
		return fmt.Errorf("post to push gateway: %w", err)
	}
	defer response.Body.Close()
	if response.StatusCode != http.StatusOK {
		return fmt.Errorf("push gateway answered with status %d", response.StatusCode)
	}
	return nil
}
