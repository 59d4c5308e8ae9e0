// Package mailcatcher is an SMTP server that keeps messages in memory instead of delivering them.
package mailcatcher

import (
	"context"
	"fmt"
	"io"
	"net"
	"strings"
	"sync"

	"github.com/emersion/go-smtp"

	"faxroom/server/internal/mail"
)

// Catcher is safe for concurrent use.
type Catcher struct {
	server   *smtp.Server
	listener net.Listener

	mutex      sync.Mutex
	messages   []Message
	isRefusing bool
	// arrival is closed and replaced whenever a message arrives.
	arrival chan struct{}
}

// Start listens on address, such as "127.0.0.1:0", until Close.
func Start(address string) (*Catcher, error) {
	listener, err := net.Listen("tcp", address)
	if err != nil {
		return nil, fmt.Errorf("listen for SMTP: %w", err)
	}
	catcher := &Catcher{listener: listener, arrival: make(chan struct{})}
	catcher.server = smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) {
		return &session{catcher: catcher}, nil
	}))
	catcher.server.Domain = "localhost"
	catcher.server.EnableSMTPUTF8 = true
	go catcher.server.Serve(listener) //nolint:errcheck // Serve ends only when Close is called.
	return catcher, nil
}

// Close stops the server and drops its connections.
func (c *Catcher) Close() {
	c.server.Close()
	// The server does not know the listener until its goroutine has started.
	c.listener.Close()
}

// Addr returns the address that the catcher listens on.
func (c *Catcher) Addr() *net.TCPAddr {
	return c.listener.Addr().(*net.TCPAddr)
}

// BuildMailConfig returns the configuration of a mail.Sender that delivers to the catcher.
func (c *Catcher) BuildMailConfig() mail.Config {
	return mail.Config{
		Host:    c.Addr().IP.String(),
		Port:    c.Addr().Port,
		TLSMode: mail.TLSModeNone,
		From:    "Faxroom <no-reply@faxroom.example>",
	}
}

// SetRefusing makes the catcher answer every recipient with a temporary failure, or stop doing so.
func (c *Catcher) SetRefusing(isRefusing bool) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.isRefusing = isRefusing
}

// ListMessages returns the messages for recipient, oldest first. An empty recipient selects all.
func (c *Catcher) ListMessages(recipient string) []Message {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	matches := []Message{}
	for _, message := range c.messages {
		if recipient == "" || strings.EqualFold(message.To, recipient) {
			matches = append(matches, message)
		}
	}
	return matches
}

// WaitForMessage returns the message for recipient at index (0 is the first) once it has arrived.
func (c *Catcher) WaitForMessage(ctx context.Context, recipient string, index int) (Message, error) {
	for {
		c.mutex.Lock()
		arrival := c.arrival
		c.mutex.Unlock()
		if messages := c.ListMessages(recipient); index < len(messages) {
			return messages[index], nil
		}
		select {
		case <-arrival:
		case <-ctx.Done():
			return Message{}, fmt.Errorf("wait for message %d to %q: %w", index, recipient, ctx.Err())
		}
	}
}

func (c *Catcher) storeMessage(message Message, recipients []string) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	for _, recipient := range recipients {
		message.To = recipient
		c.messages = append(c.messages, message)
	}
	close(c.arrival)
	c.arrival = make(chan struct{})
}

// session implements smtp.Session.
type session struct {
	catcher    *Catcher
	recipients []string
}

func (s *session) Mail(string, *smtp.MailOptions) error { return nil }
func (s *session) Reset()                               { s.recipients = nil }
func (s *session) Logout() error                        { return nil }

func (s *session) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	s.catcher.mutex.Lock()
	defer s.catcher.mutex.Unlock()
	if s.catcher.isRefusing {
		return &smtp.SMTPError{Code: 451, EnhancedCode: smtp.EnhancedCode{4, 3, 0}, Message: "Refused " + recipient}
	}
	s.recipients = append(s.recipients, recipient)
	return nil
}

func (s *session) Data(reader io.Reader) error {
	message, err := decodeMessage(reader)
	if err != nil {
		return err
	}
	s.catcher.storeMessage(message, s.recipients)
	return nil
}
