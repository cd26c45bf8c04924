package mail

import (
	"crypto/tls"
	"testing"

	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	gomail "github.com/wneessen/go-mail"
)

// userInfo is the user "tercet" with the password "p@ss/word", as in SMTP_URL.
const userInfo = "tercet:p%40ss%2Fword@"

var message = Message{To: "ana@example.com", Subject: "Hello", Text: "Hello", HTML: "<p>Hello</p>"}

func sendMessage(t *testing.T, smtpURL string, options ...gomail.Option) error {
	t.Helper()
	sender, err := NewSMTPSender(smtpURL, "Tercet <tercet@example.com>")
	require.NoError(t, err)
	sender.options = append(sender.options, options...)
	return sender.Send(t.Context(), message)
}

func TestSendAuthenticatesOverImplicitTLS(t *testing.T) {
	server := startRelay(t, implicitTLS)

	err := sendMessage(t, "smtps://"+userInfo+server.address, server.trustCertificate("127.0.0.1"))

	require.NoError(t, err)
	assert.EqualValues(t, 1, server.messageCount.Load())
}

func TestSendAuthenticatesAfterSTARTTLS(t *testing.T) {
	server := startRelay(t, startTLS)

	err := sendMessage(t, "smtp://"+userInfo+"example.com", server.redirectDial(), server.trustCertificate("example.com"))

	require.NoError(t, err)
	assert.EqualValues(t, 1, server.messageCount.Load())
}

func TestSendAuthenticatesWithoutTLSOnLoopback(t *testing.T) {
	server := startRelay(t, noTLS)

	err := sendMessage(t, "smtp://"+userInfo+server.address)

	require.NoError(t, err)
	assert.EqualValues(t, 1, server.messageCount.Load())
}

func TestRemoteServerWithoutSTARTTLSReceivesNoPassword(t *testing.T) {
	server := startRelay(t, noTLS)

	err := sendMessage(t, "smtp://"+userInfo+"example.com", server.redirectDial())

	require.ErrorContains(t, err, "STARTTLS")
	assert.False(t, server.hasReceivedLogin.Load())
}

func TestUntrustedCertificateIsRefused(t *testing.T) {
	server := startRelay(t, implicitTLS)

	err := sendMessage(t, "smtps://"+userInfo+server.address)

	assert.ErrorAs(t, err, new(*tls.CertificateVerificationError))
}

func TestWrongPasswordIsNotRejectionOfRecipient(t *testing.T) {
	server := startRelay(t, noTLS)

	err := sendMessage(t, "smtp://tercet:wrong@"+server.address)

	require.Error(t, err)
	assert.False(t, IsRecipientRejected(err))
}

func TestUnknownMailboxIsRejectionOfRecipient(t *testing.T) {
	server := startRelay(t, noTLS)
	server.recipientError.Store(&smtp.SMTPError{Code: 550, EnhancedCode: smtp.EnhancedCode{5, 1, 1}, Message: "no such user"})

	err := sendMessage(t, "smtp://"+userInfo+server.address)

	assert.True(t, IsRecipientRejected(err))
}

func TestDeniedRelayingIsNotRejectionOfRecipient(t *testing.T) {
	server := startRelay(t, noTLS)
	server.recipientError.Store(&smtp.SMTPError{Code: 554, EnhancedCode: smtp.EnhancedCode{5, 7, 1}, Message: "relay access denied"})

	err := sendMessage(t, "smtp://"+userInfo+server.address)

	require.Error(t, err)
	assert.False(t, IsRecipientRejected(err))
}

func TestConnectionThatClosesAtRecipientIsNotRejectionOfRecipient(t *testing.T) {
	server := startRelay(t, noTLS)
	server.closesAtRecipient.Store(true)

	err := sendMessage(t, "smtp://"+userInfo+server.address)

	require.Error(t, err)
	assert.False(t, IsRecipientRejected(err))
}

func TestSendErrorOmitsRecipientAddress(t *testing.T) {
	server := startRelay(t, noTLS)
	server.recipientError.Store(&smtp.SMTPError{Code: 554, Message: "<" + message.To + ">: relay access denied"})

	err := sendMessage(t, "smtp://"+userInfo+server.address)

	require.ErrorContains(t, err, "relay access denied")
	assert.NotContains(t, err.Error(), message.To)
}

func TestConnectionThatClosesAfterAcceptingMessageIsSuccess(t *testing.T) {
	server := startRelay(t, noTLS)
	server.closesAfterMessage.Store(true)

	assert.NoError(t, sendMessage(t, "smtp://"+userInfo+server.address))
}
