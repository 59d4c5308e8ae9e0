package mailcatcher

import (
	"errors"
	"fmt"
	"io"
	"mime"
	"mime/multipart"
	"mime/quotedprintable"
	"net/mail"
	"strings"
	"time"
)

// Message is a decoded e-mail for one recipient. Its bodies have "\n" line endings.
type Message struct {
	// To is the envelope recipient. From and ReplyTo are addresses without their display names.
	To         string      `json:"to"`
	From       string      `json:"from"`
	ReplyTo    string      `json:"replyTo"`
	Subject    string      `json:"subject"`
	MessageID  string      `json:"messageId"`
	Text       string      `json:"text"`
	HTML       string      `json:"html"`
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
	if err := message.decodePart(parsed.Header, parsed.Body); err != nil {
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

func (m *Message) decodePart(header mail.Header, body io.Reader) error {
	// A part without a valid Content-Type is plain text.
	mediaType, parameters, _ := mime.ParseMediaType(header.Get("Content-Type"))
	if strings.HasPrefix(mediaType, "multipart/") {
		return m.decodeMultipart(multipart.NewReader(body, parameters["boundary"]))
	}
	if strings.EqualFold(header.Get("Content-Transfer-Encoding"), "quoted-printable") {
		body = quotedprintable.NewReader(body)
	}
	content, err := io.ReadAll(body)
	if err != nil {
		return err
	}
	text := strings.TrimSuffix(strings.ReplaceAll(string(content), "\r\n", "\n"), "\n")
	if mediaType == "text/html" {
		m.HTML = text
	} else {
		m.Text = text
	}
	return nil
}

func (m *Message) decodeMultipart(parts *multipart.Reader) error {
	for {
		part, err := parts.NextRawPart()
		if errors.Is(err, io.EOF) {
			return nil
		}
		if err != nil {
			return err
		}
		if err := m.decodePart(mail.Header(part.Header), part); err != nil {
			return err
		}
	}
}
