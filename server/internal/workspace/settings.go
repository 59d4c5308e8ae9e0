package workspace

import (
	"context"
	"errors"

	"github.com/jackc/pgx/v5"

	"faxroom/server/internal/apperror"
	"faxroom/server/internal/database"
	"faxroom/server/internal/openapi"
	"faxroom/server/internal/phone"
)

// GetSettings returns the workspace's settings together with actor's own.
func (s *Service) GetSettings(ctx context.Context, actor Actor) (openapi.Settings, error) {
	settings, err := database.QueryRow[openapi.Settings](ctx, s.Pool, `
		SELECT workspace_id, downloads_enabled, download_format, cover_sheet_text, sms_template,
			swipe_actions, favourite_countries, contacts_matching, notifications_enabled
		FROM members JOIN workspaces ON workspaces.id = members.workspace_id
		WHERE members.id = $1`, actor.MemberID)
	if errors.Is(err, pgx.ErrNoRows) {
		return settings, errNoWorkspace
	}
	return settings, err
}

// UpdateSettings changes the fields that input has. Downloads and templates need the owner.
func (s *Service) UpdateSettings(ctx context.Context, actor Actor, input openapi.SettingsUpdate) (openapi.Settings, error) {
	for _, country := range input.FavouriteCountries {
		if !phone.IsListedCountry(country) {
			return openapi.Settings{}, apperror.NewInvalid("favouriteCountries", "Choose countries from the list.")
		}
	}
	update := func(change Change) error {
		var batch pgx.Batch
		batch.Queue(`
			UPDATE workspaces SET downloads_enabled = coalesce($2, downloads_enabled), download_format = coalesce($3, download_format),
				cover_sheet_text = coalesce($4, cover_sheet_text), sms_template = coalesce($5, sms_template)
			WHERE id = $1`,
			actor.WorkspaceID, input.DownloadsEnabled, input.DownloadFormat, input.CoverSheetText, input.SmsTemplate)
		batch.Queue(`
			UPDATE members SET swipe_actions = coalesce($2, swipe_actions), favourite_countries = coalesce($3, favourite_countries),
				contacts_matching = coalesce($4, contacts_matching), notifications_enabled = coalesce($5, notifications_enabled)
			WHERE id = $1`,
			actor.MemberID, input.SwipeActions, input.FavouriteCountries, input.ContactsMatching, input.NotificationsEnabled)
		return change.SendBatch(ctx, &batch).Close()
	}
	var err error
	if input.DownloadsEnabled != nil || input.DownloadFormat != nil || input.CoverSheetText != nil || input.SmsTemplate != nil {
		err = s.applyOwnerChange(ctx, actor, update)
	} else {
		err = s.ApplyMetadataChange(ctx, actor.WorkspaceID, update)
	}
	if err != nil {
		return openapi.Settings{}, err
	}
	return s.GetSettings(ctx, actor)
}
