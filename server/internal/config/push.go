package config

// Push holds the optional settings of push notifications.
type Push struct {
	// GatewayURL is a gorush endpoint, such as http://localhost:8088/api/push.
	GatewayURL string `env:"PUSH_GATEWAY_URL"`
	// APNSTopic is the bundle identifier of the iOS app.
	APNSTopic string `env:"PUSH_APNS_TOPIC" envDefault:"app.tercet"`
}
