package mail

import (
	"context"
	"crypto/tls"
	"crypto/x509"
	"io"
	"net"
	"net/http/httptest"
	"sync/atomic"
	"testing"

	"github.com/emersion/go-sasl"
	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	gomail "github.com/wneessen/go-mail"
)

type encryption int

const (
	noTLS encryption = iota
	startTLS
	implicitTLS
)

// relay is a loopback SMTP server that accepts mail only after authentication.
type relay struct {
	address            string
	certificate        *x509.Certificate
	recipientError     atomic.Pointer[smtp.SMTPError]
	closesAtRecipient  atomic.Bool
	closesAfterMessage atomic.Bool
	hasReceivedLogin   atomic.Bool
	messageCount       atomic.Int32
}

// startRelay serves the certificate of httptest, which is valid for 127.0.0.1 and example.com.
func startRelay(t *testing.T, mode encryption) *relay {
	t.Helper()
	certificateSource := httptest.NewTLSServer(nil)
	certificateSource.Close()
	tlsConfig := &tls.Config{Certificates: certificateSource.TLS.Certificates}
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	started := &relay{address: listener.Addr().String(), certificate: certificateSource.Certificate()}
	server := smtp.NewServer(smtp.BackendFunc(func(connection *smtp.Conn) (smtp.Session, error) {
		return &relaySession{relay: started, connection: connection}, nil
	}))
	switch mode {
	case noTLS:
		server.AllowInsecureAuth = true
	case startTLS:
		server.TLSConfig = tlsConfig
	case implicitTLS:
		listener = tls.NewListener(listener, tlsConfig)
	}
	go func() { _ = server.Serve(listener) }() // Closing the listener ends it with an error.
	t.Cleanup(func() { assert.NoError(t, listener.Close()) })
	return started
}

// trustCertificate makes a sender accept the relay's certificate for serverName.
func (r *relay) trustCertificate(serverName string) gomail.Option {
	roots := x509.NewCertPool()
	roots.AddCert(r.certificate)
	return gomail.WithTLSConfig(&tls.Config{ServerName: serverName, RootCAs: roots})
}

// redirectDial connects a sender to the relay, whichever host its URL names.
func (r *relay) redirectDial() gomail.Option {
	return gomail.WithDialContextFunc(func(ctx context.Context, network, _ string) (net.Conn, error) {
		return new(net.Dialer).DialContext(ctx, network, r.address)
	})
}

type relaySession struct {
	relay           *relay
	connection      *smtp.Conn
	isAuthenticated bool
	hasMessage      bool
}

func (s *relaySession) AuthMechanisms() []string { return []string{sasl.Plain} }
func (s *relaySession) Logout() error            { return nil }

func (s *relaySession) Auth(string) (sasl.Server, error) {
	return sasl.NewPlainServer(func(_, username, password string) error {
		s.relay.hasReceivedLogin.Store(true)
		if s.isAuthenticated = username == "tercet" && password == "p@ss/word"; !s.isAuthenticated {
			return smtp.ErrAuthFailed
		}
		return nil
	}), nil
}

func (s *relaySession) Mail(string, *smtp.MailOptions) error {
	if !s.isAuthenticated {
		return smtp.ErrAuthRequired
	}
	return nil
}

func (s *relaySession) Rcpt(string, *smtp.RcptOptions) error {
	if s.relay.closesAtRecipient.Load() {
		return s.connection.Conn().Close()
	}
	if err := s.relay.recipientError.Load(); err != nil {
		return err
	}
	return nil
}

func (s *relaySession) Data(io.Reader) error {
	s.hasMessage = true
	s.relay.messageCount.Add(1)
	return nil
}

// Reset runs after the reply to a message.
func (s *relaySession) Reset() {
	if s.hasMessage && s.relay.closesAfterMessage.Load() {
		_ = s.connection.Conn().Close()
	}
}
