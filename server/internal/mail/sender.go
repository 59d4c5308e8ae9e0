// Package mail sends e-mail over SMTP.
package mail

import (
	"context"
	"crypto/tls"
	"crypto/x509"
	"errors"
	"fmt"
	netmail "net/mail"
	"time"

	gomail "github.com/wneessen/go-mail"
)

const sendTimeout = 15 * time.Second

// TLSMode says how the connection to the SMTP server is encrypted.
type TLSMode string

// TLSModeStartTLS fails if the server offers no STARTTLS. TLSModeImplicit is for port 465.
const (
	TLSModeStartTLS TLSMode = "starttls"
	TLSModeImplicit TLSMode = "tls"
	TLSModeNone     TLSMode = "none"
)

// Config describes an SMTP server and the sender's identity.
type Config struct {
	Host string
	Port int
	// Username and Password are optional, and require TLS.
	Username string
	Password string
	// TLSMode defaults to TLSModeStartTLS.
	TLSMode TLSMode
	// From is an address with an optional name, such as "Faxroom <no-reply@example.com>".
	From string
	// RootCAs replaces the system's certificate authorities when it is not nil.
	RootCAs *x509.CertPool
}

// Sender is safe for concurrent use: each Send opens its own connection.
type Sender struct {
	host    string
	from    *netmail.Address
	options []gomail.Option
}

// NewSender validates config without connecting.
func NewSender(config Config) (*Sender, error) {
	from, err := netmail.ParseAddress(config.From)
	if err != nil {
		return nil, fmt.Errorf("parse SMTP From address: %w", err)
	}
	options := []gomail.Option{
		gomail.WithPort(config.Port),
		gomail.WithTimeout(sendTimeout),
		gomail.WithTLSConfig(&tls.Config{ServerName: config.Host, RootCAs: config.RootCAs, MinVersion: tls.VersionTLS12}),
	}
	switch config.TLSMode {
	case TLSModeStartTLS, "":
		options = append(options, gomail.WithTLSPolicy(gomail.TLSMandatory))
	case TLSModeImplicit:
		options = append(options, gomail.WithSSL())
	case TLSModeNone:
		options = append(options, gomail.WithTLSPolicy(gomail.NoTLS))
	default:
		return nil, fmt.Errorf("SMTP TLSMode must be starttls, tls or none, not %q", config.TLSMode)
	}
	if config.Username != "" {
		if config.TLSMode == TLSModeNone {
			return nil, errors.New("SMTP Username requires TLSMode starttls or tls")
		}
		options = append(options, gomail.WithSMTPAuth(gomail.SMTPAuthAutoDiscover),
			gomail.WithUsername(config.Username), gomail.WithPassword(config.Password))
	}
	if _, err := gomail.NewClient(config.Host, options...); err != nil {
		return nil, fmt.Errorf("configure SMTP client: %w", err)
	}
	return &Sender{host: config.Host, from: from, options: options}, nil
}

// Send delivers message to the SMTP server. Its error never contains an address or a body.
func (s *Sender) Send(ctx context.Context, message Message) error {
	composed, err := composeMessage(s.from, message)
	if err != nil {
		return err
	}
	client, err := gomail.NewClient(s.host, s.options...)
	if err != nil {
		return fmt.Errorf("configure SMTP client: %w", err)
	}
	ctx, cancel := context.WithTimeout(ctx, sendTimeout)
	defer cancel()
	if err := client.DialWithContext(ctx); err != nil {
		return fmt.Errorf("connect to SMTP server: %w", err)
	}
	// A failed QUIT is ignored: the message is already accepted, and a retry would duplicate it.
	defer client.Close()

	err = client.Send(composed)
	if sendError, ok := errors.AsType[*gomail.SendError](err); ok {
		return fmt.Errorf("send e-mail: %v (SMTP status %d)", sendError.Reason, sendError.ErrorCode())
	}
	if err != nil {
		return fmt.Errorf("send e-mail: %w", err)
	}
	return nil
}
