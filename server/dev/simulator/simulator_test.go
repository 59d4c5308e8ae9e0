package simulator_test

import (
	"bytes"
	"compress/zlib"
	"context"
	"errors"
	"os"
	"path/filepath"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"faxroom/server/dev/simulator"
	"faxroom/server/internal/efax"
)

func TestNewTokenInvalidatesThePreviousOneForTheWholeAppID(t *testing.T) {
	f := setup(t, simulator.Options{})
	sibling := account
	sibling.UserID = "sibling"

	siblingAuth := f.addAccount(sibling)

	assert.ErrorIs(t, f.tryList(f.auth), efax.ErrUnauthorized)
	assert.NoError(t, f.tryList(efax.Auth{Token: siblingAuth.Token, UserID: account.UserID}))
}

func TestInvalidateTokenEndsTheCurrentToken(t *testing.T) {
	f := setup(t, simulator.Options{})

	require.NoError(t, f.control.InvalidateToken(t.Context(), account.AppID))

	assert.ErrorIs(t, f.tryList(f.auth), efax.ErrUnauthorized)
}

func TestChangedAPIKeyRefusesTheOldKeyAndItsToken(t *testing.T) {
	f := setup(t, simulator.Options{})

	require.NoError(t, f.control.SetAPIKey(t.Context(), account.AppID, "new-key"))

	_, err := f.client.RequestToken(t.Context(), account.AppID, account.APIKey)
	assert.ErrorIs(t, err, efax.ErrTokenRefused)
	assert.ErrorIs(t, f.tryList(f.auth), efax.ErrUnauthorized)
}

func TestAccountCannotReadAnotherAccountsFaxes(t *testing.T) {
	f := setup(t, simulator.Options{})
	otherAuth := f.addAccount(simulator.NewAccount("+14155550101"))

	_, err := f.client.GetMetadata(t.Context(), otherAuth, f.receivePDF())

	assert.ErrorIs(t, err, efax.ErrNotFound)
	assert.ErrorIs(t, f.tryList(efax.Auth{Token: otherAuth.Token, UserID: account.UserID}), efax.ErrForbidden)
}

func TestReadingTheImageSetsTheDownloadFlag(t *testing.T) {
	f := setup(t, simulator.Options{})
	faxID := f.receivePDF()
	require.False(t, f.getFaxState(faxID).IsDownloaded)

	f.getImage(faxID, efax.FormatPDF)

	assert.True(t, f.getFaxState(faxID).IsDownloaded)
}

func TestPageCountDefaultsToThePagesOfThePDF(t *testing.T) {
	f := setup(t, simulator.Options{})

	actual, err := f.client.GetMetadata(t.Context(), f.auth, f.receivePDF())

	require.NoError(t, err)
	assert.Equal(t, 2, actual.PageCount)
}

func TestRepeatedReferenceSendsADuplicate(t *testing.T) {
	f := setup(t, simulator.Options{})

	require.NoError(t, errors.Join(f.trySend(flatPDF), f.trySend(flatPDF)))

	assert.Len(t, f.listTransmissions(), 2)
}

func TestFormInACompressedObjectStreamIsRejected(t *testing.T) {
	document := bytes.NewBufferString("%PDF-1.5\n1 0 obj << /Type /ObjStm /Filter /FlateDecode >> stream\n")
	compressor := zlib.NewWriter(document)
	_, err := compressor.Write(bytes.Repeat([]byte("<< /AcroForm 2 0 R >>"), 100))
	require.NoError(t, errors.Join(err, compressor.Close()))

	assert.ErrorIs(t, setup(t, simulator.Options{}).trySend(document.Bytes()), efax.ErrRejected)
}

func TestOnlyTheOtherFormatIsConverted(t *testing.T) {
	f := setup(t, simulator.Options{Convert: func(_ context.Context, _ []byte, target simulator.Format) ([]byte, error) {
		return []byte("converted to " + target), nil
	}})
	faxID := f.receivePDF()

	assert.Equal(t, flatPDF, f.getImage(faxID, efax.FormatPDF))
	assert.Equal(t, "converted to TIFF", string(f.getImage(faxID, efax.FormatTIFF)))
}

func TestFailedConversionServesTheOriginal(t *testing.T) {
	f := setup(t, simulator.Options{Convert: func(context.Context, []byte, simulator.Format) ([]byte, error) {
		return nil, errors.New("corrupt document")
	}})

	assert.Equal(t, flatPDF, f.getImage(f.receivePDF(), efax.FormatTIFF))
}

func TestStateSurvivesARestart(t *testing.T) {
	options := simulator.Options{StateDirectory: t.TempDir()}
	before := setup(t, options)
	keptID, deletedID := before.receivePDF(), before.receivePDF()
	require.NoError(t, before.client.Delete(t.Context(), before.auth, deletedID))
	require.NoError(t, before.trySend(flatPDF))
	before.simulator.Close()

	after := startSimulator(t, options)
	after.auth = before.auth

	assert.Equal(t, flatPDF, after.getImage(keptID, efax.FormatPDF))
	assert.True(t, after.getFaxState(deletedID).IsDeleted)
	assert.Equal(t, before.listTransmissions(), after.listTransmissions())
}

func TestRestartDiscardsAnIncompleteLastWrite(t *testing.T) {
	options := simulator.Options{StateDirectory: t.TempDir()}
	require.NoError(t, os.WriteFile(filepath.Join(options.StateDirectory, "simulator.jsonl"), []byte("{}\n{\"Fax\":{"), 0o600))
	before := setup(t, options)
	before.simulator.Close()

	assert.NoError(t, startSimulator(t, options).tryList(before.auth))
}

func TestControlOfAnUnknownAccountIsNotFound(t *testing.T) {
	_, err := startSimulator(t, simulator.Options{}).control.GetRequestCounts(t.Context(), "unknown")

	assert.ErrorIs(t, err, simulator.ErrNotFound)
}

func TestInvalidBehaviorIsRefused(t *testing.T) {
	control := startSimulator(t, simulator.Options{}).control

	assert.ErrorContains(t, control.SetBehavior(t.Context(), simulator.Behavior{"typo"}), "unknown alternative")
	assert.ErrorContains(t, control.SetBehavior(t.Context(), simulator.Behavior{simulator.EmptyList204, simulator.EmptyList404}), "empty list")
}

func BenchmarkListLastPageOf10000FaxesAmong1000Accounts(b *testing.B) {
	const faxCount = 10_000
	f := setup(b, simulator.Options{})
	for range 1000 {
		require.NoError(b, f.simulator.AddAccount(simulator.NewAccount("+14155550101")))
	}
	for age := range faxCount {
		inbound := simulator.InboundFax{Document: flatPDF, CompletedAt: time.Now().Add(-time.Duration(age) * time.Minute)}
		_, err := f.simulator.ReceiveFax(account.UserID, inbound)
		require.NoError(b, err)
	}
	for b.Loop() {
		page, err := f.client.ListReceived(b.Context(), f.auth, efax.ListOptions{Offset: faxCount - efax.MaxPageSize})
		require.NoError(b, err)
		require.Len(b, page.Faxes, efax.MaxPageSize)
	}
}
