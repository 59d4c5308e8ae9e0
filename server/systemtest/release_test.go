//go:build system

package systemtest_test

import (
	"bytes"
	"debug/buildinfo"
	"fmt"
	"net/http"
	"os/exec"
	"path/filepath"
	"regexp"
	"runtime/debug"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"faxroom/server/dev/simulator"
	"faxroom/server/internal/api/apitest"
	"faxroom/server/internal/document"
	"faxroom/server/internal/document/documenttest"
	"faxroom/server/internal/openapi"
	"faxroom/server/systemtest"
)

const (
	callerID    = "13125550147"
	stationID   = "HARBOR SUPPLY"
	destination = "+12125550188"
	coverText   = "Referral for Priya Raman"
	fileName    = "raman-referral.pdf"
)

// deployment is one instance with one workspace.
type deployment struct {
	*systemtest.System
	t         *testing.T
	instance  *systemtest.Instance
	workspace systemtest.Workspace
}

func startDeployment(t *testing.T, overrides systemtest.Variables) *deployment {
	system := systemtest.Start(t)
	instance := system.StartInstance(overrides)
	return &deployment{System: system, t: t, instance: instance, workspace: instance.CreateWorkspace()}
}

func (d *deployment) getOwner() apitest.Client {
	return d.instance.NewClient(d.workspace.OwnerToken)
}

func (d *deployment) listFaxes(filter string) []openapi.Fax {
	return apitest.Decode[openapi.FaxList](d.getOwner().Get("/faxes?filter=" + filter)).Faxes
}

// exchangeFaxes receives a fax of three pages and sends one with a cover sheet and an attachment.
func (d *deployment) exchangeFaxes() {
	expectedCount := len(d.listFaxes("all")) + 1
	_, err := d.Provider.ReceiveFax(d.t.Context(), d.workspace.Account.UserID, simulator.InboundFax{
		Document: documenttest.ReadFile(d.t, "inbound/three_pages.tif"), CallerID: callerID, StationID: stationID, PageCount: 3,
	})
	require.NoError(d.t, err)
	d.getOwner().Post("/outbound-faxes", apitest.BuildForm(apitest.Fields{"toNumber": destination, "coverText": coverText},
		document.Attachment{Name: fileName, Data: documenttest.ReadFile(d.t, "outbound/landscape.pdf")})).RequireSuccess()
	apitest.WaitUntil(d.t, "one fax is stored and one is delivered", func() bool {
		return len(d.listFaxes("all")) == expectedCount && len(d.listFaxes("sent_completed")) == expectedCount &&
			d.CountRows(`river_job WHERE kind = 'fetch_documents' AND finalized_at IS NULL`) == 0
	})
}

// readPages returns every page of every fax, by its path.
func (d *deployment) readPages() map[string][]byte {
	pages := map[string][]byte{}
	for _, fax := range slices.Concat(d.listFaxes("all"), d.listFaxes("sent")) {
		for pageNumber := 1; pageNumber <= fax.Pages; pageNumber++ {
			path := fmt.Sprintf("/faxes/%s/pages/%d", fax.ID, pageNumber)
			pages[path] = d.getOwner().Get(path).RequireSuccess().Body
		}
	}
	return pages
}

// replaceInstance starts an instance with an empty page cache in place of the current one.
func (d *deployment) replaceInstance(overrides systemtest.Variables) {
	d.instance.Stop()
	d.instance = d.StartInstance(overrides)
}

func runProgram(t *testing.T, name string, arguments ...string) string {
	t.Helper()
	output, err := exec.CommandContext(t.Context(), name, arguments...).CombinedOutput()
	require.NoError(t, err, "%s", output)
	return string(output)
}

func TestBinaryIsBuiltWithoutCgo(t *testing.T) {
	info, err := buildinfo.ReadFile(systemtest.GetBinaryPath())

	require.NoError(t, err)
	assert.Contains(t, info.Settings, debug.BuildSetting{Key: "CGO_ENABLED", Value: "0"})
}

func TestBinaryImportsNoDevelopmentOrTestCode(t *testing.T) {
	packages := runProgram(t, "go", "list", "-deps", systemtest.ReleasePackage)

	assert.Contains(t, packages, "faxroom/server/internal/api\n")
	assert.Empty(t, regexp.MustCompile(`(?m)^faxroom/server/(dev.*|.*test)$`).FindAllString(packages, -1))
}

func TestMissingOrWeakSecretStopsStartUp(t *testing.T) {
	system := systemtest.Start(t)
	for _, name := range []string{"SESSION_SECRET", "ENCRYPTION_KEYS"} {
		for _, value := range []string{"", "hunter2", strings.Repeat("A", 43) + "="} {
			output, err := system.RunCommand(systemtest.Variables{name: value}, "serve")

			assert.Error(t, err)
			assert.Regexp(t, "^"+name+" ", output)
		}
	}
}

func TestTwoInstancesStartAtOnceOnNewDatabase(t *testing.T) {
	instances := systemtest.Start(t).StartInstances(2, nil)

	memberToken := instances[0].AddMember(instances[0].CreateWorkspace())

	instances[1].NewClient(memberToken).Get("/faxes").RequireSuccess()
}

func TestBinaryReceivesAndSendsFaxes(t *testing.T) {
	deployment := startDeployment(t, nil)

	deployment.exchangeFaxes()

	transmissions, err := deployment.Provider.ListTransmissions(t.Context(), deployment.workspace.Account.UserID)
	require.NoError(t, err)
	require.Len(t, transmissions, 1)
	assert.Equal(t, destination, transmissions[0].ToNumber)
	assert.Equal(t, "+"+callerID, deployment.listFaxes("all")[0].RemoteNumber)
	pages := deployment.readPages()
	assert.Len(t, pages, 3+2)
	for path, page := range pages {
		assert.True(t, bytes.HasPrefix(page, []byte("\x89PNG")), path)
	}
}

func TestShutdownAnswersHeldSync(t *testing.T) {
	deployment := startDeployment(t, nil)
	syncCursor := apitest.Decode[openapi.FaxList](deployment.getOwner().Get("/faxes")).SyncCursor
	// The lock stops the request at its session lookup, where the test can see that it has started.
	lock, err := deployment.Pool.Begin(t.Context())
	require.NoError(t, err)
	defer lock.Rollback(t.Context()) //nolint:errcheck // It matters only if the test fails before Commit.
	_, err = lock.Exec(t.Context(), `LOCK TABLE sessions`)
	require.NoError(t, err)
	statuses := make(chan int, 1)
	go func() {
		response, _ := deployment.getOwner().Send(t.Context(), http.MethodGet, "/faxes?timeoutSeconds=10&since="+syncCursor, nil)
		statuses <- response.Status
	}()
	apitest.WaitUntil(t, "the sync has reached the server", func() bool {
		return deployment.CountRows(instanceConnections+` AND wait_event_type = 'Lock' AND query LIKE '%members%'`) > 0
	})
	require.NoError(t, lock.Commit(t.Context()))

	deployment.instance.Stop()

	assert.Equal(t, http.StatusOK, <-statuses)
	assert.NotContains(t, deployment.instance.ReadLog(), "shutdown timeout")
}

func TestRestoredDumpOpensEveryPage(t *testing.T) {
	deployment := startDeployment(t, nil)
	deployment.exchangeFaxes()
	expectedPages := deployment.readPages()
	dumpPath, restoredURL := filepath.Join(t.TempDir(), "faxroom.dump"), systemtest.CreateDatabase(t)

	runProgram(t, "pg_dump", "--format=custom", "--file="+dumpPath, deployment.Variables["DATABASE_URL"])
	runProgram(t, "pg_restore", "--no-owner", "--dbname="+restoredURL, dumpPath)
	// The outage shows that the pages come from the dump.
	require.NoError(t, deployment.Provider.SetFaults(t.Context(), deployment.workspace.Account.UserID, simulator.Faults{Outage: true}))
	deployment.replaceInstance(systemtest.Variables{"DATABASE_URL": restoredURL, "CACHE_DIRECTORY": t.TempDir()})

	assert.Equal(t, expectedPages, deployment.readPages())
}

func TestOldKeyCanBeRemovedAfterRotation(t *testing.T) {
	deployment := startDeployment(t, nil)
	deployment.exchangeFaxes()
	expectedPages := deployment.readPages()
	newKey := systemtest.GenerateSecret()
	bothKeys := systemtest.Variables{"ENCRYPTION_KEYS": newKey + "," + deployment.Variables["ENCRYPTION_KEYS"]}

	deployment.replaceInstance(bothKeys)
	output, err := deployment.RunCommand(bothKeys, "keys", "rotate")
	require.NoError(t, err, output)
	deployment.replaceInstance(systemtest.Variables{"ENCRYPTION_KEYS": newKey})

	assert.Equal(t, expectedPages, deployment.readPages())
	// This needs the stored API key and provider token.
	deployment.exchangeFaxes()
}

func TestLogHasNoSecretOrPersonalData(t *testing.T) {
	deployment := startDeployment(t, systemtest.Variables{"LOG_LEVEL": "debug"})
	workspace, owner := deployment.workspace, deployment.getOwner()
	signInText := deployment.ListMail(workspace.OwnerEmail)[0].Text
	linkToken := regexp.MustCompile(`token=(\w+)`).FindStringSubmatch(signInText)[1]
	webhookPath := strings.TrimPrefix(*apitest.Decode[openapi.Profile](owner.Get("/me")).Workspace.WebhookURL, deployment.Variables["PUBLIC_URL"])

	deployment.exchangeFaxes()
	deployment.readPages()
	owner.Get("/auth/link?token=" + linkToken).RequireSuccess()
	owner.Get("/faxes?query=Raman").RequireSuccess()
	owner.Post(webhookPath, nil).RequireSuccess()
	require.NoError(t, deployment.Provider.SetFaults(t.Context(), workspace.Account.UserID, simulator.Faults{Outage: true}))
	owner.Post("/outbound-faxes", apitest.BuildForm(apitest.Fields{"toNumber": destination, "coverText": coverText})).RequireSuccess()
	apitest.WaitUntil(t, "a failed poll and a failed send are logged", func() bool {
		log := deployment.instance.ReadLog()
		return strings.Contains(log, "provider poll failed") && strings.Contains(log, "send step failed")
	})
	deployment.instance.Stop()

	log := deployment.instance.ReadLog()
	for _, secret := range []string{
		deployment.Variables["SESSION_SECRET"], deployment.Variables["ENCRYPTION_KEYS"], filepath.Base(webhookPath),
		workspace.Account.AppID, workspace.Account.APIKey, workspace.Account.UserID, workspace.Account.Number[2:],
		workspace.OwnerToken, workspace.OwnerEmail, linkToken, callerID[1:], destination[2:], stationID, "Raman", fileName, "Bearer", "JVBERi",
	} {
		assert.NotContains(t, log, secret)
	}
	code := regexp.MustCompile(`(?m)^\d{8}$`).FindString(signInText)
	assert.NotRegexp(t, `\b`+code+`\b`, log)
}
