package main

import (
	"context"
	"encoding/json"
	"io"
	"net/http"
	"net/smtp"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"faxroom/server/dev/mailcatcher"
	"faxroom/server/dev/simulator"
	"faxroom/server/internal/efax"
)

type printedAddresses struct {
	HTTPURL     string `json:"httpUrl"`
	SMTPAddress string `json:"smtpAddress"`
}

func startStandalone(t *testing.T) printedAddresses {
	ctx, cancel := context.WithCancel(t.Context())
	reader, writer := io.Pipe()
	result := make(chan error, 1)
	go func() {
		result <- run(ctx, nil, writer)
		writer.Close()
	}()
	t.Cleanup(func() {
		cancel()
		assert.NoError(t, <-result)
	})
	var addresses printedAddresses
	require.NoError(t, json.NewDecoder(reader).Decode(&addresses))
	return addresses
}

func TestServesTheProviderAtThePrintedURL(t *testing.T) {
	addresses := startStandalone(t)
	account := simulator.NewAccount("+14155550100")
	require.NoError(t, simulator.Client{BaseURL: addresses.HTTPURL}.AddAccount(t.Context(), account))

	_, err := efax.NewClient(addresses.HTTPURL).RequestToken(t.Context(), account.AppID, account.APIKey)

	assert.NoError(t, err)
}

func TestListsCaughtMailOverHTTP(t *testing.T) {
	addresses := startStandalone(t)
	require.NoError(t, smtp.SendMail(addresses.SMTPAddress, nil, "a@example.com", []string{"dana@example.com"}, []byte("Subject: Hello\r\n\r\nBody")))

	response, err := http.Get(addresses.HTTPURL + "/control/mail?to=dana@example.com")

	require.NoError(t, err)
	defer response.Body.Close()
	var actual []mailcatcher.Message
	require.NoError(t, json.NewDecoder(response.Body).Decode(&actual))
	require.Len(t, actual, 1)
	assert.Equal(t, "Body", actual[0].Text)
}

func TestSettingsRefuseAnAddressThatIsNotLoopback(t *testing.T) {
	_, err := parseSettings([]string{"-http-addr", ":8091"})

	assert.ErrorContains(t, err, "loopback")
}
