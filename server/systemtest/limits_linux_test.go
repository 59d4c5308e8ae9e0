//go:build system

package systemtest_test

import (
	"bufio"
	"context"
	"debug/elf"
	"encoding/base64"
	"encoding/binary"
	"encoding/json"
	"fmt"
	"hash/crc32"
	"net"
	"net/http"
	"slices"
	"strings"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"faxroom/server/internal/api/apitest"
	"faxroom/server/internal/auth"
	"faxroom/server/internal/document"
	"faxroom/server/internal/document/documenttest"
	"faxroom/server/internal/encryption"
	"faxroom/server/internal/openapi"
	"faxroom/server/systemtest"
)

// maxResidentMegabytes is 1 GB (10^9 bytes) in MiB.
const maxResidentMegabytes = 953

// startMonitor checks, until stop is called, that another workspace's requests are answered within the
// app's timeout. stop also checks that the instance's resident memory never exceeded 1 GB.
func (d *deployment) startMonitor() (stop func()) {
	otherOwner := d.instance.NewClient(d.instance.CreateWorkspace().OwnerToken)
	var isStopped atomic.Bool
	var group sync.WaitGroup
	group.Go(func() {
		for isServed := true; isServed && !isStopped.Load(); time.Sleep(50 * time.Millisecond) {
			ctx, cancel := context.WithTimeout(d.t.Context(), appRequestTimeout)
			response, err := otherOwner.Send(ctx, http.MethodGet, "/faxes", nil)
			cancel()
			isServed = assert.NoError(d.t, err) && assert.Equal(d.t, http.StatusOK, response.Status)
		}
	})
	return func() {
		isStopped.Store(true)
		group.Wait()
		peakMegabytes := d.instance.ReadMemory().PeakMegabytes
		d.t.Logf("peak resident memory: %d MiB", peakMegabytes)
		assert.LessOrEqual(d.t, peakMegabytes, maxResidentMegabytes)
	}
}

func buildUpload(name string, data []byte) apitest.RawBody {
	return apitest.BuildForm(apitest.Fields{"toNumber": destination}, document.Attachment{Name: name, Data: data})
}

// buildBlankPNG returns a complete RGBA picture, which takes 4 bytes a pixel to decode.
func buildBlankPNG(sideLength int) []byte {
	const signatureAndHeaderLength, bitDepth, colorTypeRGBA = 33, 8, 6
	data := documenttest.BuildPNGHeader(uint32(sideLength), uint32(sideLength), bitDepth, colorTypeRGBA)[:signatureAndHeaderLength]
	rows := documenttest.Deflate(slices.Repeat([][]byte{make([]byte, 1+4*sideLength)}, sideLength)...)
	for _, chunk := range [][]byte{slices.Concat([]byte("IDAT"), rows), []byte("IEND")} {
		data = binary.BigEndian.AppendUint32(data, uint32(len(chunk)-4))
		data = binary.BigEndian.AppendUint32(append(data, chunk...), crc32.ChecksumIEEE(chunk))
	}
	return data
}

func TestBinaryIsStatic(t *testing.T) {
	file, err := elf.Open(systemtest.GetBinaryPath())
	require.NoError(t, err)
	defer file.Close()

	assert.Nil(t, file.Section(".interp"), "dynamic loader")
}

func TestOversizedBodyIsRefusedBeforeItIsSent(t *testing.T) {
	deployment := startDeployment(t, nil)
	defer deployment.startMonitor()()

	for _, path := range []string{"/auth/email", "/bulk-replies", "/outbound-faxes"} {
		connection, err := net.Dial("tcp", strings.TrimPrefix(deployment.instance.GetURL(), "http://"))
		require.NoError(t, err)
		defer connection.Close()
		fmt.Fprintf(connection, "POST %s HTTP/1.1\r\nHost: localhost\r\nAuthorization: Bearer %s\r\nIdempotency-Key: %s\r\nContent-Length: %d\r\n\r\n",
			path, deployment.workspace.OwnerToken, deployment.workspace.ID, 2<<30)
		response, err := http.ReadResponse(bufio.NewReader(connection), nil)
		require.NoError(t, err)
		defer response.Body.Close()

		var refusal openapi.Error
		require.NoError(t, json.NewDecoder(response.Body).Decode(&refusal))
		assert.Equal(t, openapi.ErrorCodeTooLarge, refusal.Code, path)
	}
}

func TestFilesBeyondTheLimitsAreRefused(t *testing.T) {
	deployment := startDeployment(t, nil)
	defer deployment.startMonitor()()

	for name, testCase := range map[string]struct {
		data            []byte
		expectedStatus  int
		expectedMessage string
	}{
		"huge.png": {documenttest.BuildPNGHeader(60_000, 60_000, 8, 6), http.StatusRequestEntityTooLarge, "is too large"},
		"huge.tif": {documenttest.BuildHugeTIFF(t), http.StatusRequestEntityTooLarge, "is too large"},
		"loop.tif": {documenttest.BuildLoopingTIFF(), http.StatusUnprocessableEntity, "is damaged"},
		"long.pdf": {documenttest.BuildPDF(10_000, documenttest.LetterMediaBox, "", ""), http.StatusRequestEntityTooLarge, "has more than 500 pages"},
	} {
		refusal := deployment.getOwner().Post("/outbound-faxes", buildUpload(name, testCase.data)).RequireError(testCase.expectedStatus)

		assert.Contains(t, refusal.Message, "“"+name+"” "+testCase.expectedMessage)
	}
	assert.Empty(t, deployment.listFaxes("sent"))
}

func TestHeaviestUploadsAtOnceFitInMemory(t *testing.T) {
	deployment := startDeployment(t, nil)
	defer deployment.startMonitor()()
	hungryPDF := buildUpload("hungry.pdf", documenttest.BuildMemoryHungryPDF(240))
	largestPicture := buildUpload("large.png", buildBlankPNG(9000))
	fullSizePDF := buildUpload("full.pdf", documenttest.BuildPDF(1, documenttest.LetterMediaBox, "", strings.Repeat(" ", 20<<20-1000)))
	// Each kind has its own workspace, so that none is refused for another's share.
	var owners [4]apitest.Client
	for index := range owners {
		owners[index] = deployment.instance.NewClient(deployment.instance.CreateWorkspace().OwnerToken)
	}
	uploadUntilAdmitted := func(owner apitest.Client, requestCount int, body apitest.RawBody) map[int]int {
		return apitest.CountStatuses(requestCount, func() apitest.Response {
			for ; ; time.Sleep(maxRetryDelay) {
				if response := owner.Post("/outbound-faxes", body); response.Status != http.StatusTooManyRequests {
					return response
				}
			}
		})
	}

	var pdfStatuses, pictureStatuses map[int]int
	var fullSizeStatuses [2]map[int]int
	var group sync.WaitGroup
	group.Go(func() { pdfStatuses = uploadUntilAdmitted(owners[0], 4, hungryPDF) })
	group.Go(func() { pictureStatuses = uploadUntilAdmitted(owners[1], 2, largestPicture) })
	for index := range fullSizeStatuses {
		group.Go(func() {
			fullSizeStatuses[index] = apitest.CountStatuses(25, func() apitest.Response {
				return owners[2+index].Post("/outbound-faxes", fullSizePDF)
			})
		})
	}
	group.Wait()

	assert.Equal(t, map[int]int{http.StatusUnprocessableEntity: 4}, pdfStatuses)
	assert.Equal(t, map[int]int{http.StatusCreated: 2}, pictureStatuses)
	for _, statuses := range fullSizeStatuses {
		assert.Equal(t, 25, statuses[http.StatusCreated]+statuses[http.StatusTooManyRequests])
	}
	// The budget is free again.
	owners[2].Post("/outbound-faxes", fullSizePDF).RequireSuccess()
}

func TestManyPagesOfLargeFaxAtOnceFitInMemory(t *testing.T) {
	const pageCount = 50
	deployment := startDeployment(t, nil)
	defer deployment.startMonitor()()
	deployment.exchangeFaxes()
	// Storing the PDF directly spares the simulator its conversion to TIFF.
	key, err := base64.StdEncoding.DecodeString(deployment.Variables["ENCRYPTION_KEYS"])
	require.NoError(t, err)
	keyring, err := encryption.NewKeyring(key)
	require.NoError(t, err)
	largePDF := documenttest.BuildPDF(pageCount, "0 0 72 72", "", strings.Repeat(" ", 12<<20))
	deployment.ExecSQL(`UPDATE fax_documents SET content_cipher = $1`, keyring.Encrypt(largePDF))
	faxID := deployment.listFaxes("all")[0].ID

	var pageNumber atomic.Int64
	actual := apitest.CountStatuses(pageCount, func() apitest.Response {
		return deployment.getOwner().Get(fmt.Sprintf("/faxes/%s/pages/%d", faxID, pageNumber.Add(1)))
	})

	// On a slow machine, the last requests reach their timeout in the queue and are told to try again.
	assert.Equal(t, pageCount, actual[http.StatusOK]+actual[http.StatusServiceUnavailable], "statuses: %v", actual)
	assert.Positive(t, actual[http.StatusOK])
}

func TestSignInFloodIsRefused(t *testing.T) {
	const burstSize, burstCount = 50, 40
	deployment := startDeployment(t, nil)
	defer deployment.startMonitor()()
	visitor, earlierMailCount := deployment.instance.NewClient(""), len(deployment.ListMail(""))

	var requestCount atomic.Int64
	refusalCount := 0
	for range burstCount {
		refusalCount += apitest.CountStatuses(burstSize, func() apitest.Response {
			return visitor.Post("/auth/email", openapi.SignInRequest{Email: fmt.Sprintf("user%d@flood.example", requestCount.Add(1))})
		})[http.StatusTooManyRequests]
	}

	assert.Len(t, deployment.ListMail(""), auth.DefaultClientLimit)
	assert.Equal(t, burstSize*burstCount-(auth.DefaultClientLimit-earlierMailCount), refusalCount)
}
