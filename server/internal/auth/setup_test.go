package auth_test

import (
	"regexp"
	"testing"

	"github.com/stretchr/testify/require"

	"faxroom/server/internal/api/apitest"
	"faxroom/server/internal/openapi"
)

const email = "maya@northgate.example"

var (
	linkPattern = regexp.MustCompile(`(/auth/link\?token=(\w+))`)
	codePattern = regexp.MustCompile(`(?m)^\d{8}$`)
)

type signInMail struct {
	linkPath, token, code string
}

func setup(t *testing.T) (*apitest.Server, apitest.Client) {
	t.Parallel()
	server := apitest.Start(t)
	return server, server.NewClient("")
}

func requestSignIn(client apitest.Client, address string) apitest.Response {
	return client.Post("/auth/email", openapi.SignInRequest{Email: address})
}

// receiveSignInMail requests a sign-in for address, and reads the newest e-mail to email.
func receiveSignInMail(t *testing.T, server *apitest.Server, address string) signInMail {
	t.Helper()
	requestSignIn(server.NewClient(""), address).RequireSuccess()
	messages := server.Mail.ListMessages(email)
	require.NotEmpty(t, messages)
	text := messages[len(messages)-1].Text
	link := linkPattern.FindStringSubmatch(text)
	require.Contains(t, text, server.URL+link[1])
	return signInMail{linkPath: link[1], token: link[2], code: codePattern.FindString(text)}
}

func verifyToken(client apitest.Client, token string) apitest.Response {
	return client.Post("/auth/verify", openapi.SignInVerification{Token: &token})
}

func verifyCode(client apitest.Client, address, code string) apitest.Response {
	return client.Post("/auth/verify", openapi.SignInVerification{Email: &address, Code: &code})
}

func (m signInMail) getWrongCode() string {
	if m.code == "00000000" {
		return "11111111"
	}
	return "00000000"
}

func getAccount(server *apitest.Server, verification apitest.Response) openapi.Account {
	session := apitest.Decode[openapi.Session](verification)
	return apitest.Decode[openapi.Profile](server.NewClient(session.Token).Get("/me")).Account
}
