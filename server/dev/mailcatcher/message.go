package mailcatcher

import (
	"fmt"
	"io"
	"mime"
	"mime/quotedprintable"
	"net/mail"
	"strings"
	"time"
)

// Message is a decoded plain-text e-mail for one recipient. Its Text has "\n" line endings.
type Message struct {
	// To is the envelope recipient. From and ReplyTo are addresses without their display names.
	To         string      `json:"to"`
	From       string      `json:"from"`
	ReplyTo    string      `json:"replyTo"`
	Subject    string      `json:"subject"`
	MessageID  string      `json:"messageId"`
	Text       string      `json:"text"`
	Header     mail.Header `json:"header"`
	ReceivedAt time.Time   `json:"receivedAt"`
}

func decodeMessage(reader io.Reader) (Message, error) {
	parsed, err := mail.ReadMessage(reader)
	if err != nil {
		return Message{}, fmt.Errorf("parse message: %w", err)
	}
	subject, err := new(mime.WordDecoder).DecodeHeader(parsed.Header.Get("Subject"))
	if err != nil {
		return Message{}, fmt.Errorf("decode Subject: %w", err)
	}
	message := Message{
		From:       getAddress(parsed.Header, "From"),
		ReplyTo:    getAddress(parsed.Header, "Reply-To"),
		Subject:    subject,
		MessageID:  strings.Trim(parsed.Header.Get("Message-ID"), "<>"),
		Header:     parsed.Header,
		ReceivedAt: time.Now(),
	}
	if message.Text, err = decodeBody(parsed); err != nil {
		return Message{}, fmt.Errorf("decode body: %w", err)
	}
	return message, nil
}

func getAddress(header mail.Header, name string) string {
	address, err := mail.ParseAddress(header.Get(name))
	if err != nil {
		return ""
	}
	return address.Address
}

func decodeBody(message *mail.Message) (string, error) {
	body := message.Body
	if strings.EqualFold(message.Header.Get("Content-Transfer-Encoding"), "quoted-printable") {
		body = quotedprintable.NewReader(body)
	}
	content, err := io.ReadAll(body)
	return strings.TrimSuffix(strings.ReplaceAll(string(content), "\r\n", "\n"), "\n"), err
}
