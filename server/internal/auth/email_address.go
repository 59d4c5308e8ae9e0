package auth

import (
	"net/mail"
	"strings"
	"unicode"

	"faxroom/server/internal/apperror"
)

// ParseEmail returns the lower-case address in input, which a user typed or pasted into the
// request field "email". It accepts the form "Dana <dana@example.com>" that mail apps copy.
func ParseEmail(input string) (string, error) {
	visible := removeCharacters(input, func(character rune) bool { return unicode.Is(unicode.Cf, character) })
	parsed, err := mail.ParseAddress(strings.TrimSpace(visible))
	if err != nil || !isDeliverable(parsed.Address) {
		return "", apperror.NewInvalid("email", "Enter an e-mail address like name@example.com.")
	}
	return strings.ToLower(parsed.Address), nil
}

// isDeliverable refuses a domain without a dot, and a local part that is valid only in quotes.
func isDeliverable(address string) bool {
	reparsed, err := mail.ParseAddress(address)
	_, domain, _ := strings.Cut(address, "@")
	return err == nil && reparsed.Address == address && strings.Contains(domain, ".") && !strings.HasPrefix(domain, "[")
}

func removeCharacters(text string, isRemoved func(rune) bool) string {
	return strings.Join(strings.FieldsFunc(text, isRemoved), "")
}
