//go:build system

package systemtest_test

import (
	"context"
	"math/rand/v2"
	"strings"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"faxroom/server/dev/simulator"
	"faxroom/server/internal/database"
	"faxroom/server/internal/document"
	"faxroom/server/internal/document/documenttest"
	"faxroom/server/internal/efax"
	"faxroom/server/internal/openapi"
	"faxroom/server/systemtest"
)

const instanceConnections = `pg_stat_activity WHERE datname = current_database() AND application_name = '` +
	systemtest.InstanceApplicationName + `'`

// faultRun is one workspace on two instances, with three clients. Its methods run on the test's goroutine.
type faultRun struct {
	*systemtest.System
	t         *testing.T
	instances []*systemtest.Instance
	account   simulator.Account
	clients   []*appClient
	random    *rand.Rand
	workload  workload
	// tasks has one goroutine for each fax. ctx ends at the run's timeout or a client's first error.
	tasks sync.WaitGroup
	ctx   context.Context
	abort context.CancelCauseFunc

	killCount, connectionDropCount int
}

func startFaultRun(t *testing.T, seed uint64, timeout time.Duration) *faultRun {
	system := systemtest.Start(t)
	instances := system.StartInstances(2, nil)
	workspace := instances[0].CreateWorkspace()
	run := &faultRun{System: system, t: t, instances: instances, account: workspace.Account, random: rand.New(rand.NewPCG(seed, 0))}
	run.workload.attachment = document.Attachment{Name: "text.pdf", Data: documenttest.ReadFile(t, "outbound/text.pdf")}
	ctx, cancel := context.WithTimeout(t.Context(), timeout)
	t.Cleanup(cancel)
	run.ctx, run.abort = context.WithCancelCause(ctx)
	t.Cleanup(run.logStateIfFailed)
	for _, token := range []string{workspace.OwnerToken, instances[0].AddMember(workspace), instances[1].AddMember(workspace)} {
		client := &appClient{instances: instances, token: token}
		run.clients = append(run.clients, client)
		go func() { run.abort(client.runSyncLoop(run.ctx)) }()
	}
	return run
}

func (r *faultRun) startTask(task func(*appClient) error) {
	client := r.clients[r.random.IntN(len(r.clients))]
	r.tasks.Go(func() {
		if err := task(client); err != nil {
			r.abort(err)
		}
	})
}

func (r *faultRun) waitUntil(description string, isSatisfied func() bool) {
	r.t.Helper()
	require.NoError(r.t, waitUntil(r.ctx, description, isSatisfied))
}

// startReceive delivers a fax to the provider, and returns the provider's ID for it.
func (r *faultRun) startReceive(shouldDelete bool) string {
	inbound := simulator.InboundFax{Document: documenttest.ReadFile(r.t, "inbound/g4_standard.tif"), CallerID: "13125550147"}
	providerFaxID, err := r.Provider.ReceiveFax(r.t.Context(), r.account.UserID, inbound)
	require.NoError(r.t, err)
	r.startTask(func(client *appClient) error {
		return r.workload.handleReceivedFax(r.ctx, client, providerFaxID, shouldDelete)
	})
	return providerFaxID
}

func (r *faultRun) startSend(index int, shouldDelete bool) {
	r.startTask(func(client *appClient) error { return r.workload.sendFax(r.ctx, client, index, shouldDelete) })
}

func (r *faultRun) setFaults(faults simulator.Faults) {
	require.NoError(r.t, r.Provider.SetFaults(r.t.Context(), r.account.UserID, faults))
}

// startUnknowableSend makes certain that one send's outcome cannot be determined: the provider
// answers 500, and never lists the fax.
func (r *faultRun) startUnknowableSend(index int) {
	r.setFaults(simulator.Faults{SendFault: simulator.SendFaultServerErrorUnaccepted})
	r.startSend(index, false)
	r.waitUntil("the provider has seen a send", func() bool {
		counts, err := r.Provider.GetRequestCounts(r.t.Context(), r.account.UserID)
		require.NoError(r.t, err)
		return counts.Send > 0
	})
}

// setAlternative puts alternative in force, with random faults in a quarter of the provider's responses.
func (r *faultRun) setAlternative(alternative simulator.Alternative) {
	require.NoError(r.t, r.Provider.SetBehavior(r.t.Context(), simulator.Behavior{alternative}))
	r.setFaults(simulator.Faults{
		// These alternatives show only while the credentials are refused.
		RefuseCredentials: strings.HasPrefix(string(alternative), "token_refusal"),
		Random: simulator.RandomFaults{
			Seed: r.random.Uint64(), TimeoutRate: 0.05, TimeoutMilliseconds: 1000, DropResponseRate: 0.05,
			RateLimitRate: 0.05, ServerErrorRate: 0.05, TokenInvalidationRate: 0.05,
		},
	})
}

// hangProvider answers nothing until the server's own timeout has ended some requests.
func (r *faultRun) hangProvider() {
	r.setFaults(simulator.Faults{Hang: true})
	time.Sleep(efax.RequestTimeout + time.Second)
}

func (r *faultRun) killRandomInstance() {
	instance := r.instances[r.random.IntN(len(r.instances))]
	instance.Kill()
	instance.Restart()
	r.killCount++
}

func (r *faultRun) dropConnections() {
	r.ExecSQL(`SELECT pg_terminate_backend(pid) FROM ` + instanceConnections)
	r.connectionDropCount++
}

// waitForRecovery shows that the running instances recover without a restart: a new fax reaches every client.
func (r *faultRun) waitForRecovery() {
	providerFaxID := r.startReceive(false)
	for _, client := range r.clients {
		_, err := client.waitForFax(r.ctx, "a fax arrives after the faults", func(fax openapi.Fax) bool {
			return fax.ProviderFaxID == providerFaxID
		})
		require.NoError(r.t, err)
	}
}

// skipTimers moves the stored times back past the confirmation timeout and every job's rescue. It
// kills both instances first, so that no timer expires early for work that is still in progress.
func (r *faultRun) skipTimers() {
	for _, instance := range r.instances {
		instance.Kill()
		r.killCount++
	}
	r.waitUntil("the killed instances' statements have ended", func() bool { return r.CountRows(instanceConnections) == 0 })
	for _, sql := range []string{
		`UPDATE send_attempts SET created_at = created_at - $1::interval, submitted_at = submitted_at - $1::interval`,
		`UPDATE river_job SET attempted_at = attempted_at - $1::interval, scheduled_at = scheduled_at - $1::interval`,
		`UPDATE river_leader SET elected_at = elected_at - $1::interval, expires_at = expires_at - $1::interval`,
		`UPDATE provider_polls SET lease_until = lease_until - $1::interval, scanned_at = scanned_at - $1::interval`,
		`UPDATE provider_tokens SET lease_until = lease_until - $1::interval`,
	} {
		r.ExecSQL(sql, 16*time.Minute)
	}
	for _, instance := range r.instances {
		instance.Restart()
	}
}

// waitForCompletion returns when every task and job has finished. It skips the jobs' retry delays.
func (r *faultRun) waitForCompletion() {
	var areTasksFinished atomic.Bool
	go func() {
		r.tasks.Wait()
		areTasksFinished.Store(true)
	}()
	r.waitUntil("every task and job has finished", func() bool {
		r.ExecSQL(`UPDATE river_job SET scheduled_at = now() WHERE state = 'retryable' AND scheduled_at > now()`)
		return areTasksFinished.Load() && r.CountRows(`river_job WHERE finalized_at IS NULL AND queue <> 'poll'`) == 0
	})
	require.NoError(r.t, context.Cause(r.ctx))
}

func (r *faultRun) logStateIfFailed() {
	if !r.t.Failed() {
		return
	}
	rows, err := database.QueryColumn[string](context.Background(), r.Pool, `
		SELECT concat_ws(' ', count(*), 'jobs', kind, state, max(errors[cardinality(errors)] ->> 'error'))
		FROM river_job WHERE state <> 'completed' GROUP BY kind, state
		UNION ALL SELECT concat_ws(' ', count(*), 'send attempts', phase) FROM send_attempts GROUP BY phase`)
	require.NoError(r.t, err)
	r.t.Log(strings.Join(rows, "\n"))
	for index, instance := range r.instances {
		log := instance.ReadLog()
		r.t.Logf("end of the log of instance %d:\n%s", index, log[max(len(log)-4000, 0):])
	}
}
