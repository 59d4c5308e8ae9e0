package mail_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"faxroom/server/dev/mailcatcher"
	"faxroom/server/internal/mail"
)

const recipient = "dana@example.com"

func setup(t *testing.T) (*mail.Sender, *mailcatcher.Catcher) {
	catcher, err := mailcatcher.Start("127.0.0.1:0")
	require.NoError(t, err)
	t.Cleanup(catcher.Close)
	sender, err := mail.NewSender(catcher.BuildMailConfig())
	require.NoError(t, err)
	return sender, catcher
}

func deliverMessage(t *testing.T, message mail.Message) mailcatcher.Message {
	sender, catcher := setup(t)
	require.NoError(t, sender.Send(t.Context(), message))
	delivered, err := catcher.WaitForMessage(t.Context(), message.To, 0)
	require.NoError(t, err)
	return delivered
}

func TestMessageArrivesUnchanged(t *testing.T) {
	expected := mail.Message{
		To: recipient, ReplyTo: "lee@example.com", Subject: "Καλημέρα, Zoë", MessageID: "support-1@faxroom.example",
		Text: "Open https://example.com/sign-in?token=" + strings.Repeat("a=", 80) + "\n.\nZoë",
	}

	actual := deliverMessage(t, expected)

	assert.Equal(t, expected, mail.Message{
		To: actual.To, ReplyTo: actual.ReplyTo, Subject: actual.Subject, MessageID: actual.MessageID, Text: actual.Text,
	})
}

func TestMessageIDWithoutADomainGetsTheSendersDomain(t *testing.T) {
	actual := deliverMessage(t, mail.Message{To: recipient, MessageID: "support-1"})

	assert.Equal(t, "support-1@faxroom.example", actual.MessageID)
}

func TestLineBreakInTheSubjectAddsNoHeader(t *testing.T) {
	actual := deliverMessage(t, mail.Message{To: recipient, Subject: "Hello\r\nBcc: other@example.com"})

	assert.Equal(t, "Hello Bcc: other@example.com", actual.Subject)
	assert.Empty(t, actual.Header.Get("Bcc"))
}

func TestHeaderInjectionIsRefused(t *testing.T) {
	sender, catcher := setup(t)
	for _, message := range []mail.Message{
		{To: recipient + "\r\nBcc: other@example.com"},
		{To: recipient + ", other@example.com"},
		{To: recipient, ReplyTo: "lee@example.com\nBcc: other@example.com"},
		{To: recipient, MessageID: "1>\r\nBcc: <other@example.com"},
	} {
		assert.ErrorIs(t, sender.Send(t.Context(), message), mail.ErrInvalidMessage, message)
	}
	assert.Empty(t, catcher.ListMessages(""))
}

func TestEncodedLineBreakInADisplayNameAddsNoHeader(t *testing.T) {
	actual := deliverMessage(t, mail.Message{To: recipient, ReplyTo: "=?utf-8?q?Lee=0D=0ABcc=3A_x?= <lee@example.com>"})

	assert.Empty(t, actual.Header.Get("Bcc"))
}

func TestRefusalIsAnErrorWithoutTheAddress(t *testing.T) {
	sender, catcher := setup(t)
	catcher.SetRefusing(true)

	err := sender.Send(t.Context(), mail.Message{To: recipient})

	require.ErrorContains(t, err, "451")
	assert.NotContains(t, err.Error(), recipient)
}

func TestInvalidConfigIsRefusedByName(t *testing.T) {
	for expected, config := range map[string]mail.Config{
		"From":     {Host: "localhost", Port: 25, From: "Faxroom"},
		"TLSMode":  {Host: "localhost", Port: 25, From: recipient, TLSMode: "ssl"},
		"Username": {Host: "localhost", Port: 25, From: recipient, TLSMode: mail.TLSModeNone, Username: "user"},
		"port":     {Host: "localhost", From: recipient},
	} {
		_, err := mail.NewSender(config)

		assert.ErrorContains(t, err, expected)
	}
}
