package config

import (
	"encoding/base64"
	"errors"
	"fmt"
	"log/slog"
	"net"
	netmail "net/mail"
	"net/netip"
	"net/url"
	"slices"
	"strconv"
	"strings"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"

	"faxroom/server/internal/encryption"
	"faxroom/server/internal/mail"
)

// Each parser's error completes a sentence that starts with the variable's name.

const (
	minSecretLength      = 32
	minDistinctByteCount = 8
	generationAdvice     = "generate one with: openssl rand -base64 32"
)

func parseText(text string) (string, error) {
	return text, nil
}

func parseSecret(text string) ([]byte, error) {
	if len(text) < minSecretLength || isRepetitive(text) {
		return nil, fmt.Errorf("must be at least %d random characters; %s", minSecretLength, generationAdvice)
	}
	return []byte(text), nil
}

func parseEncryptionKeys(text string) ([][]byte, error) {
	var keys [][]byte
	for index, encoded := range strings.Split(text, ",") {
		key, err := base64.StdEncoding.DecodeString(strings.TrimSpace(encoded))
		if err != nil || len(key) != encryption.KeySize || isRepetitive(string(key)) {
			return nil, fmt.Errorf("entry %d must be %d random bytes in base64; %s", index+1, encryption.KeySize, generationAdvice)
		}
		keys = append(keys, key)
	}
	return keys, nil
}

// isRepetitive detects a secret that was padded or repeated to reach the required length.
func isRepetitive(secret string) bool {
	distinctBytes := slices.Compact(slices.Sorted(slices.Values([]byte(secret))))
	return len(distinctBytes) < minDistinctByteCount || strings.Contains(secret[1:], secret[:minDistinctByteCount])
}

func parseDatabaseURL(text string) (string, error) {
	if _, err := pgxpool.ParseConfig(text); err != nil {
		return "", errors.New("must be a PostgreSQL address such as postgres://user:password@host:5432/faxroom")
	}
	return text, nil
}

func parseURL(text string) (string, error) {
	parsed, err := url.Parse(text)
	if err != nil || (parsed.Scheme != "https" && parsed.Scheme != "http") || parsed.Hostname() == "" || strings.ContainsAny(text, "?#") {
		return "", errors.New("must be an http or https URL without a query")
	}
	return strings.TrimRight(text, "/"), nil
}

// parseSecureURL is for an address that receives tokens or credentials.
func parseSecureURL(text string) (string, error) {
	parsed, err := url.Parse(text)
	if err != nil || (parsed.Scheme != "https" && parsed.Hostname() != "localhost" && !net.ParseIP(parsed.Hostname()).IsLoopback()) {
		return "", errors.New("must be an https URL, or an http URL on loopback")
	}
	return parseURL(text)
}

func parseListenAddress(text string) (string, error) {
	if _, _, err := net.SplitHostPort(text); err != nil {
		return "", errors.New("must be host:port or :port")
	}
	return text, nil
}

func parseEmailAddress(text string) (string, error) {
	if _, err := netmail.ParseAddress(text); err != nil {
		return "", errors.New("must be one e-mail address")
	}
	return text, nil
}

func parsePollInterval(text string) (time.Duration, error) {
	// A longer interval would make the app report the provider as unreachable between polls.
	interval, err := time.ParseDuration(text)
	if err != nil || interval < time.Second || interval > 4*time.Minute {
		return 0, errors.New("must be a duration from 1s to 4m")
	}
	return interval, nil
}

func parseCount(text string) (int, error) {
	count, err := strconv.Atoi(text)
	if err != nil || count < 1 || count > 100_000_000 {
		return 0, errors.New("must be an integer from 1 to 100000000")
	}
	return count, nil
}

func parseBoolean(text string) (bool, error) {
	value, err := strconv.ParseBool(text)
	if err != nil {
		return false, errors.New("must be true or false")
	}
	return value, nil
}

func parsePort(text string) (int, error) {
	port, err := strconv.ParseUint(text, 10, 16)
	if err != nil || port == 0 {
		return 0, errors.New("must be an integer from 1 to 65535")
	}
	return int(port), nil
}

func parseTLSMode(text string) (mail.TLSMode, error) {
	mode := mail.TLSMode(text)
	if mode != mail.TLSModeStartTLS && mode != mail.TLSModeImplicit && mode != mail.TLSModeNone {
		return "", errors.New("must be starttls, tls or none")
	}
	return mode, nil
}

func parseLogLevel(text string) (level slog.Level, err error) {
	if level.UnmarshalText([]byte(text)) != nil {
		return level, errors.New("must be debug, info, warn or error")
	}
	return level, nil
}

func parsePrefixes(text string) ([]netip.Prefix, error) {
	var prefixes []netip.Prefix
	for index, entry := range strings.Split(text, ",") {
		prefix, err := netip.ParsePrefix(strings.TrimSpace(entry))
		if err != nil {
			return nil, fmt.Errorf("entry %d must be a CIDR range such as 10.0.0.0/8 or 127.0.0.1/32", index+1)
		}
		prefixes = append(prefixes, prefix)
	}
	return prefixes, nil
}
