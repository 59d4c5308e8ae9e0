package support

import (
	"cmp"
	"context"
	"errors"
	"fmt"

	"github.com/jackc/pgx/v5"
	"github.com/riverqueue/river"

	"faxroom/server/internal/database"
	"faxroom/server/internal/job"
	"faxroom/server/internal/mail"
	"faxroom/server/internal/openapi"
)

var topicNames = map[openapi.SupportTopic]string{
	openapi.SupportTopicSupport: "Support",
	openapi.SupportTopicSales:   "Sales",
}

// RegionNames has every region's name as it appears in a forwarded e-mail.
var RegionNames = map[openapi.SupportRegion]string{
	openapi.SupportRegionAmericas:         "Americas",
	openapi.SupportRegionEurope:           "Europe",
	openapi.SupportRegionMiddleEastAfrica: "Middle East and Africa",
	openapi.SupportRegionAsiaPacific:      "Asia Pacific",
}

// The verified address comes first, so that the user's text cannot pose as it.
const forwardedText = `From: %s
Name: %s
Workspace: %s

%s

--
Sent from the Faxroom app. Reply to this e-mail to answer.
`

type pendingMessage struct {
	openapi.SupportMessage
	Email         string
	DisplayName   string
	WorkspaceName string
}

func (s *Service) forwardMessage(ctx context.Context, forward *river.Job[job.ForwardSupportMessage]) error {
	message, err := database.QueryRow[pendingMessage](ctx, s.Pool, `
		SELECT support_messages.id, topic, region, body, email, display_name, coalesce(workspaces.name, 'none') AS workspace_name
		FROM support_messages
		JOIN accounts ON accounts.id = support_messages.account_id
		LEFT JOIN members ON members.account_id = accounts.id
		LEFT JOIN workspaces ON workspaces.id = members.workspace_id
		WHERE support_messages.id = $1 AND NOT delivered`, forward.Args.MessageID)
	if errors.Is(err, pgx.ErrNoRows) {
		return nil // An earlier attempt delivered the message, or its account was deleted.
	}
	if err != nil {
		return err
	}
	recipients := s.RecipientsByTopic[message.Topic]
	sendErr := s.Mail.Send(ctx, mail.Message{
		To:        cmp.Or(recipients.ByRegion[message.Region], recipients.Default),
		ReplyTo:   message.Email,
		Subject:   fmt.Sprintf("%s, %s: %s", topicNames[message.Topic], RegionNames[message.Region], message.DisplayName),
		Text:      fmt.Sprintf(forwardedText, message.Email, message.DisplayName, message.WorkspaceName, message.Body),
		MessageID: "support." + message.ID.String(),
	})
	// The result is recorded even during shutdown, or the retry would send a second e-mail.
	_, err = s.Pool.Exec(context.WithoutCancel(ctx), `UPDATE support_messages SET delivered = $2, is_failed = $3 WHERE id = $1`,
		message.ID, sendErr == nil, sendErr != nil && forward.Attempt >= forward.MaxAttempts)
	return errors.Join(sendErr, err)
}
