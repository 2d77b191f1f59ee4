// Command dev runs the server for development, with a fake mailer, a test login, example foods and failures on demand.
package main

import (
	"cmp"
	"context"
	"errors"
	"flag"
	"fmt"
	"io"
	"net"
	"os"
	"os/signal"
	"strings"
	"syscall"

	"github.com/jackc/pgx/v5/pgconn"

	"rundum/server/dev/localdb"
)

const defaultListenAddress = "127.0.0.1:8080"

func main() {
	isTemporary := flag.Bool("temporary-database", false, "use a new database and drop it on SIGINT or SIGTERM")
	flag.Parse()
	if err := runUntilSignal(*isTemporary); err != nil {
		fmt.Fprintln(os.Stderr, "dev server:", err)
		os.Exit(1)
	}
}

func runUntilSignal(isTemporary bool) error {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()
	listenAddress := cmp.Or(os.Getenv("LISTEN_ADDRESS"), defaultListenAddress)
	if isTemporary {
		return runOnTemporaryDatabase(ctx, listenAddress, os.Stdout)
	}
	return runDevServer(ctx, localdb.GetURL(), listenAddress, os.Stdout)
}

func runOnTemporaryDatabase(ctx context.Context, listenAddress string, output io.Writer) error {
	databaseURL, err := localdb.NewTemporaryURL()
	if err != nil {
		return err
	}
	err = runDevServer(ctx, databaseURL, listenAddress, output)
	return errors.Join(err, localdb.Drop(context.WithoutCancel(ctx), databaseURL))
}

// runDevServer treats an unreachable database as a success, because the app also works without its server.
func runDevServer(ctx context.Context, databaseURL, listenAddress string, output io.Writer) error {
	pool, err := localdb.Open(ctx, databaseURL)
	if connectError, ok := errors.AsType[*pgconn.ConnectError](err); ok {
		reason, _, _ := strings.Cut(connectError.Unwrap().Error(), "\n")
		fmt.Fprintf(output, "PostgreSQL is unreachable, so the app runs offline. Start it or set DATABASE_URL (%s).\n",
			reason)
		return nil
	}
	if err != nil {
		return fmt.Errorf("open the database of DATABASE_URL: %w", err)
	}
	defer pool.Close()

	server, err := newDevServer(ctx, pool)
	if err != nil {
		return err
	}
	listener, err := net.Listen("tcp", listenAddress)
	if err != nil {
		return fmt.Errorf("open LISTEN_ADDRESS: %w", err)
	}
	fmt.Fprintf(output, "Dev server: http://%s (test login: %s / %s)\n",
		listener.Addr(), testLoginEmail, testLoginPassword)
	return server.Run(ctx, listener)
}
