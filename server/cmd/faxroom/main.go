// Command faxroom is the Faxroom server and its operator commands.
package main

import (
	"context"
	"errors"
	"flag"
	"fmt"
	"io"
	"os"
	"os/signal"
	"slices"
	"strings"
	"syscall"
	_ "time/tzdata"
)

const usage = `Usage:
  faxroom serve              migrate the database, then serve the API and run jobs
  faxroom migrate            migrate the database
  faxroom bulletin publish   -kind KIND -title TITLE, with the body on standard input
  faxroom subscription set   -email OWNER -until YYYY-MM-DD [-product ID]
  faxroom keys rotate        re-encrypt stored data under the first of ENCRYPTION_KEYS

Settings are environment variables, listed in docs/deployment.md`

// process is what a command reads and writes.
type process struct {
	getenv func(string) string
	stdin  io.Reader
	stdout io.Writer
}

var commands = map[string]func(process, context.Context, []string) error{
	"serve":            process.serve,
	"migrate":          process.migrate,
	"bulletin publish": process.publishBulletin,
	"subscription set": process.setSubscription,
	"keys rotate":      process.rotateKeys,
}

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	// After the first signal, a second one ends the process at once.
	context.AfterFunc(ctx, stop)
	current := process{getenv: os.Getenv, stdin: os.Stdin, stdout: os.Stdout}
	switch err := current.run(ctx, os.Args[1:]); {
	case errors.Is(err, flag.ErrHelp):
		fmt.Println(usage)
	case err != nil:
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func (p process) run(ctx context.Context, arguments []string) error {
	for name, command := range commands {
		words := strings.Fields(name)
		if len(arguments) >= len(words) && slices.Equal(arguments[:len(words)], words) {
			return command(p, ctx, arguments[len(words):])
		}
	}
	return errors.Join(parseFlags(&flag.FlagSet{}, arguments), fmt.Errorf("expected a command\n\n%s", usage))
}

// parseFlags refuses an argument that is not one of flags.
func parseFlags(flags *flag.FlagSet, arguments []string) error {
	flags.SetOutput(io.Discard)
	if err := flags.Parse(arguments); err != nil {
		return err
	}
	if flags.NArg() > 0 {
		return fmt.Errorf("unexpected argument %q", flags.Arg(0))
	}
	return nil
}
