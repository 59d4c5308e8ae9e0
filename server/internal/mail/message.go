package mail

import (
	"errors"
	"fmt"
	netmail "net/mail"
	"regexp"
	"strings"
	"unicode"

	gomail "github.com/wneessen/go-mail"
)

// ErrInvalidMessage means that sending the same Message again would fail again.
var ErrInvalidMessage = errors.New("invalid e-mail message")

var messageIDPattern = regexp.MustCompile(`^[\w.+-]+(@[\w.-]+)?$`)

// Message is one e-mail to one recipient. No field can add a header or a recipient.
type Message struct {
	To string
	// ReplyTo is optional.
	ReplyTo string
	// Subject may contain a user's text; line breaks become spaces.
	Subject string
	Text    string
	// MessageID is optional and has no angle brackets. Without an "@", the From domain is added.
	// A retry with the same MessageID lets the recipient's mailbox discard the duplicate.
	MessageID string
}

func composeMessage(from *netmail.Address, message Message) (*gomail.Msg, error) {
	composed := gomail.NewMsg(gomail.WithNoDefaultUserAgent())
	composed.FromMailAddress(from)
	if strings.ContainsFunc(message.To, unicode.IsControl) || composed.To(message.To) != nil {
		return nil, fmt.Errorf("%w: To is not one address", ErrInvalidMessage)
	}
	if message.ReplyTo != "" {
		if strings.ContainsFunc(message.ReplyTo, unicode.IsControl) || composed.ReplyTo(message.ReplyTo) != nil {
			return nil, fmt.Errorf("%w: ReplyTo is not one address", ErrInvalidMessage)
		}
	}
	if message.MessageID != "" {
		if !messageIDPattern.MatchString(message.MessageID) {
			return nil, fmt.Errorf("%w: MessageID must match %s", ErrInvalidMessage, messageIDPattern)
		}
		composed.SetMessageIDWithValue(qualifyMessageID(message.MessageID, from.Address))
	}
	composed.Subject(strings.Join(strings.FieldsFunc(message.Subject, unicode.IsControl), " "))
	composed.SetBodyString(gomail.TypeTextPlain, message.Text)
	return composed, nil
}

func qualifyMessageID(messageID, fromAddress string) string {
	if strings.Contains(messageID, "@") {
		return messageID
	}
	return messageID + fromAddress[strings.LastIndex(fromAddress, "@"):]
}
