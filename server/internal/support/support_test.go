package support_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"faxroom/server/internal/api/apitest"
	"faxroom/server/internal/config"
	"faxroom/server/internal/job"
	"faxroom/server/internal/openapi"
	"faxroom/server/internal/support"
)

const (
	userEmail        = "sam@northgate.example"
	supportEmail     = "support@faxroom.example"
	salesEmail       = "sales@faxroom.example"
	europeSalesEmail = "europe@faxroom.example"
)

var question = openapi.SupportMessageCreation{Topic: openapi.SupportTopicSupport, Region: openapi.SupportRegionEurope, Body: "Où est <b>my fax</b>?"}

func setup(t *testing.T) (*apitest.Server, apitest.Client) {
	t.Parallel()
	server := apitest.StartWithOptions(t, apitest.Options{Configure: func(settings *config.Config) {
		settings.SupportRecipients = map[openapi.SupportTopic]support.Recipients{
			openapi.SupportTopicSupport: {Default: supportEmail},
			openapi.SupportTopicSales: {
				Default: salesEmail, ByRegion: map[openapi.SupportRegion]string{openapi.SupportRegionEurope: europeSalesEmail},
			},
		}
	}})
	return server, server.SignIn(userEmail)
}

func listMessages(client apitest.Client) []openapi.SupportMessage {
	return apitest.Decode[openapi.SupportMessageList](client.Get("/support")).Messages
}

func TestMessageIsForwardedWithoutRevealingAddress(t *testing.T) {
	server, client := setup(t)

	response := client.Post("/support", question).RequireSuccess()

	server.WaitForJobs(job.ForwardSupportMessage{})
	mails := server.Mail.ListMessages(supportEmail)
	require.Len(t, mails, 1)
	assert.Equal(t, userEmail, mails[0].ReplyTo)
	assert.Contains(t, mails[0].Text, question.Body)
	assert.True(t, listMessages(client)[0].Delivered)
	assert.NotContains(t, string(response.Body), supportEmail)
}

func TestRecipientDependsOnTopicAndRegion(t *testing.T) {
	server, client := setup(t)

	for _, region := range []openapi.SupportRegion{openapi.SupportRegionEurope, openapi.SupportRegionAmericas} {
		client.Post("/support", openapi.SupportMessageCreation{Topic: openapi.SupportTopicSales, Region: region, Body: "Prices?"}).RequireSuccess()
	}

	server.WaitForJobs(job.ForwardSupportMessage{})
	actual := map[string]string{}
	for _, mail := range server.Mail.ListMessages("") {
		actual[mail.To] = mail.Subject
	}
	assert.Equal(t, map[string]string{europeSalesEmail: "Sales, Europe: Sam", salesEmail: "Sales, Americas: Sam"}, actual)
}

func TestRepeatedRequestSendsOneMail(t *testing.T) {
	server, client := setup(t)
	repeating := client.WithKey(uuid.New())

	actual := apitest.CountStatuses(4, func() apitest.Response { return repeating.Post("/support", question) })

	assert.Equal(t, map[int]int{http.StatusCreated: 4}, actual)
	server.WaitForJobs(job.ForwardSupportMessage{})
	assert.Len(t, server.Mail.ListMessages(""), 1)
}

func TestRepeatedJobSendsOneMail(t *testing.T) {
	server, client := setup(t)
	message := apitest.Decode[openapi.SupportMessage](client.Post("/support", question))
	server.WaitForJobs(job.ForwardSupportMessage{})

	server.RunJob(job.ForwardSupportMessage{MessageID: message.ID})

	assert.Len(t, server.Mail.ListMessages(""), 1)
}

func TestMessageIsDeliveredAfterMailOutage(t *testing.T) {
	server, client := setup(t)
	server.Mail.SetRefusing(true)
	expected := apitest.Decode[openapi.SupportMessage](client.Post("/support", question))
	server.WaitForJobFailure(job.ForwardSupportMessage{})
	require.Equal(t, expected, listMessages(client)[0])

	server.Mail.SetRefusing(false)

	server.WaitForJobs(job.ForwardSupportMessage{})
	assert.True(t, listMessages(client)[0].Delivered)
	assert.Len(t, server.Mail.ListMessages(""), 1)
}

func TestMessageFailsAfterLastAttempt(t *testing.T) {
	server, client := setup(t)
	server.Mail.SetRefusing(true)
	client.Post("/support", question).RequireSuccess()

	server.ExecSQL(`UPDATE river_job SET max_attempts = attempt + 1 WHERE kind = $1`, job.ForwardSupportMessage{}.Kind())

	server.WaitForJobs(job.ForwardSupportMessage{})
	actual := listMessages(client)[0]
	assert.True(t, actual.IsFailed)
	assert.False(t, actual.Delivered)
}

func TestAccountSeesOnlyOwnMessages(t *testing.T) {
	server, client := setup(t)

	client.Post("/support", question).RequireSuccess()

	assert.Empty(t, listMessages(server.SignIn("dana@northgate.example")))
}

func TestMessageWithoutRegionIsRefused(t *testing.T) {
	_, client := setup(t)

	actual := client.Post("/support", map[string]string{"topic": "sales", "body": "Hello"}).RequireError(http.StatusUnprocessableEntity)

	assert.Equal(t, new("region"), actual.Field)
}

func TestMessagesAreRateLimited(t *testing.T) {
	_, client := setup(t)

	actual := apitest.CountStatuses(22, func() apitest.Response { return client.Post("/support", question) })

	assert.Equal(t, map[int]int{http.StatusCreated: 20, http.StatusTooManyRequests: 2}, actual)
}
