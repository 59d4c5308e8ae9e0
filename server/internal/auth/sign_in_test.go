package auth_test

import (
	"bytes"
	"net/http"
	"net/netip"
	"sync/atomic"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"faxroom/server/internal/api/apitest"
	"faxroom/server/internal/auth"
	"faxroom/server/internal/config"
	"faxroom/server/internal/openapi"
)

func TestLinkSignsInAndCreatesAccount(t *testing.T) {
	server, client := setup(t)
	mail := receiveSignInMail(t, server, email)

	actual := getAccount(server, verifyToken(client, mail.token))

	assert.Equal(t, openapi.Account{ID: actual.ID, Email: email, DisplayName: "Maya"}, actual)
}

func TestCodeAndAddressAreAcceptedAsTyped(t *testing.T) {
	server, client := setup(t)
	existing := server.SignIn(email)
	mail := receiveSignInMail(t, server, " Maya@Northgate.example ")

	actual := getAccount(server, verifyCode(client, "MAYA@northgate.example\n", mail.code[:4]+" "+mail.code[4:]))

	assert.Equal(t, existing.AccountID, actual.ID)
}

func TestLinkPageOpensAppAndConsumesNothing(t *testing.T) {
	server, client := setup(t)
	mail := receiveSignInMail(t, server, email)

	page := client.Get(mail.linkPath).RequireSuccess()

	assert.Contains(t, string(page.Body), `href="faxroom://sign-in?token=`+mail.token+`"`)
	verifyToken(client, mail.token).RequireSuccess()
}

func TestLinkPageEscapesToken(t *testing.T) {
	page, err := auth.RenderLinkPage(`"><b>&x=1`)

	require.NoError(t, err)
	assert.Contains(t, page.String(), `token=%22%3e%3cb%3e%26x%3d1"`)
}

func TestLinkWorksOnceUnderConcurrentUse(t *testing.T) {
	server, client := setup(t)
	mail := receiveSignInMail(t, server, email)

	actual := apitest.CountStatuses(8, func() apitest.Response { return verifyToken(client, mail.token) })

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusUnprocessableEntity: 7}, actual)
}

func TestUsingCodeAlsoEndsLink(t *testing.T) {
	server, client := setup(t)
	mail := receiveSignInMail(t, server, email)
	verifyCode(client, email, mail.code).RequireSuccess()

	actual := verifyToken(client, mail.token).RequireError(http.StatusUnprocessableEntity)

	assert.Contains(t, actual.Message, "already used")
}

func TestLinkAndCodeExpireAfter15Minutes(t *testing.T) {
	server, client := setup(t)
	mail := receiveSignInMail(t, server, email)
	server.ExecSQL(`UPDATE sign_in_tokens SET expires_at = expires_at - interval '15 minutes'`)

	assert.Contains(t, verifyToken(client, mail.token).RequireError(http.StatusUnprocessableEntity).Message, "expired")
	assert.Contains(t, verifyCode(client, email, mail.code).RequireError(http.StatusUnprocessableEntity).Message, "expired")
}

func TestEarlierMailStaysValidAfterResend(t *testing.T) {
	server, client := setup(t)
	first := receiveSignInMail(t, server, email)
	receiveSignInMail(t, server, email)

	assert.Equal(t, email, getAccount(server, verifyCode(client, email, first.code)).Email)
}

func TestCodeDoesNotWorkForAnotherAddress(t *testing.T) {
	server, client := setup(t)
	mail := receiveSignInMail(t, server, email)
	requestSignIn(client, "dana@northgate.example").RequireSuccess()

	verifyCode(client, "dana@northgate.example", mail.code).RequireError(http.StatusUnprocessableEntity)
}

func TestFifthCodeAttemptCanSucceed(t *testing.T) {
	server, client := setup(t)
	mail := receiveSignInMail(t, server, email)
	for range 4 {
		verifyCode(client, email, mail.getWrongCode()).RequireError(http.StatusUnprocessableEntity)
	}

	verifyCode(client, email, mail.code).RequireSuccess()
}

func TestConcurrentGuessesCannotExceedFiveAttempts(t *testing.T) {
	server, client := setup(t)
	mail := receiveSignInMail(t, server, email)
	var comparedCount atomic.Int32

	apitest.CountStatuses(20, func() apitest.Response {
		response := verifyCode(client, email, mail.getWrongCode())
		if bytes.Contains(response.Body, []byte("isn't right")) {
			comparedCount.Add(1)
		}
		return response
	})

	assert.EqualValues(t, 5, comparedCount.Load())
	verifyCode(client, email, mail.code).RequireError(http.StatusUnprocessableEntity)
}

func TestWrongGuessesDoNotDisableLink(t *testing.T) {
	server, client := setup(t)
	mail := receiveSignInMail(t, server, email)
	apitest.CountStatuses(6, func() apitest.Response { return verifyCode(client, email, mail.getWrongCode()) })

	verifyToken(client, mail.token).RequireSuccess()
}

func TestVerificationWithoutTokenOrCodeNamesCode(t *testing.T) {
	_, client := setup(t)

	actual := client.Post("/auth/verify", openapi.SignInVerification{}).RequireError(http.StatusUnprocessableEntity)

	assert.Equal(t, new("code"), actual.Field)
}

func TestRequestDoesNotRevealWhetherAccountExists(t *testing.T) {
	server, client := setup(t)
	server.SignIn(email)

	expected, actual := requestSignIn(client, email), requestSignIn(client, "nobody@northgate.example")

	assert.Equal(t, expected.Status, actual.Status)
	assert.Equal(t, expected.Body, actual.Body)
}

func TestMailOutageIsReported(t *testing.T) {
	server, client := setup(t)
	server.Mail.SetRefusing(true)

	actual := requestSignIn(client, email).RequireError(http.StatusServiceUnavailable)

	assert.Contains(t, actual.Message, "couldn't send the e-mail")
}

func TestAddressGetsAtMostFiveMails(t *testing.T) {
	server, client := setup(t)

	actual := apitest.CountStatuses(20, func() apitest.Response { return requestSignIn(client, email) })

	assert.Equal(t, map[int]int{http.StatusAccepted: 5, http.StatusTooManyRequests: 15}, actual)
	assert.Len(t, server.Mail.ListMessages(email), 5)
}

func TestClientLimitAppliesToEachForwardedAddress(t *testing.T) {
	t.Parallel()
	server := apitest.StartWithOptions(t, apitest.Options{Configure: func(settings *config.Config) {
		settings.SignInClientLimit = 1
		settings.TrustedProxies = []netip.Prefix{netip.MustParsePrefix("127.0.0.0/8")}
	}})
	office := server.NewClient("").WithHeader("X-Forwarded-For", "192.0.2.1")
	requestSignIn(office, "first@northgate.example").RequireSuccess()

	requestSignIn(office, email).RequireError(http.StatusTooManyRequests)
	requestSignIn(office.WithHeader("X-Forwarded-For", "192.0.2.2"), email).RequireSuccess()
}
