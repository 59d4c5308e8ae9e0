// Package systemtest runs the release binary as an operator would: as separate processes, outside
// the checkout, configured only by environment variables. PostgreSQL is real, and dev/standalone
// stands in for the fax provider and the mail server. Everything listens on loopback.
//
// Its tests have the build tag "system". A package that uses it calls RunTests from TestMain.
package systemtest

import (
	"fmt"
	"os"
	"os/exec"
	"path/filepath"
	"testing"
)

// ReleasePackage is the import path of the release binary.
const ReleasePackage = "faxroom/server/cmd/faxroom"

const standalonePackage = "faxroom/server/dev/standalone"

var binaryDirectory string

// RunTests builds the programs, runs the tests, and deletes the programs.
func RunTests(m *testing.M) {
	var err error
	if binaryDirectory, err = os.MkdirTemp("", "faxroom-systemtest-"); err != nil {
		panic(err)
	}
	defer os.RemoveAll(binaryDirectory)
	build := exec.Command("go", "build", "-o", binaryDirectory, ReleasePackage, standalonePackage)
	build.Env = append(os.Environ(), "CGO_ENABLED=0")
	if output, err := build.CombinedOutput(); err != nil {
		panic(fmt.Sprintf("go build: %v\n%s", err, output))
	}
	m.Run()
}

// GetBinaryPath returns the path of the release binary.
func GetBinaryPath() string {
	return filepath.Join(binaryDirectory, "faxroom")
}
