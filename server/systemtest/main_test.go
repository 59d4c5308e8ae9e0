//go:build system

package systemtest_test

import (
	"testing"

	"faxroom/server/systemtest"
)

func TestMain(m *testing.M) {
	systemtest.RunTests(m)
}
