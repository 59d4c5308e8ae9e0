//go:build system

package systemtest_test

import (
	"testing"

	"faxroom/server/systemtest"
)

func TestTwoInstancesStartAtOnceOnNewDatabase(t *testing.T) {
	instances := systemtest.Start(t).StartInstances(2, nil)

	memberToken := instances[0].AddMember(instances[0].CreateWorkspace())

	instances[1].NewClient(memberToken).Get("/faxes").RequireSuccess()
}
