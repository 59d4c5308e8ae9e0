package mail_test

import (
	"crypto/tls"
	"crypto/x509"
	"errors"
	"io"
	"net"
	"net/http/httptest"
	"testing"

	"github.com/emersion/go-sasl"
	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"faxroom/server/internal/mail"
)

// authSession accepts a message only after authentication, which go-smtp offers only over TLS.
type authSession struct {
	isAuthenticated bool
}

func (s *authSession) AuthMechanisms() []string             { return []string{sasl.Plain} }
func (s *authSession) Rcpt(string, *smtp.RcptOptions) error { return nil }
func (s *authSession) Data(io.Reader) error                 { return nil }
func (s *authSession) Reset()                               {}
func (s *authSession) Logout() error                        { return nil }

func (s *authSession) Auth(string) (sasl.Server, error) {
	return sasl.NewPlainServer(func(_, username, password string) error {
		if username != "user" || password != "correct-password" {
			return errors.New("invalid credentials")
		}
		s.isAuthenticated = true
		return nil
	}), nil
}

func (s *authSession) Mail(string, *smtp.MailOptions) error {
	if !s.isAuthenticated {
		return smtp.ErrAuthRequired
	}
	return nil
}

// startTLSServer returns a configuration that the server accepts.
func startTLSServer(t *testing.T, mode mail.TLSMode) mail.Config {
	// httptest has a certificate for 127.0.0.1.
	certificateSource := httptest.NewTLSServer(nil)
	certificateSource.Close()
	rootCAs := x509.NewCertPool()
	rootCAs.AddCert(certificateSource.Certificate())

	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) { return &authSession{}, nil }))
	server.TLSConfig = &tls.Config{Certificates: certificateSource.TLS.Certificates}
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	if mode == mail.TLSModeImplicit {
		listener = tls.NewListener(listener, server.TLSConfig)
	}
	go func() { _ = server.Serve(listener) }()
	t.Cleanup(func() { server.Close() })
	return mail.Config{
		Host: "127.0.0.1", Port: listener.Addr().(*net.TCPAddr).Port, TLSMode: mode, RootCAs: rootCAs,
		Username: "user", Password: "correct-password", From: "no-reply@example.com",
	}
}

func sendWithConfig(t *testing.T, config mail.Config) error {
	sender, err := mail.NewSender(config)
	require.NoError(t, err)
	return sender.Send(t.Context(), mail.Message{To: recipient, Text: "Hello"})
}

func TestSendAuthenticatesOverTLS(t *testing.T) {
	for _, mode := range []mail.TLSMode{mail.TLSModeStartTLS, mail.TLSModeImplicit} {
		assert.NoError(t, sendWithConfig(t, startTLSServer(t, mode)), mode)
	}
}

func TestWrongPasswordFailsWithoutAppearingInTheError(t *testing.T) {
	config := startTLSServer(t, mail.TLSModeStartTLS)
	config.Password = "wrong-password"

	err := sendWithConfig(t, config)

	require.ErrorContains(t, err, "invalid credentials")
	assert.NotContains(t, err.Error(), config.Password)
}

func TestUntrustedCertificateIsRefused(t *testing.T) {
	config := startTLSServer(t, mail.TLSModeStartTLS)
	config.RootCAs = x509.NewCertPool()

	assert.ErrorContains(t, sendWithConfig(t, config), "certificate")
}

func TestDefaultModeNeverFallsBackToPlainText(t *testing.T) {
	_, catcher := setup(t)
	config := catcher.BuildMailConfig()
	config.TLSMode = ""

	assert.ErrorContains(t, sendWithConfig(t, config), "STARTTLS")
	assert.Empty(t, catcher.ListMessages(""))
}
