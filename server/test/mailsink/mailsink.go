// Package mailsink is a loopback SMTP server that keeps what it receives in memory.
package mailsink

import (
	"errors"
	"fmt"
	"io"
	"mime"
	"mime/multipart"
	"net"
	netmail "net/mail"
	"slices"
	"strings"
	"sync"
	"sync/atomic"

	"github.com/emersion/go-smtp"

	"tercet/server/internal/mail"
)

// Sink is a running SMTP server.
type Sink struct {
	// URL is the value for SMTP_URL.
	URL string
	// IsUnavailable makes the server refuse every message with a temporary error.
	IsUnavailable atomic.Bool
	// RejectsRecipients makes the server refuse every recipient as an unknown mailbox.
	RejectsRecipients atomic.Bool

	listener net.Listener
	mutex    sync.Mutex
	messages []mail.Message
}

// Start listens on a free loopback port.
func Start() (*Sink, error) {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	if err != nil {
		return nil, fmt.Errorf("listen for SMTP: %w", err)
	}
	sink := &Sink{URL: "smtp://" + listener.Addr().String(), listener: listener}
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) { return &session{sink: sink}, nil }))
	go func() { _ = server.Serve(listener) }() // Close ends it with an error.
	return sink, nil
}

// Close stops accepting connections.
func (s *Sink) Close() error {
	return s.listener.Close()
}

// ListMessages returns the messages to an address, or all of them if to is empty, newest first.
func (s *Sink) ListMessages(to string) []mail.Message {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	messages := []mail.Message{}
	for _, message := range slices.Backward(s.messages) {
		if to == "" || strings.EqualFold(message.To, to) {
			messages = append(messages, message)
		}
	}
	return messages
}

type session struct {
	sink      *Sink
	recipient string
}

func (s *session) Reset()        {}
func (s *session) Logout() error { return nil }

func (s *session) Mail(string, *smtp.MailOptions) error {
	if s.sink.IsUnavailable.Load() {
		return &smtp.SMTPError{Code: 451, Message: "unavailable"}
	}
	return nil
}

func (s *session) Rcpt(to string, _ *smtp.RcptOptions) error {
	if s.sink.RejectsRecipients.Load() {
		return &smtp.SMTPError{Code: 550, EnhancedCode: smtp.EnhancedCode{5, 1, 1}, Message: "no such user"}
	}
	s.recipient = to
	return nil
}

func (s *session) Data(data io.Reader) error {
	message, err := parseMessage(data)
	if err != nil {
		return err
	}
	message.To = s.recipient
	s.sink.mutex.Lock()
	defer s.sink.mutex.Unlock()
	s.sink.messages = append(s.sink.messages, message)
	return nil
}

func parseMessage(data io.Reader) (message mail.Message, err error) {
	raw, err := netmail.ReadMessage(data)
	if err != nil {
		return message, err
	}
	if message.Subject, err = new(mime.WordDecoder).DecodeHeader(raw.Header.Get("Subject")); err != nil {
		return message, err
	}
	_, parameters, err := mime.ParseMediaType(raw.Header.Get("Content-Type"))
	if err != nil {
		return message, err
	}
	parts := multipart.NewReader(raw.Body, parameters["boundary"])
	for _, body := range []*string{&message.Text, &message.HTML} {
		part, err := parts.NextPart() // It decodes quoted-printable.
		if err != nil {
			return message, errors.Join(errors.New("expected a text part and an HTML part"), err)
		}
		content, err := io.ReadAll(part)
		if err != nil {
			return message, err
		}
		*body = string(content)
	}
	return message, nil
}
