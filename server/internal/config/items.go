package config

// Items holds the optional settings of items, attachments and push.
type Items struct {
	// PushGatewayURL is a gorush endpoint, such as http://localhost:8088/api/push.
	PushGatewayURL string `env:"PUSH_GATEWAY_URL"`
	// PushAPNSTopic is the bundle identifier of the iOS app.
	PushAPNSTopic string `env:"PUSH_APNS_TOPIC" envDefault:"app.tercet"`
}
