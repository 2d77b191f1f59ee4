// Package serverprocess builds and runs the production binary, for tests and benchmarks.
package serverprocess

import (
	"context"
	"crypto/rand"
	"fmt"
	"os"
	"os/exec"
	"path/filepath"
	"slices"
	"strconv"

	"rundum/server/internal/mail"
)

// Binary is a build of cmd/rundum, with the environment in which it runs.
type Binary struct {
	Path        string
	Environment []string
}

// BuildBinary compiles cmd/rundum into outputDirectory.
func BuildBinary(ctx context.Context, outputDirectory string) (Binary, error) {
	output, err := exec.CommandContext(ctx, "go", "build", "-o", outputDirectory, "rundum/server/cmd/rundum").
		CombinedOutput()
	if err != nil {
		return Binary{}, fmt.Errorf("build cmd/rundum: %w: %s", err, output)
	}
	return Binary{Path: filepath.Join(outputDirectory, "rundum")}, nil
}

// WithSettings returns the binary with a complete configuration. It trusts loopback as a proxy,
// so that a caller can act as many clients.
func (b Binary) WithSettings(databaseURL string, smtpConfig mail.SMTPConfig) Binary {
	b.Environment = append(os.Environ(),
		"DATABASE_URL="+databaseURL,
		"TOKEN_SECRET="+rand.Text()+rand.Text(),
		"TRUSTED_PROXIES=127.0.0.1/32",
		"SMTP_HOST="+smtpConfig.Host,
		"SMTP_PORT="+strconv.Itoa(smtpConfig.Port),
		"SMTP_SECURITY="+smtpConfig.Security,
		"SMTP_USERNAME="+smtpConfig.Username,
		"SMTP_PASSWORD="+smtpConfig.Password,
		"SMTP_FROM="+smtpConfig.From,
	)
	return b
}

// NewCommand returns a command that runs outside the checkout, with Environment and a free port.
func (b Binary) NewCommand(ctx context.Context, arguments ...string) *exec.Cmd {
	command := exec.CommandContext(ctx, b.Path, arguments...)
	command.Dir = filepath.Dir(b.Path)
	command.Env = slices.Concat(b.Environment, []string{"LISTEN_ADDRESS=" + AnyAddress})
	return command
}

// RunCommand returns the command's standard output and standard error, which the error also includes.
func (b Binary) RunCommand(ctx context.Context, arguments ...string) (string, error) {
	output, err := b.NewCommand(ctx, arguments...).CombinedOutput()
	if err != nil {
		err = fmt.Errorf("rundum %v: %w: %s", arguments, err, output)
	}
	return string(output), err
}
