package main

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"log/slog"
	"math/rand/v2"
	"net/http"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"

	"faxroom/server/dev/environment"
	"faxroom/server/dev/sample"
	"faxroom/server/dev/simulator"
	"faxroom/server/internal/database"
	"faxroom/server/internal/openapi"
)

var sampleAccount = simulator.Account{
	AppID: "7c1f09e2-55ab-4d10", APIKey: "sample-api-key", UserID: "northgate-frontdesk", Number: environment.FaxNumber,
}

// samplePeople are the test logins. The first is the owner.
var samplePeople = []environment.Person{
	{Email: "maya@northgate.example", DisplayName: "Maya Chen"},
	{Email: "dana@northgate.example", DisplayName: "Dana Ortiz"},
	{Email: "raj@northgate.example", DisplayName: "Raj Patel"},
}

// loadSampleWorkspace creates the sample workspace unless its owner already has an account. It runs
// its own instance, whose provider completes the sample replies at once.
func loadSampleWorkspace(ctx context.Context, pool *pgxpool.Pool, providerOptions simulator.Options, hasFaxes bool) error {
	isLoaded, err := database.QueryValue[bool](ctx, pool, `SELECT EXISTS (SELECT FROM accounts WHERE email = $1)`, samplePeople[0].Email)
	if err != nil || isLoaded {
		return err
	}
	fmt.Println("Loading the sample workspace…")
	standIns, err := environment.StartStandIns(providerOptions)
	if err != nil {
		return err
	}
	defer standIns.Close()
	running, err := environment.Start(ctx, standIns, standIns.BuildConfig(""), pool, slog.New(slog.DiscardHandler))
	if err != nil {
		return err
	}
	logins, err := running.CreateWorkspace(ctx, sampleAccount, samplePeople...)
	if err == nil && hasFaxes {
		err = sampleHistory{running, logins}.load(ctx)
	}
	stopCtx, cancel := context.WithTimeout(ctx, time.Second)
	defer cancel()
	return errors.Join(err, running.App.Stop(stopCtx))
}

// pickSampleFax returns a random sample fax that arrives now, from callerID unless that is empty.
func pickSampleFax(callerID string) (simulator.InboundFax, error) {
	faxes, err := sample.GenerateFaxes(time.Now())
	if err != nil {
		return simulator.InboundFax{}, err
	}
	rand.Shuffle(len(faxes), func(i, j int) { faxes[i], faxes[j] = faxes[j], faxes[i] })
	index := slices.IndexFunc(faxes, func(fax sample.Fax) bool {
		return fax.Sender.CallerID == callerID || (callerID == "" && fax.State != sample.StateSpam)
	})
	picked := faxes[max(index, 0)]
	return simulator.InboundFax{Document: picked.PDF, CallerID: cmp.Or(callerID, picked.Sender.CallerID), StationID: picked.Sender.StationID}, nil
}

func (d routes) getSample(r *http.Request) (any, error) {
	type login struct {
		environment.Person
		Role openapi.Role `json:"role"`
	}
	logins := []login{{samplePeople[0], openapi.RoleOwner}}
	for _, person := range samplePeople[1:] {
		logins = append(logins, login{person, openapi.RoleMember})
	}
	workspaceID, err := database.QueryValue[*uuid.UUID](r.Context(), d.App.Pool,
		`SELECT (SELECT id FROM workspaces WHERE app_id = $1 AND user_id = $2)`, sampleAccount.AppID, sampleAccount.UserID)
	return map[string]any{"workspaceId": workspaceID, "credentials": toCredentials(sampleAccount), "logins": logins}, err
}
