//go:build system

package systemtest_test

import (
	"context"
	"fmt"
	"net/http"
	"sync"

	"faxroom/server/internal/api/apitest"
	"faxroom/server/internal/document"
	"faxroom/server/internal/openapi"
)

// workload is what the team does during a fault run, and the record of what the server acknowledged.
type workload struct {
	attachment document.Attachment

	mutex sync.Mutex
	// The IDs are the provider's.
	receivedIDs      []string
	deliveredIDs     []string
	deletedIDs       []string
	unconfirmedCount int
}

func (w *workload) record(providerFaxIDs *[]string, providerFaxID string) {
	w.mutex.Lock()
	defer w.mutex.Unlock()
	*providerFaxIDs = append(*providerFaxIDs, providerFaxID)
}

// handleReceivedFax waits for a fax that the provider has received, then opens or deletes it.
func (w *workload) handleReceivedFax(ctx context.Context, client *appClient, providerFaxID string, shouldDelete bool) error {
	w.record(&w.receivedIDs, providerFaxID)
	fax, err := client.waitForFax(ctx, "fax "+providerFaxID+" arrives", func(fax openapi.Fax) bool {
		return fax.ProviderFaxID == providerFaxID
	})
	if err != nil {
		return err
	}
	if shouldDelete {
		return w.deleteFax(ctx, client, fax)
	}
	return client.call(ctx, http.MethodPatch, "/faxes/"+fax.ID.String(), map[string]any{"status": openapi.FaxStatusViewed}, nil)
}

// sendFax follows one fax until it is delivered. Pairs of faxes share a destination, so they queue.
func (w *workload) sendFax(ctx context.Context, client *appClient, index int, shouldDelete bool) error {
	fields := apitest.Fields{"toNumber": fmt.Sprintf("+1212555%04d", index/2), "coverText": fmt.Sprint("Fax ", index)}
	form := apitest.BuildForm(fields)
	if index%10 == 9 {
		form = apitest.BuildForm(fields, w.attachment)
	}
	var fax openapi.Fax
	if err := client.call(ctx, http.MethodPost, "/outbound-faxes", form, &fax); err != nil {
		return err
	}
	fax, err := waitForOutcome(ctx, client, fax)
	if err == nil && fax.Status == openapi.FaxStatusFailed {
		fax, err = w.retryUnconfirmed(ctx, client, fax)
	}
	if err != nil {
		return err
	}
	if fax.Status != openapi.FaxStatusCompleted {
		return fmt.Errorf("fax %s is %s after its retry: %s", fax.ID, fax.Status, *fax.Outbound.Error)
	}
	w.record(&w.deliveredIDs, fax.ProviderFaxID)
	if shouldDelete {
		return w.deleteFax(ctx, client, fax)
	}
	return nil
}

// retryUnconfirmed presses Retry, expects the warning about a duplicate, and accepts it.
func (w *workload) retryUnconfirmed(ctx context.Context, client *appClient, fax openapi.Fax) (openapi.Fax, error) {
	if !fax.Outbound.IsUnconfirmed {
		return fax, fmt.Errorf("fax %s failed although the provider refused nothing: %s", fax.ID, *fax.Outbound.Error)
	}
	w.mutex.Lock()
	w.unconfirmedCount++
	w.mutex.Unlock()
	path := "/outbound-faxes/" + fax.ID.String() + "/retry"
	warning, err := client.send(ctx, http.MethodPost, path, openapi.OutboundRetry{})
	if err != nil {
		return fax, err
	}
	if warning.Status != http.StatusConflict {
		return fax, fmt.Errorf("POST %s: status %d, expected the warning: %s", path, warning.Status, warning.Body)
	}
	if err := client.call(ctx, http.MethodPost, path, openapi.OutboundRetry{IsDuplicateAccepted: new(true)}, &fax); err != nil {
		return fax, err
	}
	return waitForOutcome(ctx, client, fax)
}

func waitForOutcome(ctx context.Context, client *appClient, queued openapi.Fax) (openapi.Fax, error) {
	return client.waitForFax(ctx, "fax "+queued.ID.String()+" is Completed or Failed", func(fax openapi.Fax) bool {
		return fax.ID == queued.ID && fax.Version >= queued.Version &&
			(fax.Status == openapi.FaxStatusCompleted || fax.Status == openapi.FaxStatusFailed)
	})
}

func (w *workload) deleteFax(ctx context.Context, client *appClient, fax openapi.Fax) error {
	w.record(&w.deletedIDs, fax.ProviderFaxID)
	return client.call(ctx, http.MethodDelete, "/faxes/"+fax.ID.String(), nil, nil)
}
