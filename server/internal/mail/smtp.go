// Package mail composes the server's messages and sends them by SMTP.
package mail

import (
	"context"
	"errors"
	"fmt"
	"net"
	"net/url"
	"strconv"
	"strings"
	"time"

	gomail "github.com/wneessen/go-mail"
)

const (
	sendTimeout = 10 * time.Second
	// minPermanentReplyCode is the first SMTP reply code of a permanent failure. SendError.IsTemp is
	// no substitute, since it is also false for a closed connection or a timeout.
	minPermanentReplyCode = 500
	// policyStatusPrefix starts the enhanced status codes of RFC 3463's "security or policy" subject.
	policyStatusPrefix = "5.7."
)

// Message is a mail with a plain-text and an HTML body.
type Message struct {
	To      string `json:"to"`
	Subject string `json:"subject"`
	Text    string `json:"text"`
	HTML    string `json:"html"`
}

// Sender delivers mail.
type Sender interface {
	Send(ctx context.Context, message Message) error
}

// SMTPSender is a Sender that opens one connection per message.
type SMTPSender struct {
	host    string
	from    string
	options []gomail.Option
}

// NewSMTPSender returns a sender for an smtp:// or smtps:// URL. smtp:// requires STARTTLS unless
// its host is loopback.
func NewSMTPSender(smtpURL, from string) (*SMTPSender, error) {
	parsed, err := url.Parse(smtpURL)
	if err != nil {
		return nil, errors.New("SMTP_URL is not a valid URL")
	}
	host := parsed.Hostname()
	port, authType := gomail.DefaultPortTLS, gomail.SMTPAuthAutoDiscover
	options := []gomail.Option{gomail.WithTimeout(sendTimeout)}
	switch {
	case parsed.Scheme == "smtps":
		port = gomail.DefaultPortSSL
		options = append(options, gomail.WithSSL())
	case host == "localhost" || net.ParseIP(host).IsLoopback():
		authType = gomail.SMTPAuthPlainNoEnc
		options = append(options, gomail.WithTLSPolicy(gomail.NoTLS))
	default:
		options = append(options, gomail.WithTLSPolicy(gomail.TLSMandatory))
	}
	if parsed.Port() != "" {
		if port, err = strconv.Atoi(parsed.Port()); err != nil {
			return nil, fmt.Errorf("parse the port of SMTP_URL: %w", err)
		}
	}
	options = append(options, gomail.WithPort(port))
	if password, ok := parsed.User.Password(); ok {
		options = append(options, gomail.WithSMTPAuth(authType),
			gomail.WithUsername(parsed.User.Username()), gomail.WithPassword(password))
	}
	if _, err := gomail.NewClient(host, options...); err != nil {
		return nil, fmt.Errorf("configure SMTP_URL: %w", err)
	}
	return &SMTPSender{host: host, from: from, options: options}, nil
}

// Send implements Sender.
func (s *SMTPSender) Send(ctx context.Context, message Message) error {
	composed := gomail.NewMsg(gomail.WithNoDefaultUserAgent())
	if err := errors.Join(composed.From(s.from), composed.To(message.To)); err != nil {
		return fmt.Errorf("address mail: %w", err)
	}
	composed.Subject(message.Subject)
	composed.SetBodyString(gomail.TypeTextPlain, message.Text)
	composed.AddAlternativeString(gomail.TypeTextHTML, message.HTML)

	client, err := gomail.NewClient(s.host, s.options...)
	if err != nil {
		return fmt.Errorf("create SMTP client: %w", err)
	}
	// A connection that breaks after the server accepted the message must not cause a second copy.
	if err := client.DialAndSendWithContext(ctx, composed); err != nil && !composed.IsDelivered() {
		return fmt.Errorf("send mail: %w", redactedError{cause: err, recipient: message.To})
	}
	return nil
}

// redactedError keeps recipient, which go-mail and SMTP servers both quote, out of the logs and the outbox.
type redactedError struct {
	cause     error
	recipient string
}

func (e redactedError) Error() string {
	return strings.ReplaceAll(e.cause.Error(), e.recipient, "[recipient]")
}

func (e redactedError) Unwrap() error { return e.cause }

// IsRecipientRejected reports whether the SMTP server permanently refused the message's recipient.
// A refusal by policy, such as "relay access denied", usually concerns SMTP_URL and not the address.
func IsRecipientRejected(err error) bool {
	sendErr, ok := errors.AsType[*gomail.SendError](err)
	return ok && sendErr.Reason == gomail.ErrSMTPRcptTo && sendErr.ErrorCode() >= minPermanentReplyCode &&
		!strings.HasPrefix(sendErr.EnhancedStatusCode(), policyStatusPrefix)
}
