package auth

import (
	"context"
	"crypto/hmac"
	"crypto/rand"
	"crypto/sha256"
	"errors"
	"fmt"
	"math/big"
	"time"

	"faxroom/server/internal/apperror"
	"faxroom/server/internal/mail"
	"faxroom/server/internal/ratelimit"
)

// DefaultClientLimit lets a large office behind one address sign in on the same morning.
const DefaultClientLimit = 200

const (
	signInLifetime = 15 * time.Minute
	codeLength     = 8
	codeCount      = 100_000_000
)

var (
	addressLimit = ratelimit.Limit{
		Name: "sign_in_address", MaxCount: 5, Window: signInLifetime,
		Message: "We've sent several e-mails to this address already. Use the latest one, or try again in 15 minutes.",
	}
	// Each e-mail allows maxAttemptCount guesses, so this bounds the guesses in a day.
	dailyAddressLimit = ratelimit.Limit{
		Name: "sign_in_address_daily", MaxCount: 40, Window: 24 * time.Hour,
		Message: "We've sent too many sign-in e-mails to this address today. Try again tomorrow.",
	}
	errMailUnavailable = apperror.New(apperror.CodeUnavailable,
		"We couldn't send the e-mail. Check the address, or try again in a few minutes.")
)

const signInText = `Hello,

Open this link on your phone to sign in to Faxroom:

%s

Or type this code into the app:

%s

The link and the code work once, for the next 15 minutes. Don't share them with anyone.

If you didn't ask to sign in, you can ignore this e-mail.
`

// RequestSignIn e-mails a link and a code. It does not read accounts, so neither its result nor its
// timing reveals whether one exists. Earlier e-mails stay valid, because they can arrive late.
func (s *Service) RequestSignIn(ctx context.Context, clientAddress, emailInput string) error {
	email, err := ParseEmail(emailInput)
	if err != nil {
		return err
	}
	if err := s.consumeClientLimit(ctx, "sign_in_client", s.ClientLimit, clientAddress); err != nil {
		return err
	}
	for _, limit := range []ratelimit.Limit{addressLimit, dailyAddressLimit} {
		if err := limit.Consume(ctx, s.Pool, email); err != nil {
			return err
		}
	}
	token := rand.Text()
	number, err := rand.Int(rand.Reader, big.NewInt(codeCount))
	if err != nil {
		return err
	}
	code := fmt.Sprintf("%0*d", codeLength, number)
	_, err = s.Pool.Exec(ctx, `
		INSERT INTO sign_in_tokens (token_hash, email, code_hash, expires_at) VALUES ($1, $2, $3, now() + $4::interval)`,
		s.hashSecret(token), email, s.hashSecret(code), signInLifetime)
	if err != nil {
		return err
	}
	// Not a job: the user must learn of a failure, and job arguments would store the secrets.
	err = s.Mail.Send(ctx, mail.Message{
		To:      email,
		Subject: "Sign in to Faxroom",
		Text:    fmt.Sprintf(signInText, s.PublicURL+"/auth/link?token="+token, code),
	})
	if err != nil {
		return errors.Join(errMailUnavailable, err)
	}
	return nil
}

func (s *Service) consumeClientLimit(ctx context.Context, name string, maxCount int, clientAddress string) error {
	limit := ratelimit.Limit{
		Name: name, MaxCount: maxCount, Window: signInLifetime,
		Message: "There have been too many sign-in attempts from your network. Try again in 15 minutes.",
	}
	return limit.Consume(ctx, s.Pool, clientAddress)
}

// hashSecret is keyed, because all 8-digit codes can be tried against a plain hash in seconds.
func (s *Service) hashSecret(secret string) []byte {
	hash := hmac.New(sha256.New, s.SessionSecret)
	hash.Write([]byte("sign-in\x00" + secret))
	return hash.Sum(nil)
}
